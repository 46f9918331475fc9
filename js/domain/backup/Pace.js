const SLICE_MS = 15;

/** For a long loop: awaiting the function that this gives lets the screen draw whenever a slice of time is used up. */
export function createPacer() {
  let sliceStart = Date.now();
  return async () => {
    if (Date.now() - sliceStart >= SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve));
      sliceStart = Date.now();
    }
  };
}
