import {fakePrinter} from 'react-native-html-to-pdf';
import {describePhones} from '../../../../test/describePhones';
import {disk, fileBytes, resetDisk} from '../../../../test/fakeDisk';
import {A4} from '../../../domain/report/Paper';
import {createPdf, discardPdf} from '..';

const print = (html, signal) => createPdf({html, paper: A4, signal});

describePhones('Pdf', () => {
  beforeEach(() => {
    resetDisk();
    fakePrinter.reset();
  });
  afterEach(() => jest.useRealTimers());

  test('prints white pages with no margin into a temporary file, which can be discarded', async () => {
    const pdf = await print('<div class="page"></div><div class="page"></div>');
    expect(pdf.pageCount).toBe(2);
    expect(fakePrinter.jobs).toMatchObject([{paper: A4, margin: 0, colour: '#FFFFFF'}]);
    expect(pdf.uri).toMatch(/^file:\/\/.*\/(tmp|cache)\/report-[^/]+\.pdf$/);
    await discardPdf(pdf);
    expect(disk.files.size).toBe(0);
  });

  test('runs jobs in turn, and skips one that is no longer wanted', async () => {
    const unwanted = new AbortController();
    const jobs = [print('first'), print('second', unwanted.signal), print('third')];
    unwanted.abort();
    const results = await Promise.all(jobs);
    expect(results.map((pdf) => pdf && String(fileBytes(pdf.uri)))).toEqual(['first', null, 'third']);
  });

  test('gives up on a job that hangs, and then takes the next', async () => {
    jest.useFakeTimers();
    fakePrinter.loading = new Promise(() => {});
    const outcome = print('stuck').catch((error) => error.message);
    await jest.advanceTimersByTimeAsync(35000);
    expect(await outcome).toMatch(/too long|TIMEOUT/);
    fakePrinter.loading = null;
    expect(String(fileBytes((await print('next')).uri))).toBe('next');
  });
});
