// Swift and Kotlin cannot be compiled here, so these read the installed sources. They fail if an upgrade drops a patch
// while the fault is still there.
import fs from 'node:fs';
import path from 'node:path';
import {ROOT} from './project';

const CAMERA = 'react-native-vision-camera';

function sourcesOf(library, namePattern) {
  const folder = path.join(ROOT, 'node_modules', library);
  const files = fs.readdirSync(folder, {recursive: true}).filter((file) => namePattern.test(file));
  expect(files).not.toEqual([]);
  return files.map((file) => fs.readFileSync(path.join(folder, file), 'utf8')).join('\n');
}

test.each([CAMERA, `${CAMERA}-face-detector`, 'react-native-nitro-image'])(
  '%s converts no C++ pointer to a Bool, which some Xcode 26 builds reject',
  (library) => {
    expect(sourcesOf(library, /_cxx\.swift$/).match(/Bool\(fromCxx:.*/g)).toBeNull();
  },
);

test("CameraX does not drain frames on the worklet's thread", () => {
  expect(sourcesOf(CAMERA, /HybridFrameOutput\.kt$/).match(/setBackgroundExecutor.*/)).toBeNull();
});

test('depth does not come in the first format, which is the smallest', () => {
  expect(sourcesOf(CAMERA, /ConstraintResolver\.swift$/).match(/supportedDepthDataFormats\.first.*/)).toBeNull();
});
