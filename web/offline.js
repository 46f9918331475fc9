// The service worker holds one release, whole. A newer one is fetched in the background and then waits: taking over
// sooner would remove files that an open page, perhaps in mid-scan, has yet to load.

// Each copy of the app on a site has its own folder, and so its own lock.
const OPEN_PAGES = `open-pages:${new URL('.', location.href)}`;
const isAvailable = !__DEV__ && 'serviceWorker' in navigator;
const forever = () => new Promise(() => {});

/** Resolves when the app may start. If a newer release is waiting and no other page is open, reloads into it instead. */
export async function startOnNewestRelease() {
  if (!isAvailable) {
    return;
  }
  const waiting = (await navigator.serviceWorker.getRegistration())?.waiting;
  if (waiting) {
    await navigator.locks.request(OPEN_PAGES, {ifAvailable: true}, (isAlone) => {
      if (isAlone) {
        waiting.onstatechange = () => location.reload();
        waiting.postMessage({type: 'SKIP_WAITING'});
        return forever();
      }
    });
  }
  navigator.locks.request(OPEN_PAGES, {mode: 'shared'}, forever);
}

/** Stores the app for use offline, and looks for a newer release. */
export async function keepForOffline() {
  if (isAvailable) {
    await navigator.serviceWorker.register('service-worker.js');
  }
}
