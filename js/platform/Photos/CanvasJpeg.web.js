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

/** A picture's `{width, height}`, or `{}` if it is none. An image that is not shown is measured without being decoded. */
export function pictureSize(blob) {
  const image = new Image();
  return new Promise((resolve) => {
    image.onload = () => resolve({width: image.naturalWidth, height: image.naturalHeight});
    image.onerror = () => resolve({});
    image.src = URL.createObjectURL(blob);
  }).finally(() => URL.revokeObjectURL(image.src));
}

export function toDataUri(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}
