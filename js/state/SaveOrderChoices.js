import {withOrderChoices} from '../domain/fitting/KeptHeights';
import {checkedRecord, mustFind, transaction} from './Transaction';

/** Keeps any of `chosenGlasses`, `frame`, `lensIndex` and `fittingHeights` with a prescription. */
export const saveOrderChoices = (id, changes) =>
  transaction(async ({records, commit}) => {
    const record = checkedRecord('prescriptions', withOrderChoices(mustFind(records.prescriptions, id), changes));
    await commit({prescriptions: {update: [record]}});
  });
