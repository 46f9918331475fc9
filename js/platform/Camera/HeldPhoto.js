const JPEG_QUALITY = 0.92;

/**
 * A measured frame, kept in memory until the receiver saves or releases it. Releasing twice is harmless, and a
 * release during a save waits for that save.
 *
 * `encode(quality)` resolves to the JPEG's URI; quality runs from 0 to 1.
 */
export function holdPhoto({width, height, encode, dispose}) {
  let released = false;
  let saving = 0;
  const disposeWhenIdle = () => released && saving === 0 && dispose();

  return {
    async save() {
      if (released) {
        throw new Error('This photo was released before it was saved.');
      }
      saving++;
      try {
        return {uri: await encode(JPEG_QUALITY), width, height};
      } finally {
        saving--;
        disposeWhenIdle();
      }
    },
    release() {
      if (!released) {
        released = true;
        disposeWhenIdle();
      }
    },
  };
}
