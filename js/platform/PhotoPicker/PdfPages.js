import {PdfPageImage} from '@dariyd/react-native-pdf-page-image';
import {moveFile} from '@dr.pogodin/react-native-fs';
import {types} from '@react-native-documents/picker';
import {PHOTO} from '../../domain/photos/PhotoFiles';
import {isTooLarge, MOST_PHOTO_BYTES, PDF_PAGES} from '../../domain/prescription/PhotoRules';
import {pathOf} from '../Files';
import {pickDocument} from '../Files/PickDocument';

/** The library's largest. `maxDimension` then sets the size. */
const SCALE = 10;

async function pictureOf(pdf, page) {
  const {uri} = await PdfPageImage.generate(pdf, page, SCALE, {quality: 95, maxDimension: PHOTO.maxSide});
  // Closing the PDF deletes the files that the library has made.
  const kept = uri.replace(/\.jpg$/, '-page.jpg');
  await moveFile(pathOf(uri), pathOf(kept));
  return kept;
}

async function pagesOf(pdf) {
  const {pageCount, error} = await PdfPageImage.open(pdf).catch((failure) => ({error: failure}));
  try {
    if (!pageCount) {
      return {refused: /password/i.test(error?.message) ? 'pdfLocked' : 'notPdf'};
    }
    const uris = [];
    for (let page = 0; page < Math.min(pageCount, PDF_PAGES); page++) {
      uris.push(await pictureOf(pdf, page));
    }
    return {uri: uris[0], backUri: uris[1]};
  } finally {
    await PdfPageImage.close(pdf);
  }
}

/**
 * Lets the user choose a PDF, and makes temporary pictures of its first two pages, which the caller discards.
 * @returns {Promise<{uri?: string, backUri?: string, refused?: 'tooLarge'|'pdfLocked'|'notPdf'}>} empty if cancelled
 */
export async function pickPdfPages() {
  const file = await pickDocument({type: types.pdf, fileName: 'prescription.pdf', mostBytes: MOST_PHOTO_BYTES});
  if (!file) {
    return {};
  }
  try {
    return isTooLarge(file.size) ? {refused: 'tooLarge'} : await pagesOf(file.path);
  } finally {
    await file.close();
  }
}
