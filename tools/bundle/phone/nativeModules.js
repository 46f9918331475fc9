// The globals and native modules that a release needs in order to start. A module that is not named here does nothing.
import {hybridObjects} from './camera';
import {now, timerGlobals} from './clock';
import {fabric, WINDOW} from './renderer';
import {resolves, stub} from './stub';
import {workletsProxy} from './threads';
import {isIos, queueMicrotask, reportError} from './vm';

export const database = new Map();

const SCREEN = {...WINDOW, scale: 3, fontScale: 1};
const INSETS = {top: 47, bottom: 34, left: 0, right: 0};
const LOG_LEVEL_ERROR = 3;
/** The modules of development builds and of features that a release has switched off. */
const ABSENT = /FeatureFlags|Intersection|Mutation|^Expo|ViewTransition|DevTools/;

const constants = (values) => ({...values, getConstants: () => values});

function installs(name, proxy) {
  return () => {
    globalThis[name] = proxy;
    return true;
  };
}

const MODULES = {
  PlatformConstants: constants({
    ...(isIos ? {osVersion: '18.0', systemName: 'iOS', interfaceIdiom: 'phone'} : {Version: 35, uiMode: 'normal'}),
    reactNativeVersion: {major: 0, minor: 89, patch: 1},
  }),
  DeviceInfo: constants({Dimensions: {window: SCREEN, screen: SCREEN}}),
  SourceCode: constants({scriptURL: 'file:///app/bundle'}),
  AppState: constants({initialAppState: 'active'}),
  I18nManager: constants({isRTL: false}),
  StatusBarManager: constants({HEIGHT: INSETS.top}),
  Appearance: {getColorScheme: () => 'light'},
  NativeMicrotasksCxx: {queueMicrotask},
  NativePerformanceCxx: {now, timeOrigin: () => 0},
  NativeDOMCxx: {
    linkRootNode: () => ({children: []}),
    isConnected: () => true,
    getParentNode: () => null,
    getChildNodes: () => [],
    getBoundingClientRect: () => [0, 0, WINDOW.width, WINDOW.height],
  },
  NativeAnimatedModule: {
    startAnimatingNode: (id, tag, config, onEnd) => timerGlobals.setTimeout(() => onEnd({finished: true})),
  },
  RNCSafeAreaContext: constants({initialWindowMetrics: {frame: {x: 0, y: 0, ...WINDOW}, insets: INSETS}}),
  RNLocalize: {
    getLocales: () => [{languageTag: 'en-US', languageCode: 'en', countryCode: 'US', isRTL: false}],
    getCountry: () => 'US',
    uses24HourClock: () => false,
    getNumberFormatSettings: () => ({decimalSeparator: '.', groupingSeparator: ','}),
  },
  ReactNativeFs: {
    ...constants({
      DocumentDirectoryPath: '/documents',
      CachesDirectoryPath: '/caches',
      LibraryDirectoryPath: '/library',
      TemporaryDirectoryPath: '/temporary',
    }),
    exists: resolves(false),
    mkdir: resolves(),
    unlink: resolves(),
    writeFile: resolves(),
    read: resolves(''),
    readDir: resolves([]),
    getFSInfo: resolves({freeSpace: 1e10}),
  },
  RNAsyncStorage: {
    getKeys: async () => [...database.keys()],
    getValues: async (_, keys) => keys.map((key) => ({key, value: database.get(key) ?? null})),
    setValues: async (_, entries) => entries.forEach(({key, value}) => database.set(key, value)),
    removeValues: async (_, keys) => keys.forEach((key) => database.delete(key)),
  },
  NotifeeApiModule: {
    getTriggerNotificationIds: resolves([]),
    getInitialNotification: resolves(null),
    getNotificationSettings: resolves({authorizationStatus: 0}),
  },
  NitroModules: {
    install() {
      globalThis.NitroModulesProxy = stub({
        createHybridObject: (name) => stub(hybridObjects[name]),
        box: (value) => stub({unbox: () => value}),
        isHybridObject: () => false,
      });
    },
  },
  WorkletsModule: {installTurboModule: installs('__workletsModuleProxy', workletsProxy)},
  ReanimatedModule: {installTurboModule: installs('__reanimatedModuleProxy', new Proxy({}, {get: () => () => false}))},
  RNGestureHandlerModule: {installUIRuntimeBindings: () => true},
};

const loaded = {};

function nativeModule(name) {
  if (typeof name !== 'string' || ABSENT.test(name) || (isIos && name.includes('Android'))) {
    return null;
  }
  loaded[name] ??= stub({getConstants: () => ({}), ...MODULES[name]});
  return loaded[name];
}

/** React Native complains that the module for its feature flags is absent, and then uses their defaults. */
function reportUnlessOfFlags(error) {
  if (!/feature flag/.test(error?.message ?? error)) {
    reportError(error);
  }
  return true;
}

export function installGlobals() {
  Object.assign(globalThis, timerGlobals, {
    global: globalThis,
    RN$Bridgeless: true,
    RN$handleException: reportUnlessOfFlags,
    RN$registerCallableModule() {},
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({bubblingEventTypes: {}, directEventTypes: {}}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => ({NativeProps: {}, Commands: {}}),
    __nativeComponentRegistry__hasComponent: () => true,
    __RUNTIME_KIND: 1,
    nativeLoggingHook: (message, level) => level === LOG_LEVEL_ERROR && reportUnlessOfFlags(message),
    nativePerformanceNow: now,
    nativeFabricUIManager: fabric,
    nativeModuleProxy: new Proxy({}, {get: (_, name) => nativeModule(name)}),
  });
}
