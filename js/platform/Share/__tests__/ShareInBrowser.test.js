import {shareFile, shareText} from '../index.web';

const FILE = {uri: 'data:application/pdf;base64,JVBERg==', name: 'Report.pdf', type: 'application/pdf'};
const refusal = (name) => () => Promise.reject(Object.assign(new Error(name), {name}));

function browser(share) {
  const seen = {downloads: [], copied: []};
  const clipboard = {writeText: async (text) => seen.copied.push(text)};
  const navigator = {clipboard, ...(share && {share, canShare: () => true})};
  Object.defineProperty(global, 'navigator', {value: navigator, configurable: true});
  global.document = {
    createElement: () => ({
      click() {
        seen.downloads.push([this.download, this.href]);
      },
    }),
  };
  return seen;
}

test('the Web Share sheet gets the named file', async () => {
  const share = jest.fn();
  browser(share);
  expect(await shareFile(FILE)).toBe('shared');
  const [file] = share.mock.calls[0][0].files;
  expect([file.name, file.type, await file.text()]).toEqual(['Report.pdf', 'application/pdf', '%PDF']);
});

test('cancelling the sheet downloads and copies nothing', async () => {
  const seen = browser(refusal('AbortError'));
  expect([await shareFile(FILE), await shareText('62.8')]).toEqual(['cancelled', 'cancelled']);
  expect(seen).toEqual({downloads: [], copied: []});
});

test.each([
  ['has no sheet', undefined],
  ['refuses its sheet', refusal('NotAllowedError')],
])('a browser that %s downloads files and copies text', async (_, share) => {
  const seen = browser(share);
  expect([await shareFile(FILE), await shareText('62.8')]).toEqual(['downloaded', 'copied']);
  expect(seen).toEqual({downloads: [[FILE.name, FILE.uri]], copied: ['62.8']});
});
