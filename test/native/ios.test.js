import plist from 'plist';
import sharp from 'sharp';
import {nativeLibraries} from '../../tools/native/checks';
import {exists, filesIn, manifest, read, ROOT} from './project';

const info = plist.parse(read('ios/PupilGauge/Info.plist'));
const project = read('ios/PupilGauge.xcodeproj/project.pbxproj');
const settings = (name) => [...project.matchAll(new RegExp(`\\t${name} = "?(.*?)"?;`, 'g'))].map((match) => match[1]);

test('the app is for iPhones, in portrait and light', () => {
  expect(settings('TARGETED_DEVICE_FAMILY')).toEqual(['1', '1']);
  expect(info.UISupportedInterfaceOrientations).toEqual(['UIInterfaceOrientationPortrait']);
  expect(info).not.toHaveProperty(['UISupportedInterfaceOrientations~ipad']);
  expect(info.UIUserInterfaceStyle).toBe('Light');
});

test('names and version agree with the JavaScript side', () => {
  const {name, displayName} = JSON.parse(read('app.json'));
  expect(info.CFBundleDisplayName).toBe(displayName);
  expect(read('ios/PupilGauge/SceneDelegate.swift')).toContain(`withModuleName: "${name}"`);
  expect(settings('PRODUCT_BUNDLE_IDENTIFIER')).toEqual(['app.pupilgauge', 'app.pupilgauge']);
  expect(settings('MARKETING_VERSION')).toEqual([manifest.version, manifest.version]);
});

test('the pods and the app target the iOS that the face detector needs', () => {
  const folder = 'node_modules/react-native-vision-camera-face-detector';
  const [, needed] = read(filesIn(folder).find((file) => file.endsWith('.podspec'))).match(/:ios => '([\d.]+)'/);
  expect(read('ios/Podfile')).toContain(`platform :ios, '${needed}'`);
  expect(new Set(settings('IPHONEOS_DEPLOYMENT_TARGET'))).toEqual(new Set([needed]));
});

test('the interop layer that notifee needs stays on', () => {
  expect(nativeLibraries(ROOT)).toContain('@notifee/react-native');
  expect(read('ios/Podfile') + read('ios/.xcode.env') + project).not.toContain('RCT_REMOVE_LEGACY');
});

test('the only prompts are for the camera and photos, and nothing runs in the background', () => {
  expect(Object.keys(info).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(info).not.toHaveProperty('UIBackgroundModes');
});

test('records stay out of backups and out of the Files app', () => {
  expect(info.RCTAsyncStorageExcludeFromBackup).toBe(true);
  expect(info).not.toHaveProperty('UIFileSharingEnabled');
});

test('the app delegate has the window that the cropper asks it for', () => {
  expect(read('ios/PupilGauge/AppDelegate.swift')).toContain('var window: UIWindow?');
  expect(read('ios/PupilGauge/SceneDelegate.swift')).toContain('as? AppDelegate)?.window = window');
});

test('every font is registered, and every resource is on disk and copied once', () => {
  const fonts = filesIn('assets/fonts')
    .filter((file) => file.endsWith('.ttf'))
    .map((file) => file.split('/').pop());
  // The icon package's pod copies its own font.
  expect(info.UIAppFonts).toEqual([...fonts, 'MaterialDesignIcons.ttf']);

  const copied = [...project.matchAll(/^\t{4}(\w{24}) \/\* .* in Resources \*\/,$/gm)].map(([, id]) => {
    const [, reference] = project.match(new RegExp(`${id} .*PBXBuildFile; fileRef = (\\w+)`));
    return project.match(new RegExp(`\\t${reference} .*PBXFileReference.* path = "?(.*?)"?;`))[1];
  });
  expect(copied.filter((file) => !exists(`ios/${file}`))).toEqual([]);
  expect(copied.map((file) => file.split('/').pop()).sort()).toEqual(
    [...fonts, 'Images.xcassets', 'InfoPlist.xcstrings', 'LaunchScreen.storyboard', 'PrivacyInfo.xcprivacy'].sort(),
  );
});

test('the app icon is one that the App Store accepts, and the launch screen has its assets', async () => {
  const catalog = 'ios/PupilGauge/Images.xcassets';
  const icon = await sharp(`${ROOT}/${catalog}/AppIcon.appiconset/AppIcon.png`).metadata();
  expect(icon).toMatchObject({width: 1024, height: 1024, hasAlpha: false});
  const launch = read('ios/PupilGauge/LaunchScreen.storyboard');
  expect(exists(`${catalog}/${launch.match(/ image="(\w+)"/)[1]}.imageset`)).toBe(true);
  expect(exists(`${catalog}/${launch.match(/"backgroundColor" name="(\w+)"/)[1]}.colorset`)).toBe(true);
});

test('the privacy manifest declares crash reports and ML Kit, with no tracking and no link to the user', () => {
  const privacy = plist.parse(read('ios/PupilGauge/PrivacyInfo.xcprivacy'));
  const collected = privacy.NSPrivacyCollectedDataTypes;
  expect(privacy.NSPrivacyTracking).toBe(false);
  expect(collected.map((entry) => entry.NSPrivacyCollectedDataType.replace('NSPrivacyCollectedDataType', ''))).toEqual([
    'CrashData',
    'DeviceID',
    'PerformanceData',
    'ProductInteraction',
    'OtherDiagnosticData',
  ]);
  for (const entry of collected) {
    expect(entry).toMatchObject({NSPrivacyCollectedDataTypeLinked: false, NSPrivacyCollectedDataTypeTracking: false});
  }
  expect(privacy.NSPrivacyAccessedAPITypes.map((entry) => entry.NSPrivacyAccessedAPIType).sort()).toEqual(
    ['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'].map((api) => `NSPrivacyAccessedAPICategory${api}`),
  );
});

test('the signing team comes from outside the repository', () => {
  expect(settings('DEVELOPMENT_TEAM')).toEqual(['$(PUPILGAUGE_TEAM_ID)', '$(PUPILGAUGE_TEAM_ID)']);
});
