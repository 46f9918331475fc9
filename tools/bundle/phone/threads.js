// The native half of react-native-worklets. The library's own JavaScript serialises each value; here it is unpacked on
// a "thread", which is this one with another set of globals. The UI thread's worklets are checked but not run.
import {stub} from './stub';
import {input, loadWorklet, queueMicrotask, reportError} from './vm';

const BUILT_IN = new Set(
  Object.getOwnPropertyNames(globalThis).filter((name) => !/^(set[A-Z]|clear[A-Z]|console$)/.test(name)),
);
const APP_WORKLETS = new Map(
  input.appModules.flatMap(({id, worklets}) => worklets.map(({hash, captured}) => [Number(hash), {id, captured}])),
);
const HOME = null;

/** Puts these descriptors in the place of all globals that are not built in, and returns the ones that were there. */
function swapGlobals(next) {
  const previous = {};
  for (const name of Object.getOwnPropertyNames(globalThis).filter((each) => !BUILT_IN.has(each))) {
    previous[name] = Object.getOwnPropertyDescriptor(globalThis, name);
    if (!Reflect.deleteProperty(globalThis, name)) {
      Reflect.set(globalThis, name, undefined);
    }
  }
  Object.entries(next).forEach(([name, descriptor]) => Reflect.defineProperty(globalThis, name, descriptor));
  return previous;
}

let currentThread = HOME;

/** Runs work on a thread. An error there fails the launch, as it would end the app. */
function runOn(thread, work) {
  const home = swapGlobals(thread.globals);
  currentThread = thread;
  try {
    work();
  } catch (error) {
    reportError(error, `on the thread ${thread.name}`);
  } finally {
    currentThread = HOME;
    thread.globals = swapGlobals(home);
  }
}

/** A callback that a worklet hands to native code is later called on the same thread. */
export function onThisThread(callback) {
  const thread = currentThread;
  return callback && ((...args) => runOn(thread, () => callback(...args)));
}

const packed = (unpack, facts) => ({__serializableRef: true, unpack, ...facts});
const asItIs = (value) => packed(() => value, {isMissing: value === undefined});
const unpack = (value) => (value?.__serializableRef ? value.unpack() : value);
const packArray = (items) => packed(() => items.map(unpack), {items});
const packObject = (fields) =>
  packed(() => Object.fromEntries(Object.entries(fields).map(([key, field]) => [key, unpack(field)])));

function packPlainFunction(original) {
  const guard = () => {
    throw new Error(`${original.name || 'A function'} is not a worklet, so another thread cannot call it.`);
  };
  Object.assign(guard, {__remoteFunction: true, original});
  return packed(() => guard, {isPlainFunction: true});
}

function packWorklet(hash, closure, initData) {
  const {id, captured = []} = APP_WORKLETS.get(hash) ?? {};
  captured.forEach(({name, isHandedBack, mustExist}, index) => {
    const {isPlainFunction, isMissing} = closure.items[index];
    if (isPlainFunction && !isHandedBack) {
      reportError(`a worklet captures ${name}, which is not a worklet`, input.files[id]);
    } else if (isMissing && mustExist) {
      reportError(`a worklet captures ${name} before it is defined`, input.files[id]);
    }
  });
  const copies = new Map();
  return packed(() => {
    if (!copies.has(currentThread)) {
      copies.set(currentThread, loadWorklet(hash, unpack(initData), unpack(closure)));
    }
    return copies.get(currentThread);
  });
}

function createThread(name, initializer) {
  const globals = {
    global: globalThis,
    __RUNTIME_KIND: 3,
    __customSerializationRegistry: [],
    __workletsModuleProxy: workletsProxy,
    _createSerializableArray: packArray,
  };
  for (const kind of ['String', 'Number', 'Boolean', 'Undefined', 'HostObject']) {
    globals[`_createSerializable${kind}`] = asItIs;
  }
  globals._createSerializableNull = () => asItIs(null);
  const thread = stub({name, globals: Object.getOwnPropertyDescriptors(globals), runtimeId: 3});
  runOn(thread, () => unpack(initializer)());
  return thread;
}

const KNOWN = {
  createSerializableNull: () => asItIs(null),
  createSerializableArray: packArray,
  createSerializableObject: packObject,
  createSerializableLEGACY: packObject,
  createSerializableArrayBuffer: (buffer) => asItIs(buffer.slice(0)),
  createSerializableArrayBufferView: (type, buffer, ...range) =>
    asItIs(new globalThis[type](buffer.slice(0), ...range)),
  createSerializableRegExp: (source, flags) => asItIs(new RegExp(source, flags)),
  createSerializableSet: (items) => packed(() => new Set(items.map(unpack))),
  createSerializableMap: (keys, items) => packed(() => new Map(keys.map((key, at) => [key, items[at]].map(unpack)))),
  createSerializableNonWorkletFunction: packPlainFunction,
  createSerializableWorklet: packWorklet,
  makeWeakSerializableRef: (value) => ({value}),
  derefWeakSerializableRef: ({value}) => value,
  createWorkletRuntime: createThread,
  scheduleOnRuntime: (thread, worklet, args) =>
    queueMicrotask(() => runOn(thread, () => unpack(worklet)(...(unpack(args) ?? [])))),
  scheduleOnRN: ({original}, args) => Promise.resolve().then(() => original(...(unpack(args) ?? []))),
  createShareable: () => asItIs(stub()),
  createSynchronizable: () => stub(),
  getStaticFeatureFlag: () => false,
};

export const workletsProxy = new Proxy(KNOWN, {
  get: (known, name) => known[name] ?? (/^create.*Serializable/.test(name) ? asItIs : () => {}),
});
