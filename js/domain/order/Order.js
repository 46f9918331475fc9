import {expiryStatus} from '../prescription/Expiry';
import {hasEyeValues} from '../prescription/Format';
import {hasAdd, lacksAnAdd, singleVision, transposed} from './Lenses';
import {orderPds} from './PdValues';
import {pdVerdict} from './Verdict';

/** The glasses that can be ordered from a prescription, the likeliest first. 'written' is the paper as it stands. */
export function lensChoices(prescription) {
  if (prescription?.kind !== 'glasses' || !hasAdd(prescription)) {
    return ['written'];
  }
  return prescription.purpose === 'reading' ? ['reading', 'distance', 'written'] : ['written', 'distance', 'reading'];
}

/** Why a prescription should not be ordered from: 'expired', 'replaced' or null. */
export function faultOf(prescription, today) {
  if (expiryStatus(prescription.expiryDate, today) === 'expired') {
    return 'expired';
  }
  return prescription.replaced ? 'replaced' : null;
}

/**
 * What a shop's form asks for, from a person's PD and prescription, of which either may be null.
 * `lenses` is the prescription as ordered: for one of `lensChoices`, and with the other cylinder sign if asked.
 * `changes` names what makes it differ from the paper. Contact lenses have no `measurement` and no `pds`.
 */
export function buildOrder({profile, measurement, prescription, readingDistanceMm, today, lensChoice, otherSign}) {
  const choice = lensChoice ?? lensChoices(prescription)[0];
  const chosen = choice === 'written' ? prescription : singleVision(prescription, choice);
  const lenses = otherSign ? transposed(chosen) : chosen;
  const pd = prescription?.kind === 'contacts' ? null : measurement;
  const verdict = pdVerdict({measurement: pd, prescription: lenses, profile, today});
  const oneAdd = choice === 'reading' && lacksAnAdd(prescription);
  const changes = [choice !== 'written' && choice, oneAdd && 'oneAdd', otherSign && 'otherSign'];
  const lacksPd = prescription?.kind !== 'contacts' && (!pd || pd.sample);
  return {
    profile,
    measurement: pd,
    lenses,
    hasPowers: Boolean(lenses && hasEyeValues(lenses)),
    changes: changes.filter(Boolean),
    fault: prescription && faultOf(prescription, today),
    pds: pd && orderPds(pd, readingDistanceMm),
    verdict,
    remedy: lacksPd ? 'measure' : (verdict?.remedy ?? null),
  };
}
