import build from '../json/build.json';

export const SENTRY_DSN = build.sentryDsn;
export const SUPPORT_EMAIL = build.supportEmail;
export const PRIVACY_POLICY_URL = build.privacyPolicyUrl;
export const TERMS_URL = build.termsUrl;
