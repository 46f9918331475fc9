const RGB = 2;

/** The share of an image's pixels that are close to a colour. */
export function shareOfColour({data, kind}, colour) {
  const step = kind === RGB ? 3 : 4;
  let count = 0;
  for (let at = 0; at < data.length; at += step) {
    count += colour.every((level, channel) => Math.abs(data[at + channel] - level) < 12) ? 1 : 0;
  }
  return (count * step) / data.length;
}

async function readPage(page, {OPS}) {
  const {items} = await page.getTextContent();
  const {fnArray, argsArray} = await page.getOperatorList();
  const names = argsArray.filter((_, index) => fnArray[index] === OPS.paintImageXObject).map(([name]) => name);
  const stored = (name) => (name.startsWith('g_') ? page.commonObjs : page.objs);
  const [, , width, height] = page.view;
  return {
    width,
    height,
    items,
    text: items
      .map(({str, hasEOL}) => (hasEOL ? `${str} ` : str))
      .join('')
      .replace(/\s+/g, ' '),
    images: await Promise.all(names.map((name) => new Promise((resolve) => stored(name).get(name, resolve)))),
  };
}

/** Each page of a PDF as {width, height} in points, its `text`, its text `items` and its decoded `images`. */
export async function readPdf(bytes) {
  const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const document = await pdfjs.getDocument({data: new Uint8Array(bytes), verbosity: 0}).promise;
  const pages = [];
  for (let number = 1; number <= document.numPages; number++) {
    pages.push(await readPage(await document.getPage(number), pdfjs));
  }
  await document.destroy();
  return pages;
}
