/** From a toddler's frame to the largest sunglasses, in millimetres. */
export const FRAME_LIMITS = {
  lensWidthMm: {min: 34, max: 70},
  bridgeMm: {min: 10, max: 28},
  armMm: {min: 100, max: 165},
  lensHeightMm: {min: 18, max: 65},
};

export const FITTING_HEIGHT_MM = {min: 8, max: 45};

/** The refractive indices on sale, cheapest and thickest first. */
export const LENS_INDICES = [1.5, 1.6, 1.67, 1.74];

export const isWithin = (value, {min, max}) => value >= min && value <= max;
