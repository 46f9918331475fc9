/** Resolves with the chosen File, or null if the user backs out. `fromCamera` asks a phone's browser for a new photo. */
export function chooseFile({accept, fromCamera = false}) {
  const input = Object.assign(document.createElement('input'), {type: 'file', accept, hidden: true});
  if (fromCamera) {
    input.setAttribute('capture', 'environment');
  }
  // Safari drops the events of an input that is not in the page.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files[0] ?? null);
    input.click();
  }).finally(() => input.remove());
}
