import {findPage, withinPdfLimit} from '../../domain/photos/PdfPages';
import {pickPdf} from '../../platform/PhotoPicker';
import {useFill} from './useFill';
import {usePhotoJob} from './usePhotoJob';

/**
 * Takes the photos from a PDF. `choose()` asks for one, and its first two pages that are not blank become the front
 * and the back. `turn(side, from, step)` gives a side the next or the previous page. `busy` and `refused` are
 * `usePhotoJob`'s.
 */
export function usePdf(photos) {
  const {fill} = useFill();
  const {busy, refused, run} = usePhotoJob(photos, ({sides = {}}) =>
    Object.entries(sides).forEach(([side, photo]) => fill(side, photo)),
  );

  async function pageOf(pdf, from, step) {
    const photo = await findPage(pdf, from, step);
    if (photo) {
      photos.keep(photo.uri);
    }
    return photo;
  }

  async function firstPages(pdf) {
    const front = await pageOf(pdf, 1);
    return front ? {sides: {front, back: await pageOf(pdf, front.page + 1)}} : {refused: 'pdfBlank'};
  }

  const limited = (work) => withinPdfLimit(work).catch(() => ({refused: 'notPdf'}));

  async function choose() {
    const {pdf, ...outcome} = await pickPdf();
    if (!pdf) {
      return outcome;
    }
    const result = await limited(firstPages(pdf));
    if (result.refused) {
      pdf.close();
    } else {
      photos.keepPdf(pdf);
    }
    return result;
  }

  async function turn(side, from, step) {
    const result = await limited(pageOf(photos.pdf(), from + step, step).then((photo) => ({photo})));
    if (result.refused) {
      photos.keepPdf(null);
      return result;
    }
    return {sides: result.photo ? {[side]: result.photo} : {}};
  }

  return {
    busy: busy !== null,
    refused,
    choose: () => run('pdf', choose),
    turn: (...where) => run('page', () => turn(...where)),
  };
}
