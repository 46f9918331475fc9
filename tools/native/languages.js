import fs from 'node:fs';
import path from 'node:path';
import plist from 'plist';

const INFO_PLIST = 'ios/PupilGauge/Info.plist';
const PROJECT = 'ios/PupilGauge.xcodeproj/project.pbxproj';

/** Each iOS permission prompt, with its key under `permissions` in a language's file. */
const PROMPTS = {NSCameraUsageDescription: 'camera', NSPhotoLibraryUsageDescription: 'photos'};

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value, key)]));

/** {tag: {prompt: text}} for every file in json/locales. */
function readPrompts(root) {
  const folder = path.join(root, 'json/locales');
  const files = fs.readdirSync(folder).filter((file) => file.endsWith('.json'));
  return Object.fromEntries(
    files.sort().map((file) => {
      const {permissions} = JSON.parse(fs.readFileSync(path.join(folder, file), 'utf8'));
      const prompts = mapValues(PROMPTS, (key) => {
        if (!permissions?.[key]) {
          throw new Error(`json/locales/${file} has no permissions.${key}`);
        }
        return permissions[key];
      });
      return [path.basename(file, '.json'), prompts];
    }),
  );
}

/** One string catalog holds every language, so a new one needs no new file in the Xcode project. */
function stringCatalog(languages) {
  const strings = mapValues(PROMPTS, (_, prompt) => ({
    extractionState: 'manual',
    localizations: mapValues(languages, (prompts) => ({stringUnit: {state: 'translated', value: prompts[prompt]}})),
  }));
  return `${JSON.stringify({sourceLanguage: 'en', strings, version: '1.0'}, null, 2)}\n`;
}

/** The native files that follow the app's languages, as {path: content}. */
export function languageFiles(root) {
  const read = (file) => fs.readFileSync(path.join(root, file), 'utf8');
  const languages = readPrompts(root);
  const tags = Object.keys(languages);
  const info = {...plist.parse(read(INFO_PLIST)), ...languages.en, CFBundleLocalizations: tags};
  const regions = [...tags, 'Base'].map((tag) => `\t\t\t\t${tag.includes('-') ? `"${tag}"` : tag},\n`).join('');
  return {
    [INFO_PLIST]: `${plist.build(info, {indent: '\t', offset: -1})}\n`,
    [PROJECT]: read(PROJECT).replace(/knownRegions = \([^)]*\)/, `knownRegions = (\n${regions}\t\t\t)`),
    'ios/PupilGauge/InfoPlist.xcstrings': stringCatalog(languages),
    'android/app/src/main/res/xml/locales_config.xml': `<locale-config xmlns:android="http://schemas.android.com/apk/res/android">
${tags.map((tag) => `    <locale android:name="${tag}" />`).join('\n')}
</locale-config>
`,
  };
}
