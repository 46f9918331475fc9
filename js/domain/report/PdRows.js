import {isTypedPd} from '../optics/PdRecord';
import {totalSourceOf} from '../optics/TotalSource';
import {exactPds} from '../order/PdValues';

/** An optician's eyes are theirs only as they wrote them. Scaled to another total, they are worked out. */
function eyesOrigin({eyesFrom, record, rightPdMm}) {
  if (eyesFrom === 'scans') {
    return 'measured';
  }
  return isTypedPd(record) && record.rightPdMm === rightPdMm ? 'optician' : 'workedOut';
}

/**
 * An order's PDs as `rows` of {side, far, near, ordered}, for both eyes and, if they are known, for each. `far` and
 * `near` are {mm, origin}: from the 'optician', 'measured' or 'workedOut'. `ordered` is the one that the glasses are cut
 * to, as the order sheet rounds it. `readingDistanceMm` is the near PD's, or null when an optician gave that.
 */
export function pdRows({pd, pds, usesNearPd}) {
  const {readingDistanceMm} = pds;
  // The near PD is for the order's distance, which for computer glasses is not the record's.
  const isRecorded = readingDistanceMm === (pd.readingDistanceMm ?? null);
  const {near} = exactPds(isRecorded ? pd : {...pd, nearPdMm: null, readingDistanceMm});
  const ordered = usesNearPd ? pds.near : pds.far;
  const row = (side, farMm, farOrigin, nearOrigin) => ({
    side,
    far: {mm: farMm, origin: farOrigin},
    near: {mm: near[side], origin: nearOrigin},
    ordered: ordered[side],
  });
  const totalOrigin = ['optician', 'knownPd'].includes(totalSourceOf(pd)) ? 'optician' : 'measured';
  const both = row('both', pd.farPdMm, totalOrigin, readingDistanceMm === null ? 'optician' : 'workedOut');
  const eyes = ['right', 'left'].map((side) => row(side, pd[`${side}PdMm`], eyesOrigin(pd), 'workedOut'));
  return {rows: pd.eyesFrom ? [both, ...eyes] : [both], readingDistanceMm};
}
