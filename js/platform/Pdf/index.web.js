import {openDocument, startReader} from './Documents';
import {loadConverter} from './Libraries';
import {oneAtATime} from './Queue';

export {closeDocument as discardPdf} from './Documents';
export {PdfPage} from './PdfPage';

/** Pages are pictures here, at 240 dots an inch. */
const SCALE = 2.5;

/** Turns HTML into a PDF in memory. `paper` is in points. Resolves to {uri, pageCount}. */
export const createPdf = oneAtATime(async ({html, paper}) => {
  const [html2pdf] = await Promise.all([loadConverter(), startReader()]);
  const blob = await html2pdf()
    .set({
      enableLinks: false,
      image: {type: 'jpeg', quality: 0.85},
      jsPDF: {unit: 'pt', format: [paper.width, paper.height]},
      html2canvas: {
        scale: SCALE,
        logging: false,
        // It would otherwise copy the whole app along with the report.
        ignoreElements: (element) => element.parentNode === document.body && !element.matches('.html2pdf__overlay'),
      },
    })
    .from(html)
    .outputPdf('blob');
  return openDocument(blob);
});
