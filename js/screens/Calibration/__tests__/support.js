import {press, renderApp, storedState} from '../../../../test/renderApp';
import {selectActiveProfile} from '../../../state';

export async function openCalibration() {
  await renderApp();
  await press('home.settings');
  await press('settings.profiles');
  await press('profiles.improve');
}

export const storedCalibration = async () => selectActiveProfile(await storedState()).calibration;
