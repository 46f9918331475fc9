import {eyeStripOf} from '../optics/EyeStrip';
import {hasEyePds} from '../optics/PdRecord';
import {isPrecise} from '../optics/TotalSource';
import {markup} from './Html';
import {box, picture} from './Parts';
import {STRIP_WIDTH} from './Style';

const CROSS = 9;
/** A white line on a black one, which shows on any iris and on a black-and-white printer. */
const STROKES = [
  {className: 'halo', weight: 3},
  {className: 'line', weight: 1},
];

// Each mark is a bordered box around a point, as every print engine draws borders.
function markers(measurement, strip) {
  const scale = STRIP_WIDTH / strip.width;
  const iris = Math.round(measurement.irisPx * scale);
  const shapes = [measurement.rightPupil, measurement.leftPupil].flatMap((at) => [
    // A ring shows what gave the scale, so a card's or a depth camera's PD has none.
    ...(isPrecise(measurement) ? [] : [{at, width: iris, height: iris, kind: 'ring'}]),
    {at, width: CROSS - 1, height: 0},
    {at, width: 0, height: CROSS - 1},
  ]);
  if (hasEyePds(measurement) && measurement.noseBridge) {
    shapes.push({at: measurement.noseBridge, width: 0, height: iris});
  }
  return STROKES.map(({className, weight}) =>
    shapes.map(({at, width, height, kind}) => {
      const size = {width: width + weight, height: height + weight};
      const left = Math.round((at.x - strip.x) * scale - size.width / 2);
      const top = Math.round((at.y - strip.y) * scale - size.height / 2);
      const edges = kind ? `${weight}px` : height ? `0 0 0 ${weight}px` : `${weight}px 0 0`;
      const style = `left:${left}px;top:${top}px;${box(size)};border-width:${edges}`;
      return markup`<div class="mark ${className} ${kind}" style="${style}"></div>`;
    }),
  );
}

/** A scan's eyes with their markers. The photo is not mirrored, so the right eye is on the left in every language. */
export function eyePicture(measurement, photo, {t}) {
  const strip = eyeStripOf(measurement);
  const size = {width: STRIP_WIDTH, height: Math.round((STRIP_WIDTH * strip.height) / strip.width)};
  return markup`<div class="strip">
<div class="frame" style="${box(size)}">${picture(photo, t('pd.photo'), t)}${photo && markers(measurement, strip)}</div>
<div class="sides label" dir="ltr"><div dir="auto">${t('prescription.eye.rightEye')}</div><div dir="auto">${t('prescription.eye.leftEye')}</div></div>
</div>`;
}
