import {safeFileName} from '../../domain/report/FileName';
import {buildReportHtml} from '../../domain/report/ReportHtml';
import {readReportPhotos} from '../../domain/report/ReportPhotos';
import {printedName} from '../../domain/wording/PrintedName';
import {createPdf} from '../../platform/Pdf';
import {readPhotoDataUri} from '../../platform/Photos';

/**
 * `report` is buildReportHtml's, less its photos.
 * Resolves to {uri, pageCount, name, anyMissing}, or to null if `signal` was aborted before printing began.
 */
export async function makeReport({report, language, signal}) {
  const {profile, paper, today} = report;
  const {photos, anyMissing} = await readReportPhotos(report, readPhotoDataUri);
  const pdf = await createPdf({html: buildReportHtml({...report, photos}, language), paper, signal});
  const title = language.t('report.title');
  const name = safeFileName({title, name: printedName(profile), date: today, extension: 'pdf'});
  return pdf && {...pdf, name, anyMissing};
}
