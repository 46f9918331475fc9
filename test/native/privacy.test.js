import {XMLParser} from 'fast-xml-parser';
import {read} from './project';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (tag) => ['uses-permission', 'service'].includes(tag),
});
const manifestIn = (sourceSet) => parser.parse(read(`android/app/src/${sourceSet}/AndroidManifest.xml`)).manifest;

test("ML Kit's metrics have no transport on Android", () => {
  expect(manifestIn('main').application.service).toContainEqual({
    name: 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
    node: 'remove',
  });
});

test('an Android release with no address for crash reports has no Internet permission', () => {
  expect(manifestIn('offline')['uses-permission']).toEqual([{name: 'android.permission.INTERNET', node: 'remove'}]);
  expect(read('android/app/build.gradle')).toMatch(
    /if \(!appSettings\.sentryDsn\) \{\s+release\.manifest\.srcFile "src\/offline\/AndroidManifest\.xml"/,
  );
});
