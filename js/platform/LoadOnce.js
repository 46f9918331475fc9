/** Remembers a load that worked. One that failed is tried again on the next call. */
export function loadOnce(load) {
  let loading;
  return () =>
    (loading ??= load().catch((error) => {
      loading = undefined;
      throw error;
    }));
}
