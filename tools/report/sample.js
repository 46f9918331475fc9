import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {chromium} from '@playwright/test';
import {buildReportHtml} from '../../js/domain/report/ReportHtml';
import {chromiumOptions} from '../findChromium';
import {reportLanguage} from './language';
import {printPdf} from './print';
import {sampleRecords, toReport} from './sampleReport';

const OPTIONS = {typed: {type: 'boolean'}, contacts: {type: 'boolean'}, language: {type: 'string', default: 'en'}};

async function main() {
  const {values, positionals} = parseArgs({options: OPTIONS, allowPositionals: true});
  const [name = 'sample-report.pdf'] = positionals;
  const language = reportLanguage(values.language);
  // npm runs scripts in the project's root, and keeps the user's own folder in INIT_CWD.
  const file = path.resolve(process.env.INIT_CWD ?? '.', name);
  const report = await toReport(await sampleRecords(values));
  const browser = await chromium.launch(chromiumOptions());
  try {
    const pdf = await printPdf(await browser.newPage(), buildReportHtml(report, language), report.paper);
    await mkdir(path.dirname(file), {recursive: true});
    await writeFile(file, pdf);
    console.log(`${file} (${Math.round(pdf.length / 1024)} KB)`);
  } finally {
    await browser.close();
  }
}

main().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
