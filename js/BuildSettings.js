import build from '../json/build.json';

export const SENTRY_DSN = build.sentryDsn;
export const SUPPORT_EMAIL = build.supportEmail;
