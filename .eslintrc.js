const DEVICE_LIBRARIES = [
  '@dr.pogodin/*',
  '@mediapipe/*',
  '@notifee/*',
  '@react-native-async-storage/*',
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
  domain: ['platform', 'state', 'components', 'screens', 'i18n', 'theme'],
  platform: ['state', 'components', 'screens'],
  i18n: ['state', 'components', 'screens'],
  state: ['components', 'screens'],
  components: ['screens'],
};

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
    'import/no-restricted-paths': [
      'error',
      {
        zones: Object.entries(LAYERS).map(([layer, above]) => ({
          target: `./js/${layer}/**/!(*.test).js`,
          from: above.map((name) => `./js/${name}`),
        })),
      },
    ],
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
    {files: ['__mocks__/**', 'test/**'], env: {jest: true}},
    {
      files: ['**/*.test.js'],
      rules: {'jest/expect-expect': ['error', {assertFunctionNames: ['expect*', 'fc.assert']}]},
    },
  ],
};
