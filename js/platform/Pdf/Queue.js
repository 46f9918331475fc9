import pLimit from 'p-limit';

/**
 * Wraps an async job so that calls run one after another. A call whose `signal` was aborted while it waited
 * is skipped, and resolves to null.
 */
export function oneAtATime(job) {
  const inTurn = pLimit(1);
  return (options) => inTurn(() => (options.signal?.aborted ? null : job(options)));
}
