/** A scene (see fakeCamera.drawScene) as a mirroring camera gives it, with what a detector then finds in it. */
export function mirrorScene(scene) {
  const {luma, width, height, stride} = scene.image;
  const flipped = luma.slice();
  for (let y = 0; y < height; y++) {
    flipped.subarray(y * stride, y * stride + width).reverse();
  }
  const flip = (points) => points?.map(({x, y}) => ({x: width - 1 - x, y}));
  const {face} = scene.detection;
  const mirroredFace = face && {
    ...face,
    bounds: {...face.bounds, x: width - face.bounds.x - face.bounds.width},
    yaw: -face.yaw,
    roll: -face.roll,
    // Each lid still runs clockwise from its left corner.
    contours: face.contours?.map((lid) => flip(lid.map((_, index) => lid[(24 - index) % 16]))),
    noseBridge: flip(face.noseBridge),
  };
  return {...scene, image: {luma: flipped, width, height, stride}, detection: {...scene.detection, face: mirroredFace}};
}
