// The service worker holds one release, whole. A newer one is fetched in the background and then waits: taking over
// sooner would remove files that an open page, perhaps in mid-scan, has yet to load.

const WORKER = 'service-worker.js';
// Each copy of the app on a site has its own folder, and so its own worker and lock.
const FOLDER = new URL('.', location.href).href;
const OPEN_PAGES = `open-pages:${FOLDER}`;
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
  // This waits while another page changes the release, and index.html then reloads this one.
  await new Promise((resolve) =>
    navigator.locks.request(OPEN_PAGES, {mode: 'shared'}, () => {
      resolve();
      return forever();
    }),
  );
}

/** Stores the app for use offline, and looks for a newer release. */
export async function keepForOffline() {
  if (!isAvailable) {
    return;
  }
  const registration = await navigator.serviceWorker.getRegistration();
  if (registration?.scope !== FOLDER || !registration.active) {
    await navigator.serviceWorker.register(WORKER);
  } else if (await caches.match('index.html', {ignoreSearch: true})) {
    await registration.update();
  } else {
    // The cache was cleared. A worker fills it only as it installs, and under a new address it installs again.
    await navigator.serviceWorker.register(`${WORKER}?${Date.now()}`);
  }
}
