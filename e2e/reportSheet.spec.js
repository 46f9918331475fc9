// The phones' HTML, printed by Chromium as Android's web view prints it.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync} from 'node:fs';
import {expect, test} from '@playwright/test';
import {A4, FOOTER_HEIGHT, LETTER, MARGIN} from '../js/domain/report/Paper';
import {buildReportHtml} from '../js/domain/report/ReportHtml';
import {LANGUAGES} from '../js/i18n/Languages';
import {LETTERHEADS} from '../tools/report/drawPrescription';
import {AWKWARD_TEXT, HARD_CASES, lengthen, LONG_NOTES, withCase} from '../tools/report/hardCases';
import {reportLanguage} from '../tools/report/language';
import {printPdf} from '../tools/report/print';
import {readPdf, shareOfColour} from '../tools/report/readPdf';
import {sampleRecords, toReport} from '../tools/report/sampleReport';
import {MIXED_NOTES, seenLeftToRight} from './support/readingOrder';

const ENGLISH = reportLanguage('en');
const DISCLAIMER = 'not a medical device';

const reportOf = async (changes, paper) => toReport(withCase(await sampleRecords(changes.sheets), changes), paper);
const print = async (page, report, language = ENGLISH) =>
  readPdf(await printPdf(page, buildReportHtml(report, language), report.paper));

/** Text that leaves its box or the margins, or reaches the footer, and pages that grew. */
const layoutFaults = (page) =>
  page.evaluate(
    ({side, foot}) =>
      [...document.querySelectorAll('.page')].flatMap((sheet, index) => {
        const edge = sheet.getBoundingClientRect();
        const footer = sheet.querySelector('.footer');
        const isOut = (part) => {
          const {left, right} = part.getBoundingClientRect();
          return (
            left < edge.left + side - 1 || right > edge.right - side + 1 || part.scrollWidth > part.clientWidth + 1
          );
        };
        const isWrapped = (part) =>
          part.offsetHeight > 2 * parseFloat(getComputedStyle(part.querySelector('b') ?? part).fontSize) + 4;
        return [
          edge.height > parseFloat(getComputedStyle(sheet).minHeight) && 'too tall',
          footer.offsetHeight > foot && 'the footer is too tall',
          ...[...sheet.querySelectorAll('.whole')].filter(isWrapped).map((part) => `wraps: ${part.innerText}`),
          ...[...sheet.querySelectorAll('div:not(.mark), p, h1, h2, th, td')]
            .filter(isOut)
            .map((part) => part.innerText),
        ]
          .filter(Boolean)
          .map((fault) => `page ${index + 1}: ${fault}`);
      }),
    {side: MARGIN.side, foot: FOOTER_HEIGHT},
  );

test('report:sample writes a small PDF with the values as text and three photos', async ({}, {outputDir, config}) => {
  mkdirSync(outputDir, {recursive: true});
  execFileSync(process.execPath, ['-r', './tools/register.js', 'tools/report/sample.js', 'out/sample.pdf'], {
    cwd: `${config.rootDir}/..`,
    env: {...process.env, INIT_CWD: outputDir},
  });
  const file = readFileSync(`${outputDir}/out/sample.pdf`);
  const pages = await readPdf(file);

  expect(file.length).toBeLessThan(1.5e6);
  expect(pages.map(({images}) => images.length)).toEqual([1, 2]);
  for (const words of [
    'Name Alex Sample Date of birth May 23, 1974',
    'Both eyes (OU) 62.8 mm measured by the app 58.8 mm worked out 63.0 mm',
    'Left (OS) 32.0 mm measured by the app 30.0 mm worked out 32.0 mm',
    'Progressive glasses Prescriber Example Eye Care Vertex distance 12.0 mm',
    'Right (OD) −2.25 −0.50 90° +1.50 +0.75 1.50Δ base in',
    'Frame size 51-18-140',
    'Fitting height · Right (OD) 21.4 mm',
    'Do not order',
  ]) {
    expect(pages[0].text).toContain(words);
  }
  const [front, back] = pages[1].images;
  expect(shareOfColour(front, LETTERHEADS.front)).toBeGreaterThan(0.1);
  expect(shareOfColour(back, LETTERHEADS.back)).toBeGreaterThan(0.1);
});

for (const [title, changes] of Object.entries(HARD_CASES)) {
  test(`two whole pages with ${title}`, async ({page}) => {
    const report = await reportOf(changes);
    const wordy = reportLanguage('en', lengthen);
    for (const [paper, language] of [
      [A4, ENGLISH],
      [LETTER, wordy],
    ]) {
      const pages = await print(page, {...report, paper}, language);
      expect(await layoutFaults(page)).toEqual([]);
      expect(pages.map(({text}) => text.includes(DISCLAIMER))).toEqual([true, true]);
      expect(Math.abs(pages[0].height - paper.height)).toBeLessThan(1.5);
      const longNotes = [report.measurement, report.prescription].filter(({note}) => note.endsWith('END'));
      expect(pages[0].text.replace(/ /g, '').split('END')).toHaveLength(longNotes.length + 1);
    }
  });
}

test('the fullest first page fits in every language', async ({page}) => {
  const [full, plain] = await Promise.all(
    [HARD_CASES['Japanese text'], {}].map((changes) => reportOf(changes, LETTER)),
  );
  for (const {tag} of LANGUAGES) {
    for (const report of [full, plain]) {
      await page.setContent(buildReportHtml(report, reportLanguage(tag)));
      expect.soft(await layoutFaults(page), tag).toEqual([]);
    }
  }
});

for (const [title, changes] of Object.entries(LONG_NOTES)) {
  test(`long notes get one page of their own, at a readable size: ${title}`, async ({page}) => {
    const pages = await print(page, await reportOf(changes, LETTER), reportLanguage('en', lengthen));
    expect(await layoutFaults(page)).toEqual([]);
    expect(pages).toHaveLength(3);
    expect(pages[2].text.replace(/ /g, '').split('END')).toHaveLength(3);
    await expect(page.locator('.note').last()).toHaveCSS('font-size', '13px');
  });
}

test('text that looks like code is printed as typed, and nothing is fetched', async ({page}) => {
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));
  const [first] = await print(page, await reportOf(HARD_CASES['text that looks like code']));
  expect(first.text).toContain(AWKWARD_TEXT);
  expect(requests.filter((url) => !url.startsWith('data:'))).toEqual([]);
});

test('right to left, signs stay ahead of their numbers and the right eye stays on the left', async ({page}) => {
  const [{items}] = await print(page, await reportOf({}), {...ENGLISH, direction: 'rtl'});
  const xOf = (text) => items.find(({str}) => str.trim() === text).transform[4];
  const row = ['−2.25', '−0.50', '90°', '+1.50'].map(xOf);
  expect(row).toEqual([...row].sort((a, b) => a - b));
  expect(xOf('Right (OD)')).toBeLessThan(xOf('Left (OS)'));
  expect(xOf('Name')).toBeGreaterThan(xOf('Report date'));
});

test('a note reads as typed, whichever way it and the page run', async ({page}) => {
  for (const [note, leftToRight] of Object.entries(MIXED_NOTES)) {
    const report = await reportOf({measurement: {note}});
    for (const direction of ['ltr', 'rtl']) {
      await page.setContent(buildReportHtml(report, {...ENGLISH, direction}));
      expect(await seenLeftToRight(page.locator('.note').first())).toBe(leftToRight);
    }
  }
});
