/** What the phone's clipboard holds. */
export const fakeClipboard = {text: ''};

export default {
  // On both phones it returns nothing and reports no failure, and the native side takes only a string.
  setString(content) {
    if (typeof content !== 'string') {
      throw new TypeError('Expected argument 0 of method "setString" to be a string');
    }
    fakeClipboard.text = content;
  },
};
