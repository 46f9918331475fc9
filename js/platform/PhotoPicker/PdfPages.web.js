import {PHOTO} from '../../domain/photos/PhotoFiles';
import {isTooLarge, PDF_PAGES} from '../../domain/prescription/PhotoRules';
import {chooseFile} from '../Files/ChooseFile.web';
import {closeDocument, openDocument, pageOf} from '../Pdf/Documents.web';
import {drawJpeg} from '../Photos/CanvasJpeg.web';

const REFUSALS = {PasswordException: 'pdfLocked', InvalidPDFException: 'notPdf'};

async function pictureOf(page) {
  const paper = page.getViewport({scale: 1});
  const viewport = page.getViewport({scale: PHOTO.maxSide / Math.max(paper.width, paper.height)});
  const [width, height] = [viewport.width, viewport.height].map(Math.round);
  const canvas = Object.assign(document.createElement('canvas'), {width, height});
  // For print, the fields of a filled-in form are drawn too.
  await page.render({canvasContext: canvas.getContext('2d'), viewport, intent: 'print'}).promise;
  return URL.createObjectURL(
    await drawJpeg({width, height, quality: 0.95}, (context) => context.drawImage(canvas, 0, 0)),
  );
}

export async function pickPdfPages() {
  const file = await chooseFile({accept: 'application/pdf'});
  if (!file || isTooLarge(file.size)) {
    return file ? {refused: 'tooLarge'} : {};
  }
  let pdf;
  try {
    pdf = await openDocument(file);
    const numbers = Array.from({length: Math.min(pdf.pageCount, PDF_PAGES)}, (_, at) => at + 1);
    const [uri, backUri] = await Promise.all(numbers.map(async (number) => pictureOf(await pageOf(pdf.uri, number))));
    return uri ? {uri, backUri} : {refused: 'notPdf'};
  } catch (error) {
    return {refused: REFUSALS[error.name] ?? 'photoFailed'};
  } finally {
    await (pdf && closeDocument(pdf));
  }
}
