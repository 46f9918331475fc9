const RECHECK_AFTER_MS = 7 * 24 * 60 * 60 * 1000;

export const NO_ENTITLEMENT = {premium: false, source: 'none', expiresAt: null, checkedAt: null};

/** Whether the store should be asked again. Until it answers, the cached value stands. */
export function isCheckDue({expiresAt, checkedAt}, now) {
  const expired = expiresAt !== null && Date.parse(expiresAt) <= now;
  // A clock that was set back leaves the last check in the future.
  return expired || checkedAt === null || Math.abs(now - Date.parse(checkedAt)) > RECHECK_AFTER_MS;
}
