const {readdirSync} = require('node:fs');

const DEVICE_LIBRARIES = [
  '@dariyd/*',
  '@dr.pogodin/*',
  '@mediapipe/*',
  '@mhpdev/*',
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/datetimepicker',
  '@react-native-documents/*',
  '@sayem314/*',
  '@sentry/*',
  'html2pdf.js',
  'idb-keyval',
  'pdfjs-dist',
  'react-native-blob-util',
  'react-native-haptic-feedback',
  'react-native-html-to-pdf',
  'react-native-image-*',
  'react-native-localize',
  'react-native-nitro-*',
  'react-native-pdf',
  'react-native-share',
  'react-native-vision-camera*',
];

const onlyInPlatform = {group: DEVICE_LIBRARIES, message: 'Only js/platform may touch the device.'};

/** Each layer, with the layers it must not import. */
const LAYERS = {
  domain: ['platform', 'state', 'hooks', 'components', 'screens', 'app', 'i18n', 'theme', 'sample'],
  // The drawn face checks the app, so it shares nothing with it.
  sample: ['domain', 'platform', 'state', 'hooks', 'components', 'screens', 'app', 'i18n', 'theme'],
  platform: ['state', 'hooks', 'components', 'screens', 'app'],
  i18n: ['state', 'hooks', 'components', 'screens', 'app'],
  state: ['hooks', 'components', 'screens', 'app'],
  hooks: ['screens', 'app'],
  components: ['screens', 'app'],
  screens: ['app'],
};

const foldersIn = (folder) =>
  readdirSync(`${__dirname}/${folder}`, {withFileTypes: true})
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);

/** The code in `folder` may not import `from`. */
const zone = (folder, from, more) => ({target: `./${folder}/**/*.js`, from, ...more});

const ZONES = [
  ...Object.entries(LAYERS).map(([layer, above]) =>
    zone(
      `js/${layer}`,
      above.map((name) => `./js/${name}`),
    ),
  ),
  ...foldersIn('js/screens').map((screen) =>
    zone(`js/screens/${screen}`, './js/screens', {
      except: [`./${screen}`],
      message: 'Shared parts go in js/components.',
    }),
  ),
  zone('js/components/ui', ['./js/state']),
  zone('js/components/ui', './js/components', {except: ['./ui'], message: 'The look knows no subject.'}),
  zone('js/domain/text', './js/domain', {except: ['./text'], message: 'Text knows no other subject.'}),
  zone('js', ['./tools', './e2e', './web']),
];

module.exports = {
  root: true,
  extends: ['@react-native', 'prettier'],
  plugins: ['import'],
  env: {es2022: true},
  ignorePatterns: [
    'dist/',
    'build/',
    'coverage/',
    'test-results/',
    '.jest-inline-modules/',
    'ios/',
    'android/',
    '!.*.js',
  ],
  settings: {'import/resolver': {node: {extensions: ['.js', '.json']}}, 'import/ignore': ['node_modules']},
  rules: {
    'react/react-in-jsx-scope': 'off',
    curly: 'error',
    'import/named': 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-extraneous-dependencies': 'error',
    'import/no-restricted-paths': ['error', {zones: ZONES}],
  },
  overrides: [
    {
      files: ['js/**'],
      excludedFiles: ['js/platform/**', '**/__tests__/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            paths: [{name: 'react-native', importNames: ['Platform', 'Alert'], message: 'Use js/platform.'}],
            patterns: [onlyInPlatform],
          },
        ],
      },
    },
    {
      files: ['js/domain/**'],
      excludedFiles: ['**/__tests__/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {patterns: [onlyInPlatform, {group: ['react', 'react-*'], message: 'js/domain has no React and no I/O.'}]},
        ],
      },
    },
    {files: ['**/*.web.js', 'e2e/**', 'tools/**', 'web/**'], env: {browser: true}},
    {
      files: ['*.config.js', '__mocks__/**', '**/__tests__/**', 'e2e/**', 'test/**', 'tools/**', 'web/**'],
      env: {node: true},
    },
    {files: ['**/__tests__/**'], rules: {'import/no-restricted-paths': 'off'}},
    {files: ['__mocks__/**', 'test/**'], env: {jest: true}},
    {
      files: ['**/*.test.js'],
      rules: {'jest/expect-expect': ['error', {assertFunctionNames: ['expect*', 'fc.assert']}]},
    },
  ],
};
