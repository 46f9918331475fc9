import {Platform} from 'react-native';

/** Runs a suite once as iOS and once as Android. The fakes in __mocks__ read Platform.OS on every call. */
export function describePhones(title, suite) {
  describe.each(['ios', 'android'])(`${title} on %s`, (os) => {
    let replaced;
    beforeEach(() => {
      replaced = jest.replaceProperty(Platform, 'OS', os);
    });
    afterEach(() => replaced.restore());
    suite(os);
  });
}
