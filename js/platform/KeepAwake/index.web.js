/** Keeps the screen on until the returned function is called. A browser may refuse, as on a low battery. */
export function keepAwake() {
  const request = navigator.wakeLock?.request('screen').catch(() => null);
  return () => {
    request?.then((lock) => lock?.release());
  };
}
