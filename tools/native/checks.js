import fs from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['ios', 'android'];

const NOT_FOR_PHONES = [
  ['the drawn face or other tooling', /^(js\/sample|tools|e2e|test|__mocks__)\//],
  ['the development overlay', /DebugOverlay\.js$/],
  ['browser-only code', /^(web\/|index\.web\.js$|js\/.*\.web\.js$)/],
  [
    'a browser-only library',
    /(^|\/)node_modules\/(react-native-web|react-dom|@mediapipe|html2pdf\.js|pdfjs-dist|idb-keyval)\//,
  ],
  ['a second copy of a font (see tools/native/resolveRequest.js)', /\.ttf$/],
];

/** What is wrong with a bundle made of these modules, given as paths from the project's root. */
export function bundleProblems(modules) {
  return NOT_FOR_PHONES.flatMap(([what, pattern]) =>
    modules.filter((file) => pattern.test(file)).map((file) => `holds ${what}: ${file}`),
  );
}

/** When the worklets plugin cannot compile a worklet it only warns, and ships the source for a slow `eval`. */
export function workletProblems(bundle) {
  const uncompiled = [...bundle.matchAll(/_init_data\s*=\s*\{\s*code:\s*"\(function (\w+)/g)];
  return uncompiled.map(([, name]) => `holds a worklet that is not bytecode: ${name}`);
}

/** The dependencies that have a pod or a Gradle project of their own. */
export function nativeLibraries(root) {
  const {dependencies} = JSON.parse(fs.readFileSync(path.join(root, 'package.json'), 'utf8'));
  const isNative = (name) =>
    fs.readdirSync(path.join(root, 'node_modules', name)).some((file) => /^android$|\.podspec$/.test(file));
  return Object.keys(dependencies).filter((name) => name !== 'react-native' && isNative(name));
}

/** Compares the output of `react-native config` with the native libraries that are installed. */
export function linkingProblems(config, libraries) {
  return PLATFORMS.flatMap((platform) => [
    ...(config.project[platform] ? [] : [`no ${platform} project was found`]),
    ...libraries
      .filter((name) => !config.dependencies[name]?.platforms[platform])
      .map((name) => `${name} is not linked on ${platform}`),
  ]);
}

/** Codegen skips a library that it cannot read. `files` are those that it wrote for a platform. */
export function codegenProblems(root, files) {
  return nativeLibraries(root).flatMap((library) => {
    const {codegenConfig} = JSON.parse(
      fs.readFileSync(path.join(root, 'node_modules', library, 'package.json'), 'utf8'),
    );
    const isExpected = codegenConfig?.name && !codegenConfig.includesGeneratedCode;
    return isExpected && !files.some((file) => file.includes(codegenConfig.name)) ? [`nothing for ${library}`] : [];
  });
}
