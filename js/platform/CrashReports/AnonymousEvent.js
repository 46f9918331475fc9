const SCRIPT = /(?:^|\/)([\w.-]+\.(?:js|jsbundle|bundle))(?:[?/]|$)/;
const FUNCTION_NAME = /^[\w$.<>]+$/;
const ERROR_TYPE = /^[A-Za-z]*(Error|Exception)$/;
const ERROR_CODE = /^[A-Za-z_]{1,40}$/;

const matching = (pattern, text) => (typeof text === 'string' && pattern.test(text) ? text : undefined);

/** A stack begins with the message, and the SDK reads any line of it that looks like a frame as one. */
function codeFrames(frames, message) {
  return frames.flatMap(({filename, function: name, lineno, colno, in_app}) => {
    const script = SCRIPT.exec(filename)?.[1];
    if (!script || !lineno || message.includes(`${script}:${lineno}`)) {
      return [];
    }
    return [{filename: `app:///${script}`, function: matching(FUNCTION_NAME, name), lineno, colno, in_app}];
  });
}

/**
 * Builds a new Sentry event from the few fields that cannot hold a user's data, or null when there is no error in it.
 * The message is never sent: it can quote a name, a note or a PD, and no filter can tell those from other words.
 */
export function anonymousEvent(event, error) {
  const exception = event.exception?.values?.at(-1);
  if (!exception) {
    return null;
  }
  const {event_id, timestamp, level, release, environment, tags} = event;
  return {
    event_id,
    timestamp,
    level,
    release,
    environment,
    platform: 'javascript',
    tags: {os: tags?.os, osVersion: tags?.osVersion},
    exception: {
      values: [
        {
          type: matching(ERROR_TYPE, exception.type) ?? 'Error',
          value: error instanceof Error ? matching(ERROR_CODE, error.code) : undefined,
          mechanism: {type: exception.mechanism?.type ?? 'generic', handled: exception.mechanism?.handled},
          stacktrace: {frames: codeFrames(exception.stacktrace?.frames ?? [], String(exception.value))},
        },
      ],
    },
  };
}
