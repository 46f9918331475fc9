const MAX_SIZE = 56;
const MIN_SIZE = 22;
const LINE_SPACING = 1.15;
/** A bold letter's usual width, as a share of the font size. */
const LETTER_WIDTH = 0.56;
/** Chinese, Japanese and Korean characters are square, and a line may break after any of them. */
const WORDS = /[\u2e80-\uffef]|[^\s\u2e80-\uffef]+\s*/g;
const SQUARE = /[\u2e80-\uffef]/;

function countLines(text, lineWidth) {
  let [lines, used] = [1, 0];
  for (const word of text.match(WORDS) ?? []) {
    const width = SQUARE.test(word) ? 1 : word.trim().length * LETTER_WIDTH;
    if (width > lineWidth) {
      return Infinity;
    }
    if (used + width > lineWidth) {
      [lines, used] = [lines + 1, 0];
    }
    used += width + (word.endsWith(' ') ? LETTER_WIDTH / 2 : 0);
  }
  return lines;
}

/** The style of the largest type in which `text` fits a box. Browsers have no `adjustsFontSizeToFit`. */
export function fittedType(text, {width, height}) {
  let fontSize = MAX_SIZE;
  while (fontSize > MIN_SIZE && countLines(text, width / fontSize) * fontSize * LINE_SPACING > height) {
    fontSize -= 2;
  }
  return {fontSize, lineHeight: Math.floor(fontSize * LINE_SPACING)};
}
