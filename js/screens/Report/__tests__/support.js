import {Buffer} from 'buffer';
import {fakePrinter} from 'react-native-html-to-pdf';
import {fakeLocalize} from 'react-native-localize';
import {fakeShare} from 'react-native-share';
import {waitFor} from '@testing-library/react-native';
import {fileBytes, resetDisk} from '../../../../test/fakeDisk';
import {readJpeg} from '../../../../test/fakeJpeg';
import {find, press} from '../../../../test/renderApp';

export function newPhone() {
  resetDisk();
  fakePrinter.reset();
  fakeShare.reset();
  fakeLocalize.setLocales();
}

/** Shares the report on show. The fake printer's file holds its HTML, so `text` and `photos` are the shared file's. */
export async function shareReport() {
  await find('report.preview');
  const before = fakeShare.sheets.length;
  await press('report.share');
  await waitFor(() => expect(fakeShare.sheets).toHaveLength(before + 1));
  const sheet = fakeShare.sheets.at(-1);
  const html = fileBytes(sheet.path).toString();
  const photos = [...html.matchAll(/src="data:image\/jpeg;base64,([^"]+)"/g)];
  return {
    ...sheet,
    text: html.replace(/<style>[^]*<\/style>|<[^>]+>/g, ' ').replace(/\s+/g, ' '),
    photos: photos.map(([, base64]) => readJpeg(Buffer.from(base64, 'base64'))),
  };
}
