/** An eye with nothing recorded. */
export const BLANK_EYE = {
  sph: null,
  cyl: null,
  axis: null,
  add: null,
  intermediateAdd: null,
  horizontalPrism: null,
  horizontalBase: null,
  verticalPrism: null,
  verticalBase: null,
  balance: false,
  brand: null,
  baseCurve: null,
  diameter: null,
  addLevel: null,
  addDesign: null,
};
