/** A JPEG Blob of whatever `draw(context)` paints on a white canvas. `quality` runs from 0 to 1. */
export function drawJpeg({width, height, quality}, draw) {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  // JPEG has no transparency, and dark print on a clear ground would turn all black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  draw(context);
  return canvas.convertToBlob({type: 'image/jpeg', quality});
}

export function toDataUri(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}
