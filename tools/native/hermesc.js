// The Hermes compiler that React Native's own release builds use. CommonJS, since Babel's configuration reads it.
const path = require('node:path');

const PROGRAM = {darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe'}[process.platform] ?? 'linux64-bin/hermesc';

module.exports = path.join(path.dirname(require.resolve('hermes-compiler/package.json')), 'hermesc', PROGRAM);
