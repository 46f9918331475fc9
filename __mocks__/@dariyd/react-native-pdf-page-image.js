// The page renderer with our patch. Every failure has one code, and closing a PDF deletes the pictures made from it.
// A PDF here is text: each "/Page" is an A4 page, white if "/Blank" follows and endless if "/Slow" does, and
// "/Encrypt" is a password.
import {Buffer} from 'buffer';
import {Platform} from 'react-native';
import {appFolders, disk, fileBytes, nativeError, putFile} from '../../test/fakeDisk';
import {drawGrid, makeJpeg} from '../../test/fakeJpeg';

const A4 = {width: 595, height: 842};
const picturesOf = new Map();
let count = 0;

function fail(ios, android) {
  throw nativeError('INTERNAL_ERROR', Platform.OS === 'ios' ? ios : android);
}

/** The text that follows each "/Page". */
function pagesOf(uri) {
  const text = Buffer.from(fileBytes(uri)).toString('latin1');
  if (!text.startsWith('%PDF')) {
    fail('Data is not a valid PDF', 'file not in PDF format or corrupted');
  }
  if (text.includes('/Encrypt')) {
    fail('The PDF needs a password', 'password required or incorrect password');
  }
  return text.split('/Page').slice(1);
}

export const PdfPageImage = {
  open: async (uri) => ({uri, pageCount: pagesOf(uri).length}),

  /** The picture is one grey level all over: the page's number, counted from 1. */
  async generate(uri, page, scale = 1, {maxDimension = Infinity} = {}) {
    if (page >= pagesOf(uri).length) {
      fail(...Array(2).fill(`Page number ${page} is invalid`));
    }
    const content = pagesOf(uri)[page];
    await (content.includes('/Slow') && new Promise(() => {}));
    const used = Math.min(scale, 10, maxDimension / A4.height);
    const size = {width: Math.trunc(A4.width * used), height: Math.trunc(A4.height * used)};
    const path = `${appFolders().temporary}/${++count}.jpg`;
    putFile(path, makeJpeg({...size, grid: drawGrid(() => (content.includes('/Blank') ? 255 : page + 1))}));
    picturesOf.set(uri, [...(picturesOf.get(uri) ?? []), path]);
    return {uri: `file://${path}`, ...size};
  },

  async close(uri) {
    picturesOf.get(uri)?.forEach((path) => disk.files.delete(path));
    picturesOf.delete(uri);
  },
};
