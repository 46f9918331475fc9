import {PdfPageImage} from '@dariyd/react-native-pdf-page-image';
import {moveFile} from '@dr.pogodin/react-native-fs';
import {types} from '@react-native-documents/picker';
import {Images} from 'react-native-nitro-image';
import {isBlank, withinPdfLimit} from '../../domain/photos/PdfPages';
import {PHOTO, THUMBNAIL} from '../../domain/photos/PhotoFiles';
import {isTooLarge, MAX_FILE_BYTES} from '../../domain/prescription/PhotoRules';
import {pathOf} from '../Files';
import {pickDocument} from '../Files/PickDocument';
import {shrink, withImages} from '../Photos/Decoding';

/** The library's largest. `maxDimension` then sets the size. */
const SCALE = 10;

const isBlankPicture = (path) =>
  withImages(async (hold) => {
    const small = await hold(shrink(await hold(Images.loadFromFileAsync(path)), THUMBNAIL.maxSide));
    const {buffer, pixelFormat} = await small.toRawPixelDataAsync();
    return isBlank(new Uint8Array(buffer), pixelFormat);
  });

async function drawPage(path, page) {
  const {uri} = await PdfPageImage.generate(path, page - 1, SCALE, {quality: 95, maxDimension: PHOTO.maxSide});
  if (await isBlankPicture(pathOf(uri))) {
    return null;
  }
  // Closing the PDF deletes the files that the library has made.
  const kept = uri.replace(/\.jpg$/, '-page.jpg');
  await moveFile(pathOf(uri), pathOf(kept));
  return kept;
}

async function open(file) {
  const pictures = new Map();
  const close = () => Promise.allSettled([PdfPageImage.close(file.path), file.close()]);
  // The library draws a page once, and then answers with the same file's name, although that file has been moved.
  const draw = (page) => pictures.get(page) ?? pictures.set(page, drawPage(file.path, page)).get(page);
  const {pageCount, refused = 'notPdf'} = await withinPdfLimit(PdfPageImage.open(file.path)).catch((error) => ({
    refused: /password/i.test(error.message) ? 'pdfLocked' : 'notPdf',
  }));
  if (!pageCount) {
    close();
    return {refused};
  }
  return {pdf: {pageCount, draw, close}};
}

/**
 * Lets the user choose a PDF. The caller closes the `pdf` (see `PdfPages.js`) and discards the pictures that it draws.
 * @returns {Promise<{pdf?: object, refused?: 'tooLarge'|'pdfLocked'|'pdfSlow'|'notPdf'}>} empty if cancelled
 */
export async function pickPdf() {
  const file = await pickDocument({type: types.pdf, fileName: 'prescription.pdf', maxBytes: MAX_FILE_BYTES});
  if (file && isTooLarge(file.size)) {
    await file.close();
    return {refused: 'tooLarge'};
  }
  return file ? open(file) : {};
}
