import {dayOf} from '../../domain/calendar/Days';
import {safeFileName} from '../../domain/report/FileName';
import {buildReportHtml} from '../../domain/report/ReportHtml';
import {readReportPhotos} from '../../domain/report/ReportPhotos';
import {createPdf} from '../../platform/Pdf';
import {readPhotoDataUri} from '../../platform/Photos';

/** Resolves to {uri, pageCount, name, anyMissing}, or to null if `signal` was aborted before printing began. */
export async function makeReport({records, paper, language, signal}) {
  const now = new Date();
  const {photos, anyMissing} = await readReportPhotos(records, readPhotoDataUri);
  const html = buildReportHtml({...records, photos, paper, now}, language);
  const pdf = await createPdf({html, paper, signal});
  const title = language.t('report.title');
  const name = safeFileName({title, name: records.profile.name, date: dayOf(now), extension: 'pdf'});
  return pdf && {...pdf, name, anyMissing};
}
