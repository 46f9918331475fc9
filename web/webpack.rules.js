// Packages that ship JSX, or worklets that need the Babel plugin.
const UNCOMPILED =
  /node_modules[\\/](react-native-(reanimated|worklets|gesture-handler|paper|toast-message)|@react-native-vector-icons)[\\/]/;

module.exports = [
  {test: /\.m?js$/, resolve: {fullySpecified: false}},
  {
    test: /\.js$/,
    include: (file) => !file.includes('node_modules') || UNCOMPILED.test(file),
    loader: 'babel-loader',
    options: {
      configFile: false,
      babelrc: false,
      cacheDirectory: true,
      sourceType: 'unambiguous',
      presets: [['module:@react-native/babel-preset', {disableImportExportTransform: true, enableBabelRuntime: false}]],
      // The browser runs a worklet as it stands, and needs no copy of its source.
      plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
    },
  },
  // The stack probes for InteractionManager, which React Native no longer exports.
  {test: /node_modules[\\/]@react-navigation[\\/]/, parser: {exportsPresence: false}},
  {test: /\.png$/, type: 'asset/resource'},
  {
    test: /\.ttf$/,
    type: 'asset/resource',
    loader: require.resolve('./fontLoader'),
    generator: {filename: '[name].[contenthash:8].woff2'},
  },
  {test: /glyphmaps[\\/]MaterialDesignIcons\.json$/, loader: require.resolve('./iconLoader')},
];
