import {scheduleOnRN} from 'react-native-worklets';

export const isWorklet = (value) => typeof value === 'function' && value.__workletHash !== undefined;

/** Native objects cross between threads by reference; plain objects and arrays are copied. */
const isPlain = (value) => value !== null && Object.getPrototypeOf(value) === Object.prototype;

/** Globals of the app's thread that a worklet runtime lacks. */
const ABSENT_GLOBALS = ['require', 'window', 'process', 'Buffer', 'navigator'];

function copy(value, copyFunction) {
  if (typeof value === 'function') {
    return copyFunction(value);
  }
  if (typeof value !== 'object') {
    return value;
  }
  if (Array.isArray(value)) {
    return value.map((item) => copy(item, copyFunction));
  }
  if (ArrayBuffer.isView(value)) {
    return value.slice();
  }
  return isPlain(value)
    ? Object.fromEntries(Object.entries(value).map(([key, item]) => [key, copy(item, copyFunction)]))
    : value;
}

/**
 * A second JavaScript thread, as react-native-worklets makes one: a worklet arrives as source text with a copy of its
 * closure, and any other function can only be handed back to `scheduleOnRN`.
 */
export function createWorkletThread() {
  const threadGlobal = {};
  const received = new WeakMap();

  function scheduleHome(remote, ...args) {
    const sent = copy(args, (fn) => {
      throw new Error(`The function ${fn.name} cannot leave the camera thread.`);
    });
    Promise.resolve().then(() => remote.original(...sent));
  }

  function evaluate(worklet) {
    // eslint-disable-next-line no-new-func
    const build = new Function('globalThis', 'global', 'Math', ...ABSENT_GLOBALS, `return ${worklet.__initData.code}`);
    const holder = {__closure: copy(worklet.__closure, receive)};
    holder._recur = build(threadGlobal, threadGlobal, Math).bind(holder);
    return holder._recur;
  }

  function remoteOf(original) {
    const remote = () => {
      throw new Error(`Tried to call ${original.name || 'a function'}, which is not a worklet, on the camera thread.`);
    };
    return Object.assign(remote, {original});
  }

  function receive(fn) {
    if (fn === scheduleOnRN) {
      return scheduleHome;
    }
    if (!received.has(fn)) {
      received.set(fn, isWorklet(fn) ? evaluate(fn) : remoteOf(fn));
    }
    return received.get(fn);
  }

  return {receive};
}
