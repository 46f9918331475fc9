import {isBlank, PDF_LIMIT_SECONDS, withinPdfLimit} from '../../domain/photos/PdfPages';
import {PHOTO} from '../../domain/photos/PhotoFiles';
import {isTooLarge, MAX_PIXELS} from '../../domain/prescription/PhotoRules';
import {chooseFile} from '../Files/ChooseFile.web';
import {loadReader} from '../Pdf/Libraries';
import {drawJpeg} from '../Photos/CanvasJpeg.web';

let deadline = Infinity;

/**
 * Makes PDF.js's scratch canvases. It draws patterns within patterns with no pause in which a timer could stop it, but
 * asks for a canvas for each, and is refused once the page's time is up.
 */
class CanvasFactory {
  create(width, height) {
    if (Date.now() > deadline) {
      throw new Error('The page has had its time');
    }
    const canvas = Object.assign(document.createElement('canvas'), {width, height});
    return {canvas, context: canvas.getContext('2d', {willReadFrequently: true})};
  }

  reset({canvas}, width, height) {
    Object.assign(canvas, {width, height});
  }

  destroy(made) {
    this.reset(made, 0, 0);
  }
}

const READING = {
  CanvasFactory,
  isEvalSupported: false,
  isImageDecoderSupported: true,
  maxImageSize: MAX_PIXELS,
  // Chinese, Japanese and Korean PDFs often embed no font, and name one of these character maps instead.
  cMapUrl: 'cmaps/',
  useWorkerFetch: false,
};

async function drawPage(page) {
  const paper = page.getViewport({scale: 1});
  const viewport = page.getViewport({scale: PHOTO.maxSide / Math.max(paper.width, paper.height)});
  const [width, height] = [viewport.width, viewport.height].map(Math.ceil);
  deadline = Date.now() + PDF_LIMIT_SECONDS * 1000;
  const {canvas, context: canvasContext} = new CanvasFactory().create(width, height);
  // For print, the fields of a filled-in form are drawn too.
  const rendering = page.render({canvasContext, viewport, intent: 'print'});
  // Printing would otherwise hold the screen until the page is done.
  rendering.onContinue = (resume) => setTimeout(resume);
  await rendering.promise;
  if (isBlank(canvasContext.getImageData(0, 0, width, height).data, 'RGBA')) {
    return null;
  }
  return URL.createObjectURL(
    await drawJpeg({width, height, quality: 0.95}, (context) => context.drawImage(canvas, 0, 0)),
  );
}

async function open(file) {
  const pdfjs = await loadReader();
  // A worker of its own, since a PDF that never ends can only be stopped with its worker.
  const worker = new pdfjs.PDFWorker();
  const loading = pdfjs.getDocument({...READING, data: await file.arrayBuffer(), worker});
  const close = () => {
    loading.destroy();
    worker.destroy();
  };
  const opened = await withinPdfLimit(loading.promise).catch(({name}) => ({
    refused: name === 'PasswordException' ? 'pdfLocked' : 'notPdf',
  }));
  if (!opened.numPages) {
    close();
    return {refused: opened.refused ?? 'notPdf'};
  }
  return {pdf: {pageCount: opened.numPages, draw: async (page) => drawPage(await opened.getPage(page)), close}};
}

export async function pickPdf() {
  const file = await chooseFile({accept: 'application/pdf'});
  if (!file) {
    return {};
  }
  return isTooLarge(file.size) ? {refused: 'tooLarge'} : open(file);
}
