// Metro does not check named imports, and the other tests run on fakes, so a wrong name would first fail on a phone.
import {importsOf, withExports} from './modules';
import {appScripts, exists} from './project';

const isForBrowser = (file) => file.endsWith('.web.js');

test.each([
  ['phone', ['index.js', ...appScripts().filter((file) => !isForBrowser(file))]],
  ['browser', appScripts().filter(isForBrowser)],
])('every name that the %s code imports from a library is in its installed source', async (target, files) => {
  const imports = files
    .flatMap((file) => importsOf(file).map((entry) => ({file, ...entry})))
    .filter(({source}) => !source.startsWith('.'));
  const missing = await withExports(target, async (exportsOf) => {
    const exported = await Promise.all(imports.map(({source, file}) => exportsOf(source, file)));
    return imports.filter(({name}, index) => !exported[index].includes(name));
  });
  expect(imports.length).toBeGreaterThan(0);
  expect(missing).toEqual([]);
});

test.each([
  ['react-native', 'StyleSheet', 'InteractionManager'],
  ['react-native-vision-camera', 'useFrameOutput', 'useFrameProcessor'],
  ['react-native-vision-camera-face-detector', 'createFaceDetector', 'Face'],
  ['react-native-html-to-pdf', 'generatePDF', 'default'],
  ['@dr.pogodin/react-native-fs', 'readFile', 'default'],
  ['react', 'useState', 'useStat'],
])('the reader finds that %s exports %s and not %s', async (source, real, wrong) => {
  const names = await withExports('phone', (exportsOf) => exportsOf(source, 'index.js'));
  expect(names).toContain(real);
  expect(names).not.toContain(wrong);
});

const twins = appScripts()
  .filter(isForBrowser)
  .map((file) => [file.replace(/\.web\.js$/, '.js'), file])
  .filter(([phone]) => phone.endsWith('/index.js') || exists(phone));

test.each(twins)('%s exports the same names as its browser twin', async (phone, browser) => {
  const namesIn = (target, file) => withExports(target, (exportsOf) => exportsOf(`./${file}`, 'index.js'));
  const names = await namesIn('phone', phone);
  expect(names.length).toBeGreaterThan(0);
  expect(await namesIn('browser', browser)).toEqual(names);
});
