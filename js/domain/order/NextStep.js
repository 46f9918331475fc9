import {faultOf} from './Order';
import {MIN_TOLERANCE_MM} from './Tolerance';

/**
 * The one thing that brings a person nearer to an order: a verdict's advice, 'addPrescription' or 'order'.
 * `pd` and `prescription` are their current ones or null, and `verdict` is on that PD for their glasses.
 */
export function nextStep({pd, prescription, verdict, today}) {
  const isUsable = prescription && !faultOf(prescription, today);
  // Contact lenses need no PD.
  if (isUsable && prescription.kind === 'contacts') {
    return 'order';
  }
  if (!pd || pd.sample) {
    return 'measure';
  }
  // With no lenses to judge by, a PD should do for any single vision ones.
  const isRough = !verdict && pd.errorMm > MIN_TOLERANCE_MM && pd.preciseTries === 0;
  const advice = isRough ? 'precise' : verdict?.advice;
  // The order sheet says what a prescription lacks, and leads to the editor.
  if (advice && advice !== 'editPrescription') {
    return advice;
  }
  return isUsable ? 'order' : 'addPrescription';
}
