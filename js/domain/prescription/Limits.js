export const LIMITS = {
  sph: {min: -20, max: 20, step: 0.25},
  cyl: {min: -10, max: 10},
  axis: {min: 1, max: 180},
  add: {min: 0.75, max: 4},
  intermediateAdd: {min: 0.25, max: 4},
  horizontalPrism: {min: 0.25, max: 10},
  verticalPrism: {min: 0.25, max: 10},
  vertexMm: {min: 5, max: 25},
  baseCurve: {min: 6, max: 10.5},
  diameter: {min: 8, max: 24},
};

export const PURPOSES = ['distance', 'reading', 'computer', 'progressive'];

export const ADD_LEVELS = ['LOW', 'MID', 'HIGH'];
export const ADD_DESIGNS = ['D', 'N'];
