import {SENTRY_DSN} from '../../BuildSettings';
import {createReporter} from './Reporter';

// Metro evaluates a module at its first require, so the SDK costs nothing until reports are switched on.
export const {setCrashReporting, reportError} = createReporter(SENTRY_DSN, async () => require('@sentry/react-native'));
