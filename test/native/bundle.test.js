import {transformSync} from '@babel/core';
import {
  bundleProblems,
  codegenProblems,
  linkingProblems,
  nativeLibraries,
  workletProblems,
} from '../../tools/native/checks';
import {ROOT} from './project';

test.each([
  'tools/face/index.js',
  'js/sample/DrawnFace.js',
  'js/platform/Camera/index.web.js',
  'web/webpack.config.js',
  'node_modules/@mediapipe/face_mesh/face_mesh.js',
  'node_modules/react-native-web/dist/index.js',
  'build/android/raw/materialdesignicons.ttf',
])('a phone bundle that holds %s is refused', (file) => {
  const allowed = ['index.js', 'js/platform/Camera/index.js', 'node_modules/@sentry/react-native/dist/js/tools/a.js'];
  expect(bundleProblems([...allowed, file])).toEqual([expect.stringContaining(file)]);
});

test('release worklets are compiled to bytecode, and a bundle with one that is not is refused', () => {
  const source = "export function twice(x) { 'worklet'; return 2 * x; }";
  const compile = (envName) => transformSync(source, {cwd: ROOT, filename: __filename, envName}).code;
  expect(compile('production')).toMatch(/bytecode:\s*new Uint8Array/);
  expect(workletProblems(compile('production'))).toEqual([]);
  expect(workletProblems(compile('development'))).toEqual([expect.stringContaining('twice')]);
});

test('a native library that is not linked on both platforms is refused', () => {
  const config = {
    project: {ios: {}, android: {}},
    dependencies: {both: {platforms: {ios: {}, android: {}}}, half: {platforms: {ios: {}, android: null}}},
  };
  expect(linkingProblems(config, ['both', 'half', 'none'])).toEqual([
    'none is not linked on ios',
    'half is not linked on android',
    'none is not linked on android',
  ]);
});

test('a library for which codegen wrote nothing is refused', () => {
  expect(codegenProblems(ROOT, [])).toContain('nothing for react-native-svg');
  expect(codegenProblems(ROOT, ['ios/rnsvg/rnsvg.h'])).not.toContain('nothing for react-native-svg');
});

test('native libraries are told from plain ones', () => {
  expect(nativeLibraries(ROOT)).toContain('react-native-vision-camera');
  expect(nativeLibraries(ROOT)).not.toContain('moment');
});
