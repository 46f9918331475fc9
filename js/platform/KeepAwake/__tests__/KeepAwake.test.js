import {fakeScreen} from '@sayem314/react-native-keep-awake';
import {keepAwake} from '..';

test('the screen stays on until the last holder lets go', () => {
  const [releaseFirst, releaseSecond] = [keepAwake(), keepAwake()];
  releaseFirst();
  expect(fakeScreen.isKeptAwake()).toBe(true);
  releaseSecond();
  expect(fakeScreen.isKeptAwake()).toBe(false);
});
