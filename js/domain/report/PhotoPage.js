import {markup} from './Html';
import {band, box, nameOf, picture} from './Parts';
import {layOutPhotos} from './PhotoLayout';
import {powerTable} from './PrescriptionSection';

/** The band, with a name on four lines, and the line under a lone photo. */
const HEADING_HEIGHT = 84;
const REMARK_HEIGHT = 30;
/** The table of powers at its tallest, with its caption. */
const POWERS_HEIGHT = 180;
const PLACEHOLDER = {width: 4, height: 1};

/** The prescription's photos, under its powers as written where the first page has them `changed` for the order. */
export function photoPage({profile, prescription, photos}, {content, changed}, {t}) {
  const sides = prescription.backPhotoUri ? ['front', 'back'] : ['front'];
  const alone = sides.length === 1;
  const {sideBySide, sizes} = layOutPhotos(
    sides.map((side) => photos[side] ?? PLACEHOLDER),
    {
      width: content.width,
      height: content.height - HEADING_HEIGHT - (alone ? REMARK_HEIGHT : 0) - (changed ? POWERS_HEIGHT : 0),
    },
  );
  const figures = sides.map((side, index) => {
    const caption = t(`prescription.photo.${side}`);
    return markup`<div class="photo"><div class="caption">${caption}</div>
<div style="${box(sizes[index])}">${picture(photos[side], caption, t)}</div></div>`;
  });
  return markup`${band(t('report.sheet.photos'), nameOf(profile))}
${changed && markup`<div class="caption block">${t('report.sheet.asWritten')}</div>${powerTable(prescription, t)}`}
<div class="photos ${sideBySide && 'beside'}">${figures}</div>
${alone && markup`<p class="fact">${t('report.sheet.noBack')}</p>`}`;
}
