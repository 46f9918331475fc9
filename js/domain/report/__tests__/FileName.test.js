import {Buffer} from 'buffer';
import fc from 'fast-check';
import {safeFileName} from '../FileName';

const nameFor = (name) => safeFileName({title: 'Report', name, date: '2027-01-06', extension: 'pdf'});

test.each([
  ['José', 'Report José 2027-01-06.pdf'],
  ['مريم 👓', 'Report مريم 👓 2027-01-06.pdf'],
  ['../../x', 'Report x 2027-01-06.pdf'],
  ['O\'Neil & "Sons"', "Report O'Neil & Sons 2027-01-06.pdf"],
  ['a\u202efdp.exe', 'Report a fdp.exe 2027-01-06.pdf'],
  ['???', 'Report 2027-01-06.pdf'],
])('%s gives %s', (name, expected) => {
  expect(nameFor(name)).toBe(expected);
});

test('any name gives one short path segment that survives a URL', () => {
  const unit = fc.oneof(fc.string({unit: 'binary', maxLength: 2}), fc.constantFrom('👨‍👩‍👧‍👦', '/', '.', '\ud83d', '\n'));
  fc.assert(
    fc.property(fc.string({unit, maxLength: 80, size: 'max'}), (name) => {
      const file = nameFor(name);
      expect(file).toMatch(/^Report[^/\\:*?"<>|%#\n]* 2027-01-06\.pdf$/);
      expect(file).not.toContain('..');
      expect(Buffer.byteLength(file)).toBeLessThanOrEqual(255);
      expect(decodeURIComponent(encodeURIComponent(file))).toBe(file);
    }),
  );
});
