const path = require('node:path');
const faceMesh = require('@mediapipe/face_mesh/package.json');
const CopyPlugin = require('copy-webpack-plugin');
const HtmlPlugin = require('html-webpack-plugin');
const MinimizerPlugin = require('minimizer-webpack-plugin');
const sharp = require('sharp');
const webpack = require('webpack');
const {GenerateSW} = require('workbox-webpack-plugin');
const {NEVER_CHANGES} = require('./caching');
const rules = require('./webpack.rules');

const root = path.join(__dirname, '..');
const dist = path.resolve(root, process.env.DIST ?? 'dist');

const iconOf = (side) => ({
  from: 'assets/icon.svg',
  to: `icon-${side}.png`,
  transform: (svg) => sharp(svg).resize(side).png().toBuffer(),
});

const isPage = ({url}) => url === 'index.html';

// Every file is kept for use offline, the face detector's too.
const OFFLINE = {
  // Such a file is taken from the browser's cache if the page has already fetched it.
  dontCacheBustURLsMatching: NEVER_CHANGES,
  // Files are stored in order, so a cache that holds the page is whole (see offline.js).
  manifestTransforms: [(files) => ({manifest: files.toSorted((one, other) => isPage(one) - isPage(other))})],
  maximumFileSizeToCacheInBytes: 20e6,
  exclude: [],
  ignoreURLParametersMatching: [/./],
  clientsClaim: true,
  cleanupOutdatedCaches: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
};

module.exports = (_env, {mode}) => ({
  context: root,
  entry: './index.web.js',
  output: {
    path: dist,
    filename: '[name].[contenthash:8].js',
    assetModuleFilename: '[name].[contenthash:8][ext]',
    clean: true,
  },
  devtool: false,
  cache: {
    type: 'filesystem',
    name: `${mode}${dist.replace(/\W/g, '-')}`,
    buildDependencies: {config: [__filename]},
  },
  resolve: {
    extensions: ['.web.js', '.js', '.json'],
    alias: {
      'react-native$': 'react-native-web',
      '@react-native/assets-registry/registry': 'react-native-web/dist/modules/AssetRegistry',
      // Paper probes for other icon packages before ours.
      '@expo/vector-icons/MaterialCommunityIcons': false,
      'react-native-vector-icons/MaterialCommunityIcons': false,
    },
  },
  module: {rules},
  // webpack's default minifier can give two variables one name when it inlines a function.
  optimization: {minimizer: [new MinimizerPlugin({minify: MinimizerPlugin.esbuildMinify})]},
  plugins: [
    new HtmlPlugin({template: 'web/index.html'}),
    new webpack.DefinePlugin({
      __DEV__: mode === 'development',
      global: 'globalThis',
      'process.env.JEST_WORKER_ID': 'undefined',
    }),
    // moment would pull in every locale; js/i18n names the ones it needs.
    new webpack.IgnorePlugin({resourceRegExp: /^\.\/locale$/, contextRegExp: /moment$/}),
    new CopyPlugin({
      patterns: [
        {from: 'assets/icon.svg'},
        {from: 'web/manifest.webmanifest'},
        ...[192, 512].map(iconOf),
        // PDF.js's character maps, for a PDF that embeds no font.
        {from: '*.bcmap', context: 'node_modules/pdfjs-dist/cmaps', to: 'cmaps'},
        {
          from: '*.{js,wasm,data,binarypb}',
          context: 'node_modules/@mediapipe/face_mesh',
          to: `mediapipe-${faceMesh.version}/face_mesh`,
          info: {minimized: true},
        },
      ],
    }),
    mode === 'production' && new GenerateSW(OFFLINE),
  ],
  // Sentry probes for Expo's packages, PDF.js can import its worker by address, and html2canvas repeats a case.
  ignoreWarnings: [
    {module: /@sentry/, message: /resolve 'expo-/},
    {module: /pdfjs-dist/, message: /Critical dependency/},
    {message: /duplicate-case/},
  ],
  performance: false,
  stats: 'errors-warnings',
  devServer: {host: 'localhost', port: process.env.PORT ?? 8080},
});
