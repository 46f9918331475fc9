import {dayOf} from '../calendar/Days';
import {compareText} from '../text/Compare';

/** The day by which a prescription is listed: when it was issued, or else when it was typed in. */
export const dayOfPrescription = ({issueDate, createdAt}) => issueDate ?? dayOf(createdAt);

/** A copy with the current one first: not replaced, then not expired, then not dated after today, then the newest. */
export function currentFirst(prescriptions, today) {
  const ranked = prescriptions.map((prescription) => {
    const day = dayOfPrescription(prescription);
    const doubt = 4 * Boolean(prescription.replaced) + 2 * (prescription.expiryDate < today) + (day > today);
    return {prescription, day, doubt};
  });
  return ranked.sort((a, b) => a.doubt - b.doubt || compareText(b.day, a.day)).map(({prescription}) => prescription);
}

/** The prescription that every screen takes as this person's, or null. With no `kind`, of either kind. */
export function currentPrescription(prescriptions, {profileId, kind}, today) {
  const own = prescriptions.filter((one) => one.profileId === profileId && (!kind || one.kind === kind));
  return currentFirst(own, today)[0] ?? null;
}
