import {XMLParser, XMLValidator} from 'fast-xml-parser';
import {strFromU8, unzipSync} from 'fflate';
import fs from 'node:fs';
import {nativeLibraries} from '../../tools/native/checks';
import {exists, filesIn, manifest, read, ROOT} from './project';

const MAIN = 'android/app/src/main';
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (tag) => ['uses-permission', 'provider', 'exclude'].includes(tag),
});
const app = parser.parse(read(`${MAIN}/AndroidManifest.xml`)).manifest;
const gradle = read('android/app/build.gradle');
const resources = filesIn(`${MAIN}/res`).flatMap(filesIn);

/** The manifests that Gradle merges into ours from node_modules. notifee's main one is in a prebuilt archive. */
function libraryManifests() {
  const sources = nativeLibraries(ROOT)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(exists)
    .map(read);
  const core = filesIn('node_modules/@notifee/react-native/android/libs/app/notifee/core').find((file) =>
    /\d$/.test(file),
  );
  const archive = fs.readFileSync(`${ROOT}/${filesIn(core).find((file) => file.endsWith('.aar'))}`);
  const inside = unzipSync(archive, {filter: ({name}) => name === 'AndroidManifest.xml'})['AndroidManifest.xml'];
  return [...sources, strFromU8(inside)].map((xml) => parser.parse(xml).manifest);
}

/** The entries of one kind that are left once our removals and replacements apply to the libraries' own. */
function merged(entriesOf) {
  const ours = entriesOf(app) ?? [];
  const overridden = ours.filter(({node}) => node).map(({name}) => name);
  const theirs = libraryManifests().flatMap((library) => entriesOf(library) ?? []);
  return [...ours.filter(({node}) => node !== 'remove'), ...theirs.filter(({name}) => !overridden.includes(name))];
}

test('with every library merged in, the app has only the permissions that it uses', () => {
  const permissions = merged((source) => source['uses-permission']).map(
    ({name, maxSdkVersion}) => name.replace('android.permission.', '') + (maxSdkVersion ? ` to ${maxSdkVersion}` : ''),
  );
  expect([...new Set(permissions)].sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WAKE_LOCK',
    'WRITE_EXTERNAL_STORAGE to 29',
  ]);
});

test('no two providers share an authority, and none is exported', () => {
  const providers = merged((source) => source.application?.provider);
  const authorities = providers.map((provider) => provider.authorities);
  expect(authorities).toContain('${applicationId}.provider');
  expect(authorities).toEqual([...new Set(authorities)]);
  expect(providers.filter(({exported}) => exported !== 'false')).toEqual([]);
});

test('the app is portrait and light, and follows right-to-left languages', () => {
  expect(app.application).toMatchObject({
    supportsRtl: 'true',
    localeConfig: '@xml/locales_config',
    activity: {screenOrientation: 'portrait'},
  });
  expect(read(`${MAIN}/res/values/styles.xml`)).toContain('"AppTheme" parent="Theme.AppCompat.Light.NoActionBar"');
});

test('nothing is backed up or transferred', () => {
  expect(app.application).toMatchObject({allowBackup: 'false', dataExtractionRules: '@xml/data_extraction_rules'});
  const rules = parser.parse(read(`${MAIN}/res/xml/data_extraction_rules.xml`))['data-extraction-rules'];
  const exclude = ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({domain, path: '.'}));
  expect(rules).toEqual({'cloud-backup': {exclude}, 'device-transfer': {exclude}});
});

test('every resource is well formed, and every one that is named exists', () => {
  const files = [`${MAIN}/AndroidManifest.xml`, ...resources];
  expect(files.filter((file) => XMLValidator.validate(read(file)) !== true)).toEqual([]);

  const values = resources
    .filter((file) => file.includes('/values/'))
    .map(read)
    .join('');
  const defined = [
    ...resources.map((file) => file.replace(/.*\/([a-z]+)[\w-]*\/(\w+)\.xml/, '@$1/$2')),
    ...[...values.matchAll(/<(color|string|style) name="(\w+)"/g)].map(([, type, name]) => `@${type}/${name}`),
  ];
  // Names that start with abc_ are AppCompat's.
  const named = files.flatMap((file) => read(file).match(/@[a-z]+\/(?!abc_)\w+/g) ?? []);
  expect(defined).toEqual(expect.arrayContaining([...named, '@drawable/ic_notification']));
});

test('screens are restored through their own factory', () => {
  expect(read(`${MAIN}/java/app/pupilgauge/MainActivity.kt`)).toMatch(/RNScreensFragmentFactory\(\)\s+super\.onCreate/);
});

test('Gradle has the settings that the libraries need', () => {
  const root = read('android/build.gradle');
  expect(root).toContain('minSdkVersion = 26');
  expect(root.match(/kspVersion = "(\d+\.\d+)/)[1]).toBe(root.match(/kotlinVersion = "(\d+\.\d+)/)[1]);
  const properties = read('android/gradle.properties').split('\n');
  expect(properties).toEqual(
    expect.arrayContaining([
      'newArchEnabled=true',
      'hermesEnabled=true',
      'android.builtInKotlin=false',
      'android.newDsl=false',
    ]),
  );
  expect(properties.filter((line) => /jitpack/i.test(line))).toEqual([]);
  expect(gradle).toContain('main.assets.srcDirs += "../../assets"');
  expect(gradle).toContain(`versionName "${manifest.version}"`);
});

test('a release is never signed with the debug key, and its own key is named outside the repository', () => {
  const [, release] = gradle.split('buildTypes')[1].split('release {');
  expect(release.match(/signingConfigs\.\w+/g)).toEqual(['signingConfigs.release']);
  expect(read('android/gradle.properties')).not.toContain('PUPILGAUGE_UPLOAD');
});

test("the PDF library's log of the report is patched out at install", () => {
  const patch = read(`patches/react-native-html-to-pdf+${manifest.dependencies['react-native-html-to-pdf']}.patch`);
  expect(patch).toMatch(/^- +Log\.d\(.*\$options/m);
  expect(manifest.scripts.postinstall).toContain('patch-package');
});

test('the speech library is patched to compile, and to list only voices that are on the device', () => {
  const version = manifest.dependencies['@mhpdev/react-native-speech'];
  const patch = read(`patches/@mhpdev+react-native-speech+${version}.patch`);
  expect(patch).toMatch(/^\+.*reactApplicationContext\.currentActivity/m);
  expect(patch).toMatch(/^\+ +!voice\.isNetworkConnectionRequired/m);
});
