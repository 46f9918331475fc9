import {Buffer} from 'buffer';
import {fakePrinter} from 'react-native-html-to-pdf';
import {fakeLocalize} from 'react-native-localize';
import {fakeShare} from 'react-native-share';
import {screen, waitFor} from '@testing-library/react-native';
import {fileBytes, resetDisk} from '../../../../test/fakeDisk';
import {readJpeg} from '../../../../test/fakeJpeg';
import {find, press} from '../../../../test/renderApp';

export function newPhone() {
  resetDisk();
  fakePrinter.reset();
  fakeShare.reset();
  fakeLocalize.setLocales();
}

/** The text and photos of a report's file, which from the fake printer holds its HTML. */
export function readReport(path) {
  const html = fileBytes(path).toString();
  const photos = [...html.matchAll(/src="data:image\/jpeg;base64,([^"]+)"/g)];
  return {
    text: html
      .replace(/<\/?span[^>]*>/g, '')
      .replace(/<style>[^]*<\/style>|<[^>]+>/g, ' ')
      .replace(/\s+/g, ' '),
    photos: photos.map(([, base64]) => readJpeg(Buffer.from(base64, 'base64'))),
  };
}

/** Shares the report on show, and reads what the sheet was given. `answer` deals with the question about the name. */
export async function shareReport(answer = () => press('report.keepName')) {
  await find('report.preview');
  await waitFor(() => expect(screen.getByTestId('report.share')).toBeEnabled());
  const before = fakeShare.sheets.length;
  await press('report.share');
  if (screen.queryByTestId('details')) {
    await answer();
  }
  await waitFor(() => expect(fakeShare.sheets).toHaveLength(before + 1), {timeout: 20000});
  const sheet = fakeShare.sheets.at(-1);
  return {...sheet, ...readReport(sheet.path)};
}
