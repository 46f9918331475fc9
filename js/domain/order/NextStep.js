import {isOutgrown, isTypedPd} from '../optics/CurrentPd';
import {lacksOwnScale, usesScaleOf} from '../optics/ScaleMethods';

function betterPd(pd, profile, verdict) {
  // An optician's PD is enough to order with. The order sheet says what it lacks, and offers a scan for that.
  if (isTypedPd(pd)) {
    return null;
  }
  if (verdict) {
    return verdict.remedy;
  }
  return lacksOwnScale(profile) ? 'calibration' : !usesScaleOf(pd, profile) && 'measure';
}

/**
 * The one thing that brings a person nearer to an order: 'measure', 'calibration', 'typedPd', 'addPrescription' or
 * 'order'. `pd` and `prescription` are their current ones or null, and `verdict` is on the two together.
 */
export function nextStep({pd, prescription, verdict, profile, today}) {
  const isUsable = prescription && !prescription.replaced && prescription.expiryDate >= today;
  // Contact lenses need no PD.
  if (isUsable && prescription.kind === 'contacts') {
    return 'order';
  }
  if (!pd || pd.sample || isOutgrown(pd, profile, today)) {
    return 'measure';
  }
  return betterPd(pd, profile, verdict) || (isUsable ? 'order' : 'addPrescription');
}
