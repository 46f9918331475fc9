import fs from 'node:fs';
import path from 'node:path';
import {ROOT} from './project';

// iOS is built on a Mac, whose disk ignores case: there `./card` finds Card.js before the folder card/.
test('no two modules have paths that differ only in case', () => {
  const paths = fs.readdirSync(path.join(ROOT, 'js'), {recursive: true}).map((file) => file.replace(/\.js$/, ''));
  const clashes = (one) => paths.some((other) => other !== one && other.toLowerCase() === one.toLowerCase());
  expect(paths.filter(clashes)).toEqual([]);
});
