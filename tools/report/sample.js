import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {chromium} from '@playwright/test';
import {buildReportHtml} from '../../js/domain/report/ReportHtml';
import {chromiumOptions} from '../findChromium';
import {reportLanguage} from './language';
import {printPdf} from './print';
import {sampleRecords, toReport} from './sampleReport';

async function main([name = 'sample-report.pdf']) {
  // npm runs scripts in the project's root, and keeps the user's own folder in INIT_CWD.
  const file = path.resolve(process.env.INIT_CWD ?? '.', name);
  const report = await toReport(await sampleRecords());
  const browser = await chromium.launch(chromiumOptions());
  try {
    const pdf = await printPdf(await browser.newPage(), buildReportHtml(report, reportLanguage('en')), report.paper);
    await mkdir(path.dirname(file), {recursive: true});
    await writeFile(file, pdf);
    console.log(`${file} (${Math.round(pdf.length / 1024)} KB)`);
  } finally {
    await browser.close();
  }
}

main(process.argv.slice(2)).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
