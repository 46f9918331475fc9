/** Sizes in points. */
export const A4 = {width: 595, height: 842};
export const LETTER = {width: 612, height: 792};

const LETTER_REGIONS = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

/** `region` is a two-letter country code. */
export const paperFor = (region) => (LETTER_REGIONS.includes(region) ? LETTER : A4);

export const MARGIN = {side: 44, top: 40, bottom: 32};
export const FOOTER_HEIGHT = 52;

// Print engines round the paper's size, and a page one pixel too tall is followed by a blank one.
const ROUNDING = 6;

const toPixels = (points) => Math.floor((points * 96) / 72);

/** A page and the room for content on it, in CSS pixels. */
export function pageBox(paper) {
  const page = {width: toPixels(paper.width), height: toPixels(paper.height) - ROUNDING};
  const content = {
    width: page.width - 2 * MARGIN.side,
    height: page.height - MARGIN.top - MARGIN.bottom - FOOTER_HEIGHT,
  };
  return {page, content};
}
