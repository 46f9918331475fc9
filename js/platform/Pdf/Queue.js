/**
 * Wraps an async job so that calls run one after another. A call whose `signal` was aborted while it waited
 * is skipped, and resolves to null.
 */
export function oneAtATime(job) {
  let last = Promise.resolve();
  return (options) => {
    const result = last.then(() => (options.signal?.aborted ? null : job(options)));
    last = result.catch(() => {});
    return result;
  };
}
