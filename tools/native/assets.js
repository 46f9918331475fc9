// Rewrites the native files that come from the mark and from json/locales.
import fs from 'node:fs';
import path from 'node:path';
import {iconFiles} from './icons';
import {languageFiles} from './languages';

const ROOT = path.resolve(__dirname, '../..');

async function main() {
  const files = {...(await iconFiles()), ...languageFiles(ROOT)};
  for (const [file, content] of Object.entries(files)) {
    const target = path.join(ROOT, file);
    fs.mkdirSync(path.dirname(target), {recursive: true});
    fs.writeFileSync(target, content);
    console.log(file);
  }
}

main().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
