import {Platform} from 'react-native';
import manifest from '../../../package.json';
import {anonymousEvent} from './AnonymousEvent';

// The handlers for uncaught errors, and what tidies a stack. The other defaults record what the user does.
const INTEGRATIONS = ['ReactNativeErrorHandlers', 'GlobalHandlers', 'Dedupe', 'RewriteFrames'];

/** Reports errors to Sentry while switched on. Neither function throws or rejects, and neither waits for the network. */
export function createReporter(dsn, loadSdk) {
  let on = false;
  let started = null;

  async function start() {
    try {
      const sdk = await loadSdk();
      sdk.init({
        dsn,
        release: `${manifest.name}@${manifest.version}`,
        // The native SDKs keep an install id, queue events on disk and send crashes that beforeSend never sees.
        enableNative: false,
        enableNativeNagger: false,
        enableAutoSessionTracking: false,
        sendDefaultPii: false,
        sendClientReports: false,
        maxBreadcrumbs: 0,
        initialScope: {tags: {os: Platform.OS, osVersion: String(Platform.Version)}},
        integrations: (defaults) => defaults.filter(({name}) => INTEGRATIONS.includes(name)),
        // The switch is read here, at the last step, because Sentry.close() would first send what is waiting.
        beforeSend: (event, hint) => (on ? anonymousEvent(event, hint.originalException) : null),
      });
      return sdk;
    } catch {
      started = null;
      return null;
    }
  }

  return {
    async setCrashReporting(wanted) {
      on = Boolean(wanted && dsn);
      if (on) {
        await (started ??= start());
      }
    },
    async reportError(error) {
      if (on) {
        (await started)?.captureException(error);
      }
    },
  };
}
