import {SENTRY_DSN} from '../../BuildSettings';
import {createReporter} from './Reporter';

// The SDK is a chunk of its own, fetched when reports are first switched on.
export const {setCrashReporting, reportError} = createReporter(SENTRY_DSN, async () => {
  const {init, captureException} = await import(/* webpackChunkName: "sentry" */ '@sentry/react-native');
  return {init, captureException};
});
