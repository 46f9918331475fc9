import {mustFind, transaction} from './Transaction';

/** A PD that is marked wrong stays in History, and no longer counts toward the person's PD. */
export const setMarkedWrong = (ids, markedWrong) =>
  transaction(({records, commit}) =>
    commit({measurements: {update: ids.map((id) => ({...mustFind(records.measurements, id), markedWrong}))}}),
  );
