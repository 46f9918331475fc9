import {act, renderHook} from '@testing-library/react-native';
import {AppState, Linking} from 'react-native';
import {describePhones} from '../../../../test/describePhones';
import {fakeCamera} from '../../../../test/fakeCamera';
import {useCameraAccess} from '..';

const returnToApp = () =>
  act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

describePhones('camera access', () => {
  beforeEach(() => AppState.addEventListener.mockClear());

  it('does not ask when it is granted already', async () => {
    const {result} = await renderHook(useCameraAccess);
    expect(result.current.status).toBe('granted');
    expect(fakeCamera.promptCount()).toBe(0);
  });

  it("waits for the user's answer", async () => {
    let answer;
    fakeCamera.setPermission('not-determined', {allows: new Promise((resolve) => (answer = resolve))});
    const {result} = await renderHook(useCameraAccess);
    expect(result.current.status).toBe('asking');
    await act(async () => answer(true));
    expect(result.current.status).toBe('granted');
  });

  it('takes a first refusal as denied and does not ask again, though Android still reads not-determined', async () => {
    fakeCamera.setPermission('not-determined', {allows: false});
    const {result} = await renderHook(useCameraAccess);
    await returnToApp();
    expect(result.current.status).toBe('denied');
    expect(fakeCamera.promptCount()).toBe(1);
  });

  it.each(['denied', 'restricted'])('offers the settings when %s, and follows a change made there', async (status) => {
    fakeCamera.setPermission(status);
    const {result} = await renderHook(useCameraAccess);
    expect(result.current).toMatchObject({status: 'denied', canOpenSettings: true});
    Linking.openSettings.mockClear();
    result.current.openSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    fakeCamera.setPermission('authorized');
    await returnToApp();
    expect(result.current.status).toBe('granted');
  });
});
