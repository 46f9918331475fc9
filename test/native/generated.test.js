// When one of these fails, run `npm run native:assets`. Xcode and CocoaPods reformat their files, so values are compared.
import plist from 'plist';
import {iconFiles} from '../../tools/native/icons';
import {exists, filesIn, read} from './project';

const languages = filesIn('json/locales')
  .filter((file) => file.endsWith('.json'))
  .map((file) => [file.match(/([\w-]+)\.json$/)[1], JSON.parse(read(file)).permissions]);
const tags = languages.map(([tag]) => tag).sort();
const info = plist.parse(read('ios/PupilGauge/Info.plist'));

test('both systems list every language', () => {
  const [, regions] = read('ios/PupilGauge.xcodeproj/project.pbxproj').match(/knownRegions = \(([^)]*)\)/);
  const locales = read('android/app/src/main/res/xml/locales_config.xml').match(/(?<=android:name=")[\w-]+/g);
  expect([...info.CFBundleLocalizations].sort()).toEqual(tags);
  expect(regions.match(/[\w-]+/g).sort()).toEqual([...tags, 'Base'].sort());
  expect(locales.sort()).toEqual(tags);
});

test.each([
  ['NSCameraUsageDescription', 'camera'],
  ['NSPhotoLibraryUsageDescription', 'photos'],
])('%s has the current text in every language', (prompt, key) => {
  const expected = Object.fromEntries(languages.map(([tag, permissions]) => [tag, permissions[key]]));
  const {localizations} = JSON.parse(read('ios/PupilGauge/InfoPlist.xcstrings')).strings[prompt];
  const actual = Object.entries(localizations).map(([tag, {stringUnit}]) => [tag, stringUnit.value]);
  expect(Object.fromEntries(actual)).toEqual(expected);
  expect(info[prompt]).toBe(expected.en);
});

test('the icons are those of the current mark', async () => {
  const files = Object.entries(await iconFiles());
  const isStale = ([file, content]) => !exists(file) || (/\.(xml|svg)$/.test(file) && read(file) !== content);
  expect(files.filter(isStale).map(([file]) => file)).toEqual([]);
});
