const FRAME_ASPECT = 3 / 4;

/** The part of a camera's picture that counts as the frame: all of an upright one, else its central 3:4. */
export function frameRegion(sourceWidth, sourceHeight) {
  const width = Math.min(sourceWidth, Math.round(sourceHeight * FRAME_ASPECT));
  return {x: Math.floor((sourceWidth - width) / 2), width, height: sourceHeight};
}

/** Canvas pixels as the scan's image, with the BT.601 weights of a phone camera's luma plane. */
export function lumaImage({data, width, height}, luma = new Uint8Array(width * height)) {
  for (let pixel = 0, byte = 0; pixel < luma.length; pixel++, byte += 4) {
    luma[pixel] = 0.299 * data[byte] + 0.587 * data[byte + 1] + 0.114 * data[byte + 2] + 0.5;
  }
  return {luma, width, height, stride: width};
}
