const FRESH = {
  /** 'not-determined', 'authorized', 'denied' or 'restricted'. */
  permission: 'authorized',
  /** What the user taps in the system's prompt, or a promise of it. */
  allows: true,
  prompts: 0,
  hasFrontCamera: true,
  hasTrueDepth: false,
  clockMs: 5000,
  /** How many times ML Kit has looked at a frame. */
  detectorPasses: 0,
};

/** The state of the phone's camera hardware, shared by the native fakes and driven through test/fakeCamera.js. */
export const phone = {};

export function resetPhone() {
  Object.assign(phone, FRESH, {sessions: [], outputs: [], frames: [], images: []});
}

resetPhone();
