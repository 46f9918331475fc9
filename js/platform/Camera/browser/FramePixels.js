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

/**
 * RGB or RGBA pixels as a phone camera's chroma: full-range BT.601 Cb and Cr, one pair for each 2×2 block.
 * The memory of `reused`, an earlier result of the same size, is written over.
 */
export function chromaPlanes({data, width, height}, reused = null) {
  const channels = data.length / (width * height);
  const stride = 2 * Math.ceil(width / 2);
  const pairs = reused?.cb ?? new Uint8Array(stride * Math.ceil(height / 2));
  for (let y = 0, at = 0; y < height; y += 2) {
    const down = y + 1 < height ? width * channels : 0;
    for (let x = 0; x < width; x += 2, at += 2) {
      const a = (y * width + x) * channels;
      const b = x + 1 < width ? a + channels : a;
      const red = data[a] + data[b] + data[a + down] + data[b + down];
      const green = data[a + 1] + data[b + 1] + data[a + down + 1] + data[b + down + 1];
      const blue = data[a + 2] + data[b + 2] + data[a + down + 2] + data[b + down + 2];
      pairs[at] = 128.49 + (0.5 * blue - 0.1687 * red - 0.3313 * green) / 4;
      pairs[at + 1] = 128.49 + (0.5 * red - 0.4187 * green - 0.0813 * blue) / 4;
    }
  }
  return {cb: pairs, cr: pairs.subarray(1), stride, step: 2};
}
