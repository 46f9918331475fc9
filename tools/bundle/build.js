import {execFile} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {promisify} from 'node:util';
import {
  bundleProblems,
  codegenProblems,
  linkingProblems,
  nativeLibraries,
  PLATFORMS,
  workletProblems,
} from '../native/checks';
import hermesc from '../native/hermesc';
import {readModules} from './readModules';

export const ROOT = path.resolve(__dirname, '../..');
const BUNDLE_NAMES = {ios: 'main.jsbundle', android: 'index.android.bundle'};

export const run = async (file, args) =>
  (await promisify(execFile)(file, args, {cwd: ROOT, maxBuffer: 2 ** 26})).stdout;
const reactNative = (...args) => run(process.execPath, ['node_modules/react-native/cli.js', ...args]);
const fromRoot = (file) => path.relative(ROOT, path.resolve(ROOT, file)).split(path.sep).join('/');
const filesIn = (folder) => fs.readdirSync(folder, {recursive: true}).map((file) => path.join(folder, file));

function emptyFolder(folder) {
  fs.rmSync(folder, {recursive: true, force: true});
  fs.mkdirSync(folder, {recursive: true});
}

export function check(subject, problems) {
  if (problems.length > 0) {
    throw new Error(problems.map((problem) => `${subject}: ${problem}`).join('\n'));
  }
}

export async function checkLinking() {
  const libraries = nativeLibraries(ROOT);
  check('autolinking', linkingProblems(JSON.parse(await reactNative('config')), libraries));
  return `${libraries.length} native libraries, each on both platforms`;
}

export async function checkCodegen() {
  const folder = path.join(ROOT, 'build/codegen');
  emptyFolder(folder);
  for (const platform of PLATFORMS) {
    const output = path.join(folder, platform);
    await reactNative('codegen', '--platform', platform, '--outputPath', output);
    check(`codegen for ${platform}`, codegenProblems(ROOT, filesIn(output)));
  }
  return `${filesIn(folder).length} files in ${fromRoot(folder)}`;
}

/** Bundles an entry file for release, into `folder`. Resolves to {platform, folder, source, bytecode, modules}. */
export async function buildBundle(platform, entry, folder) {
  const bytecode = path.join(folder, BUNDLE_NAMES[platform]);
  const source = `${bytecode}.js`;
  emptyFolder(folder);
  // Unminified, as Xcode and Gradle hand it to Hermes.
  await reactNative(
    'bundle',
    ...['--platform', platform, '--entry-file', entry, '--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', source, '--sourcemap-output', `${source}.map`, '--assets-dest', folder],
  );
  const modules = readModules(source).map((module) => ({...module, file: fromRoot(module.file)}));
  return {platform, folder, source, bytecode, modules};
}

/** Checks what a bundle holds, and compiles it to its `bytecode`. */
export async function compileBundle({platform, folder, source, bytecode, modules}) {
  // A source map lists no assets, so fonts are looked for among the files that Metro copied.
  const fonts = filesIn(folder).filter((file) => file.endsWith('.ttf'));
  check(platform, bundleProblems([...modules.map(({file}) => file), ...fonts.map(fromRoot)]));
  check(platform, workletProblems(fs.readFileSync(source, 'utf8')));
  await run(hermesc, ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecode, source]);
  const megabytes = (fs.statSync(bytecode).size / 1e6).toFixed(1);
  return `${modules.length} modules, ${megabytes} MB of bytecode in ${fromRoot(bytecode)}`;
}
