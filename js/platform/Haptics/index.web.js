const PATTERNS_MS = {ready: [30], tick: [60], done: [60, 80, 160], failed: [60, 60, 60, 60, 60]};

/** Plays 'ready', 'tick', 'done' or 'failed', in the browsers that can vibrate. */
export const playHaptic = (name) => navigator.vibrate?.(PATTERNS_MS[name]);
