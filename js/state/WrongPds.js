import {calibrationFrom, wasCalibratedBy} from '../domain/optics/Calibration';
import {mustFind, transaction} from './Transaction';

const marking = (records, ids, markedWrong) => ids.map((id) => ({...mustFind(records.measurements, id), markedWrong}));

/**
 * Marks some of one person's PDs as wrong. They stay in History, and no longer count. An iris width that came from one
 * is wrong too, so that calibration is removed.
 */
export const markWrong = (ids) =>
  transaction(({records, commit}) => {
    const marked = marking(records, ids, true);
    const profile = mustFind(records.profiles, marked[0].profileId);
    const dropsIris = marked.some((record) => wasCalibratedBy(profile, record));
    return commit({
      measurements: {update: marked},
      ...(dropsIris && {profiles: {update: [{...profile, calibration: null}]}}),
    });
  });

/** Takes the mark off again, and gives a person who has no calibration the one that these PDs made. */
export const unmarkWrong = (ids) =>
  transaction(({records, commit}) => {
    const unmarked = marking(records, ids, false);
    const profile = mustFind(records.profiles, unmarked[0].profileId);
    const calibration = !profile.calibration && calibrationFrom(unmarked);
    return commit({
      measurements: {update: unmarked},
      ...(calibration && {profiles: {update: [{...profile, calibration}]}}),
    });
  });
