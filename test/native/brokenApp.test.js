import {execFileSync} from 'node:child_process';
import {ROOT} from './project';

const COLD_BUILD_MS = 600000;
let report;

beforeAll(() => {
  const args = ['-r', './tools/register.js', 'test/native/brokenApp/start.js', `${ROOT}/build/brokenApp`];
  report = execFileSync(process.execPath, args, {cwd: ROOT, encoding: 'utf8'});
}, COLD_BUILD_MS);

test.each([
  ['a module that throws as it loads', /ThrowsOnLoad\.js: Error: This module throws/],
  ['a name that a library does not export', /LacksExport\.js: .*worklets.* does not export runOnCamera/],
  ["a method that a library's object lacks", /LacksExport\.js: Linking\.openCamera of .* is not a function/],
  ['a missing name beside a default import', /LacksExport\.js: .*toast-message.* does not export shout/],
  ['a missing method of a default import', /LacksExport\.js: default\.whisper of .* is not a function/],
  ['a worklet that captures a plain function', /PlainFunction\.js: a worklet captures half, which is not a worklet/],
])('starting a release bundle refuses %s', (_, problem) => {
  expect(report).toMatch(/^Refused/);
  expect(report).toMatch(problem);
});
