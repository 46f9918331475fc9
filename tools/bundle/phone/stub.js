export const never = () => new Promise(() => {});
export const resolves = (value) => async () => value;

const LISTENS = /^add.*Listener$/;

/**
 * A native object. It has the `known` members, and any other is a method that does nothing and never answers. Like every
 * native object it claims to have any property, which is how the worklets library knows to pass it by reference.
 */
export function stub(known = {}) {
  return new Proxy(known, {
    has: () => true,
    get(_, name) {
      if (name in known || typeof name === 'symbol' || /^(_|then$|toJSON$|\$\$)/.test(name)) {
        return known[name];
      }
      return LISTENS.test(name) ? () => ({remove() {}}) : never;
    },
  });
}
