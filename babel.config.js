const hermesc = require('./tools/native/hermesc');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    // This must come last. Without bytecode, a release build's worklets go through `eval`, which Hermes does not optimise.
    ['react-native-worklets/plugin', {hermesBytecode: true, getHBCBinary: () => hermesc}],
  ],
  env: {
    // Metro keeps every module that is imported. This takes from Paper only the parts that the app names.
    production: {plugins: ['react-native-paper/babel']},
    // Metro handles `import()` itself, and Jest does not.
    test: {plugins: ['@babel/plugin-transform-dynamic-import']},
  },
};
