import {frameSizeOf} from '../frame/Marking';

/** A prescription's fitting heights, unless they were taken in another frame than the one that it has now. */
export const fittingHeightsOf = ({frame, fittingHeights}) =>
  fittingHeights?.frameSize === frameSizeOf(frame) ? fittingHeights : null;

/**
 * A prescription with some of its order choices changed. Heights that name no frame belong to the one that it has, or
 * else to the first that is typed. They outlast a change of frame, so trying another size loses nothing.
 */
export function withOrderChoices(prescription, changes) {
  const changed = {...prescription, ...changes};
  const {frame, fittingHeights} = changed;
  return {
    ...changed,
    fittingHeights: fittingHeights && {...fittingHeights, frameSize: fittingHeights.frameSize ?? frameSizeOf(frame)},
  };
}
