import {strFromU8, zipSync} from 'fflate';
import {listEntries, readEntry} from '../ZipReader';

const asFile = (bytes) => ({size: bytes.length, read: async (at, length) => bytes.subarray(at, at + length)});

// Made by Info-ZIP with `zip -X -fz -z`: deflated, in Zip64, with a comment.
const FROM_INFO_ZIP = [
  'UEsDBC0AAAAIABg3Jl6+LlNm//////////8FABQAYS50eHQBABAALAEAAAAAAAAMAAAAAAAAACsoLcjMUSgYJYkgAVBLAQIeAy0A',
  'AAAIABg3Jl6+LlNmDAAAAP////8FAAwAAAAAAAEAAACkgQAAAABhLnR4dAEACAAsAQAAAAAAAFBLBgYsAAAAAAAAAB4DLQAAAAAA',
  'AAAAAAEAAAAAAAAAAQAAAAAAAAA/AAAAAAAAAEMAAAAAAAAAUEsGBwAAAACCAAAAAAAAAAEAAABQSwUGAAAAAAEAAQA/AAAA////',
  '/wkAYSBjb21tZW50',
].join('');

test('reads a Zip64 file from a desktop tool', async () => {
  const file = asFile(Buffer.from(FROM_INFO_ZIP, 'base64'));
  const [entry] = await listEntries(file);
  expect(entry.name).toBe('a.txt');
  expect(strFromU8(await readEntry(file, entry, 1000))).toBe('pupil '.repeat(50));
});

test('an entry that unpacks to more than it declares is refused', async () => {
  const file = asFile(zipSync({zeros: new Uint8Array(1e6)}));
  const [entry] = await listEntries(file);
  await expect(readEntry(file, {...entry, size: 2000}, 2000)).rejects.toMatchObject({code: 'damaged'});
});
