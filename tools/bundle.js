// As much of a release build as needs neither Xcode nor the Android SDK.
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {bundleProblems, linkingProblems, nativeLibraries, PLATFORMS, workletProblems} from './native/checks';
import hermesc from './native/hermesc';

const ROOT = path.resolve(__dirname, '..');
const BUNDLE_NAMES = {ios: 'main.jsbundle', android: 'index.android.bundle'};

const run = (file, args) =>
  execFileSync(file, args, {cwd: ROOT, encoding: 'utf8', maxBuffer: 2 ** 26, stdio: ['ignore', 'pipe', 'inherit']});
const reactNative = (...args) => run(process.execPath, ['node_modules/react-native/cli.js', ...args]);

function check(subject, problems) {
  if (problems.length > 0) {
    throw new Error(problems.map((problem) => `${subject}: ${problem}`).join('\n'));
  }
}

function checkLinking() {
  const libraries = nativeLibraries(ROOT);
  check('autolinking', linkingProblems(JSON.parse(reactNative('config')), libraries));
  console.log(`autolinking: ${libraries.length} native libraries, each on both platforms`);
}

function bundle(platform) {
  const folder = path.join(ROOT, 'build', platform);
  const bytecode = path.join(folder, BUNDLE_NAMES[platform]);
  const source = `${bytecode}.js`;
  fs.rmSync(folder, {recursive: true, force: true});
  fs.mkdirSync(folder, {recursive: true});

  // Unminified, as Xcode and Gradle hand it to Hermes.
  reactNative(
    'bundle',
    ...['--platform', platform, '--entry-file', 'index.js', '--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', source, '--sourcemap-output', `${source}.map`, '--assets-dest', folder],
  );
  const {sections} = JSON.parse(fs.readFileSync(`${source}.map`, 'utf8'));
  const sources = sections.flatMap(({map}) => map.sources);
  const assets = fs.readdirSync(folder, {recursive: true}).map((file) => path.join(folder, file));
  const fromRoot = (file) => path.relative(ROOT, path.resolve(ROOT, file)).split(path.sep).join('/');
  // A source map lists no assets, so fonts are looked for among the files that Metro copied.
  const fonts = assets.filter((file) => file.endsWith('.ttf'));
  check(platform, bundleProblems([...sources, ...fonts].map(fromRoot)));
  check(platform, workletProblems(fs.readFileSync(source, 'utf8')));

  run(hermesc, ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecode, source]);
  const megabytes = (fs.statSync(bytecode).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sources.length} modules, ${megabytes} MB of bytecode in ${fromRoot(bytecode)}`);
}

try {
  checkLinking();
  PLATFORMS.forEach(bundle);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
