import {clamp} from '../numbers/Numbers';

/**
 * How each headset spaces its lenses, in millimetres. One with `steps` has numbered positions, and each number is the
 * widest PD for the position of that rank. The others have a `scale` to dial. `fits` is the range of PDs that a headset
 * is made for, where that is wider than its scale.
 */
export const HEADSETS = {
  quest3: {name: 'Quest 3', scale: {min: 58, max: 70}, fits: {min: 53, max: 75}},
  quest2: {name: 'Quest 2 / 3S', steps: [61, 66, Infinity], fits: {min: 56, max: 70}},
  index: {name: 'Valve Index', scale: {min: 58, max: 70}},
  pico4: {name: 'Pico 4', scale: {min: 62, max: 72}},
};

/**
 * A headset's setting for a far PD, from its whole millimetres alone: `best`, a position or millimetres on the scale;
 * `from` and `to`, the settings at the ends of the PD's error; whether that `spansAll` of them; and whether the
 * headset is made for that PD.
 */
export function headsetSetting({steps, scale, fits = scale}, farPdMm, errorMm) {
  const pd = Math.round(farPdMm);
  const settingFor = (mm) =>
    steps ? 1 + steps.findIndex((widest) => mm <= widest) : clamp(Math.round(mm), scale.min, scale.max);
  const reach = Math.ceil(errorMm);
  const [from, to] = [settingFor(pd - reach), settingFor(pd + reach)];
  return {
    best: settingFor(pd),
    from,
    to,
    spansAll: from === settingFor(0) && to === settingFor(Infinity),
    fits: pd >= fits.min && pd <= fits.max,
  };
}
