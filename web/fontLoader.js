// Turns a font into WOFF2. The icon font keeps only the icons in use, and `font.ttf?latin` only its Latin part.
const subsetFont = require('subset-font');
const LATIN = require('../js/platform/Fonts/latin.json');
const {usedIcons} = require('./usedIcons');

const range = ([first, last]) => Array.from({length: last - first + 1}, (_, index) => first + index);

function codePointsFor(loader) {
  if (loader.resourcePath.endsWith('MaterialDesignIcons.ttf')) {
    return Object.values(usedIcons(loader));
  }
  return loader.resourceQuery === '?latin' ? LATIN.flatMap(range) : null;
}

module.exports = function fontLoader(font) {
  const kept = codePointsFor(this);
  return subsetFont(font, kept && String.fromCodePoint(...kept), {targetFormat: 'woff2', keepAllGlyphs: !kept});
};
module.exports.raw = true;
