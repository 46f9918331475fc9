const MINUS = '\u2212';

/** A lens power with its sign and two decimals, or '' for a blank one. Zero is a value, not a blank. */
export function formatPower(power) {
  if (power === null || power === undefined) {
    return '';
  }
  return `${power < 0 ? MINUS : '+'}${Math.abs(power).toFixed(2)}`;
}

export const formatAxis = (axis) => (axis === null || axis === undefined ? '' : `${axis}°`);

/** The rows and columns of a prescription, in the order that opticians write them. */
export const EYES = ['rightEye', 'leftEye'];
export const COLUMNS = ['sph', 'cyl', 'axis', 'add'];

export const formatValue = (column, value) => (column === 'axis' ? formatAxis(value) : formatPower(value));

export const hasEyeValues = (prescription) =>
  EYES.some((eye) => COLUMNS.some((column) => formatValue(column, prescription[eye][column]) !== ''));
