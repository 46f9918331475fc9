import {wasCalibratedBy} from '../domain/optics/Calibration';
import {mustFind, transaction} from './Transaction';

const marking = (records, ids, markedWrong) => ids.map((id) => ({...mustFind(records.measurements, id), markedWrong}));

/**
 * Marks some of one person's PDs as wrong. They stay in History, and no longer count. An iris width that came from one
 * is wrong too, so that calibration is removed. Resolves with it, or with null.
 */
export const markWrong = (ids) =>
  transaction(async ({records, commit}) => {
    const marked = marking(records, ids, true);
    const profile = mustFind(records.profiles, marked[0].profileId);
    const dropped = marked.some((record) => wasCalibratedBy(profile, record)) ? profile.calibration : null;
    await commit({
      measurements: {update: marked},
      ...(dropped && {profiles: {update: [{...profile, calibration: null}]}}),
    });
    return dropped;
  });

/** Takes the mark off again, and gives back the `calibration` that was removed with it. */
export const unmarkWrong = (ids, calibration) =>
  transaction(({records, commit}) => {
    const unmarked = marking(records, ids, false);
    const profile = mustFind(records.profiles, unmarked[0].profileId);
    return commit({
      measurements: {update: unmarked},
      ...(calibration && {profiles: {update: [{...profile, calibration}]}}),
    });
  });
