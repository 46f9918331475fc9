// Runs the stand-in phone in a bare JavaScript context with what the Hermes command line would give it.
const fs = require('node:fs');
const vm = require('node:vm');

const [script, ...args] = process.argv.slice(2);
const print = (line) => fs.writeSync(1, `${line}\n`);
const context = vm.createContext(vm.constants.DONT_CONTEXTIFY);
const evaluate = (code, filename) => vm.runInContext(code, context, {filename});

// Node cannot run a worklet's bytecode. The bundle also holds its source, in a factory, which this makes reachable.
const FACTORY = /function (\w+Factory)\(\[_worklet_(\d+)_init_data[^\]]*\]\) \{/g;
const withFactories = (code) => code.replace(FACTORY, '$& nodecli.factories[$2] = $1;');

function loadFile(file) {
  const bytes = fs.readFileSync(file);
  const copy = evaluate(`new Uint8Array(${bytes.length})`);
  copy.set(bytes);
  return copy.buffer;
}

Object.assign(context, {
  print,
  atob,
  btoa,
  TextEncoder,
  TextDecoder,
  setTimeout: setImmediate,
  // Told that the engine has promises, React Native leaves them in place.
  HermesInternal: {hasPromise: () => true, enqueueJob: queueMicrotask},
  nodecli: {
    factories: {},
    getScriptArgs: () => args,
    loadFile,
    runFile: (file) => evaluate(withFactories(fs.readFileSync(file, 'utf8')), file),
    onRejection: (report) => process.on('unhandledRejection', (error) => report(error)),
  },
});
evaluate(fs.readFileSync(script, 'utf8'), script);
