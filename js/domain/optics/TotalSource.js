/**
 * Where a scan's total came from. A quick scan scales it by an 'iris'. A precise measurement solves it from a 'card' or
 * from 'depth'. A 'knownPd' scan copies it from the optician's, and measures only the iris and each eye's share.
 */
export const SCAN_TOTALS = ['iris', 'card', 'depth', 'knownPd'];

/** One of SCAN_TOTALS, or 'optician' for a typed PD. */
export const totalSourceOf = ({source, totalFrom = 'iris'}) => (source === 'optician' ? source : totalFrom);

export const isQuickScan = (measurement) => totalSourceOf(measurement) === 'iris';

/** Such a PD owes nothing to a profile's iris, so it keeps its value when it is moved or the calibration is removed. */
export const isPrecise = (measurement) => ['card', 'depth'].includes(totalSourceOf(measurement));

/** A known-PD scan only repeats the optician's total, so it must not count as a second opinion. */
export const isEvidenceOfTotal = (measurement) => totalSourceOf(measurement) !== 'knownPd';
