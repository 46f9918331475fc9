import {openDocument, startReader} from './Documents';
import {loadConverter} from './Libraries';
import {oneAtATime} from './Queue';

export {closeDocument as discardPdf} from './Documents';
export {PdfPage} from './PdfPage';

/**
 * Pages are pictures here, all drawn on one canvas. Two get 240 dots an inch. Three get 192, which takes as long and
 * keeps the canvas well within the 16 megapixels that Safari allows.
 */
const scaleFor = (html) => (html.match(/class="page"/g).length > 2 ? 2 : 2.5);

/** Turns HTML into a PDF in memory. `paper` is in points. Resolves to {uri, pageCount}. */
export const createPdf = oneAtATime(async ({html, paper}) => {
  const [html2pdf] = await Promise.all([loadConverter(), startReader()]);
  const blob = await html2pdf()
    .set({
      enableLinks: false,
      image: {type: 'jpeg', quality: 0.85},
      jsPDF: {unit: 'pt', format: [paper.width, paper.height]},
      html2canvas: {
        scale: scaleFor(html),
        logging: false,
        // It would otherwise copy the whole app along with the report.
        ignoreElements: (element) => element.parentNode === document.body && !element.matches('.html2pdf__overlay'),
      },
    })
    .from(html)
    .outputPdf('blob');
  return openDocument(blob);
});
