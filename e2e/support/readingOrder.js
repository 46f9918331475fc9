const backwards = (words) => [...words].reverse().join('');

/** Notes, each with its characters as they must stand from left to right, less the spaces. */
export const MIXED_NOTES = {
  'النظارة القديمة: OD -1.25 OS -3.50': `OD-1.25OS-3.50${backwards('النظارةالقديمة:')}`,
  'ימין -1.25 שמאל +3.50': `+3.50${backwards('שמאל')}-1.25${backwards('ימין')}`,
  '-1.25 OD, -3.50 OS.': '-1.25OD,-3.50OS.',
};

/** The visible characters of one line of text, in the order in which the browser placed them. */
export const seenLeftToRight = (locator) =>
  locator.evaluate((element) => {
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    const placed = [];
    while (walker.nextNode()) {
      for (const {0: character, index} of walker.currentNode.data.matchAll(/[^\s\p{Cf}]/gu)) {
        const range = new Range();
        range.setStart(walker.currentNode, index);
        range.setEnd(walker.currentNode, index + 1);
        const {left, right} = range.getBoundingClientRect();
        placed.push({character, x: left + right});
      }
    }
    return placed
      .sort((a, b) => a.x - b.x)
      .map(({character}) => character)
      .join('');
  });
