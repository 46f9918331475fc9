// A `pdf` is `{pageCount, draw(page), close()}`. Pages count from 1, and `draw` resolves with the URI of a temporary
// picture, or with null for a blank page.

/** A file of 2 KB can hold drawing for hours, so the limit is on time. */
export const PDF_LIMIT_SECONDS = 10;

/** JPEG leaves white paper within a few levels of 255. */
const MIN_PAPER_LEVEL = 250;

/** Whether pixels are all white. `pixelFormat` has a letter for each byte of a pixel, as in 'RGBA' or 'BGRX'. */
export function isBlank(bytes, pixelFormat) {
  const isColour = [...pixelFormat].map((letter) => !'AX'.includes(letter));
  return bytes.every((level, at) => level >= MIN_PAPER_LEVEL || !isColour[at % isColour.length]);
}

/** The first page that is not blank, going from the page `from` by `step`, as `{uri, page}`; or null. */
export async function findPage(pdf, from, step = 1) {
  for (let page = from; page >= 1 && page <= pdf.pageCount; page += step) {
    const uri = await pdf.draw(page);
    if (uri) {
      return {uri, page};
    }
  }
  return null;
}

/** What `work` gives, or `{refused: 'pdfSlow'}` once the time is up. The caller then closes the PDF to stop the work. */
export function withinPdfLimit(work) {
  const [slow, limitMs, startedAt] = [{refused: 'pdfSlow'}, PDF_LIMIT_SECONDS * 1000, Date.now()];
  let timer;
  const timeUp = new Promise((resolve) => {
    timer = setTimeout(() => resolve(slow), limitMs);
  });
  // Work that holds the thread past the limit fails before the timer can fire.
  const judged = work.catch((error) => (Date.now() - startedAt >= limitMs ? slow : Promise.reject(error)));
  return Promise.race([judged, timeUp]).finally(() => clearTimeout(timer));
}
