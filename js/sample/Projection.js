// Space is in millimetres, with the lens at the origin: x toward the image's right, y down, z away from the lens.

export const toRadians = (degrees) => (degrees * Math.PI) / 180;
export const toDegrees = (radians) => (radians * 180) / Math.PI;

/** `a` moved by `amount` times `b`. */
export const moved = (a, b, amount = 1) => a.map((value, axis) => value + b[axis] * amount);
export const unit = (vector) => vector.map((value) => value / Math.hypot(...vector));
export const cross = ([ax, ay, az], [bx, by, bz]) => [ay * bz - az * by, az * bx - ax * bz, ax * by - ay * bx];

function turned(a, b, degrees) {
  const [sin, cos] = [Math.sin(toRadians(degrees)), Math.cos(toRadians(degrees))];
  return [a * cos - b * sin, a * sin + b * cos];
}

/**
 * Carries points of an object that faces the lens into the space around it. Positive yaw turns it toward the
 * image's right, positive pitch upward and positive roll anticlockwise, as ML Kit counts them.
 */
export function createPose({origin, yaw = 0, pitch = 0, roll = 0}) {
  return (point) => {
    let [x, y, z] = point;
    [z, y] = turned(z, y, pitch);
    [x, z] = turned(x, z, yaw);
    [y, x] = turned(y, x, roll);
    return moved(origin, [x, y, z]);
  };
}

/** A pinhole camera. The first pixel's centre is (0.5, 0.5). */
export function createPinhole({width, height, focalPx}) {
  return ([x, y, z]) => ({x: width / 2 + (focalPx * x) / z, y: height / 2 + (focalPx * y) / z});
}
