import {mean} from '../numbers/Numbers';
import {disagree} from './Evidence';
import {MIN_SPLIT_ERROR_MM, SPLIT_ERROR_MM} from './Monocular';
import {roundToTenth} from './Pd';
import {hasEyePds, isTypedPd} from './PdRecord';

/** More scans than this hardly narrow the split. */
const MAX_POOLED_SCANS = 8;
/** Records this close in time are one scan, saved again on a new scale. */
const SAME_SCAN_MS = 10;

const NO_EYES = {rightPdMm: null, leftPdMm: null, eyeErrorMm: null, eyesFrom: null, scanCount: 0};

/** The part of the split's error that differs from scan to scan falls as scans are averaged. */
const pooledErrorMm = (scanCount) =>
  Math.sqrt(MIN_SPLIT_ERROR_MM ** 2 + (SPLIT_ERROR_MM ** 2 - MIN_SPLIT_ERROR_MM ** 2) / scanCount);

/** Each eye carries half of the total's error, and the split's. */
const eyeErrorOf = (totalErrorMm, splitErrorMm) => Math.hypot(totalErrorMm / 2, splitErrorMm);

function splitAs(records, totalMm) {
  const rightPdMm = roundToTenth(totalMm * mean(records.map((one) => one.rightPdMm / (one.rightPdMm + one.leftPdMm))));
  return {rightPdMm, leftPdMm: roundToTenth(totalMm - rightPdMm)};
}

const repeatsScan = (scan, newer) =>
  newer && Math.abs(Date.parse(newer.takenAt) - Date.parse(scan.takenAt)) < SAME_SCAN_MS;

/**
 * Each eye's share of `total`, with its error: an optician's if one agrees with that total, or else as the last few scans
 * split it on average. A split needs no scale, so any scan will do. `evidence` runs newest first.
 */
export function eyePdsOf(total, evidence) {
  const {record, errorMm} = total;
  const withEyes = evidence.filter((one) => hasEyePds(one.record));
  const typed = [total, ...withEyes].find(
    (one) => isTypedPd(one.record) && hasEyePds(one.record) && !disagree(one, total),
  )?.record;
  if (typed) {
    const {rightPdMm, leftPdMm} = typed.farPdMm === record.farPdMm ? typed : splitAs([typed], record.farPdMm);
    return {
      rightPdMm,
      leftPdMm,
      eyeErrorMm: eyeErrorOf(errorMm, MIN_SPLIT_ERROR_MM),
      eyesFrom: 'optician',
      scanCount: 0,
    };
  }
  const scans = withEyes
    .map((one) => one.record)
    .filter((one) => !isTypedPd(one))
    .filter((scan, index, all) => !repeatsScan(scan, all[index - 1]))
    .slice(0, MAX_POOLED_SCANS);
  if (scans.length === 0) {
    return NO_EYES;
  }
  const eyeErrorMm = eyeErrorOf(errorMm, pooledErrorMm(scans.length));
  return {...splitAs(scans, record.farPdMm), eyeErrorMm, eyesFrom: 'scans', scanCount: scans.length};
}

/** How many more scans would bring each eye of a person's PD within `toleranceMm`, or null if its total is too rough. */
export function scansNeeded({errorMm, scanCount}, toleranceMm) {
  for (let count = scanCount + 1; count <= MAX_POOLED_SCANS; count++) {
    if (eyeErrorOf(errorMm, pooledErrorMm(count)) <= toleranceMm) {
      return count - scanCount;
    }
  }
  return null;
}
