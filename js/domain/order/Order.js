import {expiryStatus} from '../prescription/Expiry';
import {hasEyeValues} from '../prescription/Format';
import {addFieldOf, glassesChoices, lensesFor, missingValue, transposed} from './Lenses';
import {checkPd} from './PdCheck';
import {orderPds, screenPds} from './PdValues';

/** Why a prescription should not be ordered from: 'expired', 'replaced' or null. */
export function faultOf(prescription, today) {
  if (expiryStatus(prescription.expiryDate, today) === 'expired') {
    return 'expired';
  }
  return prescription.replaced ? 'replaced' : null;
}

/** The `glasses` chosen for a prescription, or else the likeliest, with their `lenses` and what they change or lack. */
function chosenLenses(prescription) {
  const choices = glassesChoices(prescription);
  const glasses = choices.includes(prescription?.chosenGlasses) ? prescription.chosenGlasses : (choices[0] ?? null);
  if (!glasses || !hasEyeValues(prescription)) {
    return {glasses, lenses: prescription ?? null, change: null, missing: null};
  }
  const missing = missingValue(prescription, glasses);
  if (choices.length === 1) {
    return {glasses, lenses: prescription, change: null, missing};
  }
  const change = addFieldOf(prescription, glasses) ? 'reading' : 'distance';
  return {
    glasses,
    lenses: lensesFor(prescription, glasses),
    change: glasses === 'progressive' ? null : change,
    missing,
  };
}

/**
 * What a shop's form asks for, from a person's `pd` (see `currentPd`) and prescription, of which either may be null.
 * `glasses` is 'progressive', 'distance', 'reading', 'computer' or null, and `lenses` is the prescription as ordered for
 * them, with the other cylinder sign if asked. `changes` names what makes it differ from the paper. Contact lenses have
 * no `pd` and no `pds`.
 */
export function buildOrder({profile, pd: personPd, prescription, readingDistanceMm, today, otherSign}) {
  const needsPd = prescription?.kind !== 'contacts';
  const pd = needsPd ? personPd : null;
  const {glasses, lenses, change, missing} = chosenLenses(prescription);
  const hasPowers = Boolean(lenses && hasEyeValues(lenses));
  const verdict = checkPd({pd, lenses: hasPowers ? lenses : null, missing});
  const usesNearPd = glasses === 'reading' || glasses === 'computer';
  const pds = pd && (glasses === 'computer' ? screenPds(pd) : orderPds(pd, readingDistanceMm));
  return {
    profile,
    pd,
    glasses,
    lenses: otherSign ? transposed(lenses) : lenses,
    hasPowers,
    changes: [change, otherSign && 'otherSign'].filter(Boolean),
    fault: prescription && faultOf(prescription, today),
    pds,
    usesNearPd,
    verdict,
    advice: verdict?.advice ?? (needsPd && (!pd || pd.sample) ? 'measure' : null),
  };
}
