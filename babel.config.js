const hermesc = require('./tools/native/hermesc');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    // This must come last. Without bytecode, a release build's worklets go through `eval`, which Hermes does not optimise.
    ['react-native-worklets/plugin', {hermesBytecode: true, getHBCBinary: () => hermesc}],
  ],
  // Metro keeps every module that is imported. This takes from Paper only the parts that the app names.
  env: {production: {plugins: ['react-native-paper/babel']}},
};
