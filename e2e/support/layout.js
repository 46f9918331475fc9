// These run in the page.

/** Text that is cut off or leaves the window, and controls too small for a thumb. */
export function layoutFaults() {
  const SMALLEST_TARGET = 47.5;
  const faults = [];
  const isShown = (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]');
  const ancestors = (element) =>
    element.parentElement ? [element.parentElement, ...ancestors(element.parentElement)] : [];
  const scrollsSideways = (element) => ancestors(element).some((box) => getComputedStyle(box).overflowX === 'auto');

  for (const text of [...document.querySelectorAll('[dir="auto"]')].filter(isShown)) {
    const style = getComputedStyle(text);
    if (text.matches('input, textarea') || style.webkitLineClamp !== 'none' || style.textOverflow === 'ellipsis') {
      continue;
    }
    const box = text.getBoundingClientRect();
    const outside = (box.left < -1 || box.right > innerWidth + 1) && !scrollsSideways(text);
    const slack = parseFloat(style.fontSize) / 2;
    if (outside || text.scrollWidth > text.clientWidth + 2 || text.scrollHeight > text.clientHeight + slack) {
      faults.push(`clipped: ${text.textContent}`);
    }
  }
  for (const control of [
    ...document.querySelectorAll('button, input, textarea, [role="button"], [role="radio"], [role="switch"]'),
  ].filter(isShown)) {
    const {width, height} = control.getBoundingClientRect();
    if (Math.min(width, height) < SMALLEST_TARGET) {
      faults.push(`small: ${control.dataset.testid} ${Math.round(width)}x${Math.round(height)}`);
    }
  }
  return faults;
}

/**
 * Doubles all text, as a phone's largest setting does, with the same caps on text that is large already.
 * Text that fills its line does not grow.
 */
export function enlargeText() {
  const CAPS = {46: 1.2, 30: 1.4, 22: 1.6};
  const texts = [...document.querySelectorAll('[dir="auto"]:not([data-enlarged])')].filter(
    (text) => !text.closest('[aria-hidden="true"], [data-testid="page.bigText"]'),
  );
  const sizes = texts.map((text) =>
    [getComputedStyle(text).fontSize, getComputedStyle(text).lineHeight].map(parseFloat),
  );
  texts.forEach((text, index) => {
    const [fontSize, lineHeight] = sizes[index];
    const growth = text.closest('h1') ? 1.4 : (CAPS[fontSize] ?? 2);
    text.dataset.enlarged = 'true';
    text.style.fontSize = `${fontSize * growth}px`;
    text.style.lineHeight = `${lineHeight * growth}px`;
  });
}
