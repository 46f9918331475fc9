import icons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import regular from '../../../assets/fonts/Inter-Regular.ttf';
import semiBold from '../../../assets/fonts/Inter-SemiBold.ttf';

for (const [family, url, weight] of [
  ['Inter', regular, '400'],
  ['Inter', semiBold, '600'],
  ['MaterialDesignIcons', icons, '400'],
]) {
  const face = new FontFace(family, `url(${url})`, {weight});
  document.fonts.add(face);
  face.load().catch(() => {}); // The system's font stands in.
}

const family = 'Inter, system-ui, sans-serif';
export const fontFamilies = {regular: family, bold: family};
