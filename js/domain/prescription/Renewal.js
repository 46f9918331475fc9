import {daysBetween} from '../calendar/Days';

/** The same person's, of the same kind, and ending sooner. */
const couldRenew = (renewal, old) =>
  old.profileId === renewal.profileId && old.kind === renewal.kind && old.expiryDate < renewal.expiryDate;

/** Progressive lenses serve at every distance. */
const fitsAnyUse = ({purpose}) => !purpose || purpose === 'progressive';
const sharesUse = (a, b) => fitsAnyUse(a) || fitsAnyUse(b) || a.purpose === b.purpose;

/**
 * The prescriptions in use that a new one could replace, likeliest first: those for the same use, then the one that
 * expires nearest to today. There are none if each is for another use.
 */
export function renewalCandidates(renewal, prescriptions, today) {
  const older = prescriptions.filter((old) => !old.replaced && couldRenew(renewal, old));
  const distance = (old) => Math.abs(daysBetween(today, old.expiryDate));
  const fit = (old) => sharesUse(old, renewal) + Boolean(old.purpose && old.purpose === renewal.purpose);
  older.sort((a, b) => fit(b) - fit(a) || distance(a) - distance(b));
  return older.some(fit) ? older : [];
}

/** One that was marked replaced with no renewal named is taken as `deleted`'s, unless another could have renewed it. */
function replacedBy(deleted, others) {
  const renews = (renewal, old) =>
    renewal.replacesId ? renewal.replacesId === old.id : couldRenew(renewal, old) && sharesUse(renewal, old);
  const replaced = others.filter((old) => old.replaced && old.profileId === deleted.profileId && renews(deleted, old));
  return replaced.find((old) => deleted.replacesId || !others.some((other) => renews(other, old)));
}

/**
 * What deleting a prescription changes in the others, as `{id, ...fields}`. The one that it replaced is in use again.
 * If it was itself replaced, its own renewal takes its place instead.
 */
export function editsAfterDeleting(deleted, prescriptions) {
  const others = prescriptions.filter((one) => one !== deleted);
  if (deleted.replaced) {
    const renewals = others.filter(({replacesId}) => replacesId === deleted.id);
    return renewals.map(({id}) => ({id, replacesId: deleted.replacesId}));
  }
  const old = replacedBy(deleted, others);
  return old ? [{id: old.id, replaced: false}] : [];
}
