// All that differs between the Hermes command line and inNode.js.
/* global HermesInternal, hermescli, nodecli */
const isHermes = typeof hermescli !== 'undefined';
const cli = isHermes ? hermescli : nodecli;
const {print, setTimeout} = globalThis;

const [launchName, inputFile, bundleFile] = cli.getScriptArgs().slice(-3);

export {launchName};
export const readBytes = (file) => new Uint8Array(cli.loadFile(file));
export const input = JSON.parse(new TextDecoder().decode(readBytes(inputFile)));
export const isIos = input.platform === 'ios';

export const reportDone = (done) => print(JSON.stringify({done}));

let activity = 'at launch';

/** Says what is being done, for the errors that follow. */
export const setActivity = (text) => (activity = text);

export function reportError(error, where = activity) {
  const trace = error?.stack?.split('\n').slice(0, 6).join('\n');
  print(JSON.stringify({error: `${where}: ${trace || error?.message || error}`}));
}

/** Resolves once every promise that can settle has. */
export const nextTask = () => new Promise((resolve) => setTimeout(resolve, 0));

export const queueMicrotask = HermesInternal.enqueueJob;

export function runBundle() {
  if (isHermes) {
    HermesInternal.enablePromiseRejectionTracker({allRejections: true, onUnhandled: (_, error) => reportError(error)});
    cli.loadHBC(cli.loadFile(bundleFile));
  } else {
    cli.onRejection(reportError);
    cli.runFile(bundleFile);
  }
}

const compiled = new Map();

/** A worklet as a function, from its code and a copy of what it captures. */
export function loadWorklet(hash, initData, closure) {
  if (!isHermes) {
    return cli.factories[hash]([initData, ...(closure ?? [])]);
  }
  if (!compiled.has(hash)) {
    compiled.set(hash, cli.loadHBC(initData.bytecode));
  }
  const holder = {__closure: closure};
  holder._recur = compiled.get(hash).bind(holder);
  return holder._recur;
}

// A phone's Hermes has no plural rules, and none of the newer parts of Intl. One built for Linux may have no Intl.
const {Collator, DateTimeFormat, NumberFormat, getCanonicalLocales} = globalThis.Intl ?? {
  NumberFormat: class {
    format = String;
  },
};
globalThis.Intl = {Collator, DateTimeFormat, NumberFormat, getCanonicalLocales};
