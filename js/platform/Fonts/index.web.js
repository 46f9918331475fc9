import icons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import regular from '../../../assets/fonts/Inter-Regular.ttf';
import latinRegular from '../../../assets/fonts/Inter-Regular.ttf?latin';
import semiBold from '../../../assets/fonts/Inter-SemiBold.ttf';
import latinSemiBold from '../../../assets/fonts/Inter-SemiBold.ttf?latin';
// Ranges of code points: Europe's Latin letters, punctuation, − and ≈.
import latin from './latin.json';

const unicodeRange = latin.map(([first, last]) => `U+${first.toString(16)}-${last.toString(16)}`).join();

function addFont(family, url, descriptors) {
  const face = new FontFace(family, `url(${url})`, descriptors);
  document.fonts.add(face);
  return face;
}

// A browser tries the face that was added last, and fetches the whole font only for a character that it lacks.
addFont('Inter', regular, {weight: '400', display: 'swap'});
addFont('Inter', semiBold, {weight: '600', display: 'swap'});
for (const face of [
  addFont('Inter', latinRegular, {weight: '400', unicodeRange}),
  addFont('Inter', latinSemiBold, {weight: '600', unicodeRange}),
  addFont('MaterialDesignIcons', icons),
]) {
  face.load().catch(() => {}); // The system's font stands in.
}

const family = 'Inter, system-ui, sans-serif';
export const fontFamilies = {regular: family, bold: family};
