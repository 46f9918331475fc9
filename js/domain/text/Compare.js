/** Orders by code unit, which is right for ids, days and ISO times. */
export const compareText = (a, b) => (a < b ? -1 : Number(a > b));
