import {find, press, renderApp, storedState} from '../../../../test/renderApp';
import {selectActiveProfile, selectMeasurements} from '../../../state';

export async function openCalibration() {
  await renderApp({premium: true});
  await press('home.settings');
  await press('settings.profiles');
  await press('profiles.improve');
}

export const storedCalibration = async () => selectActiveProfile(await storedState()).calibration;

export const storedPds = async () => selectMeasurements(await storedState());

export const shownMm = async (testID) => Number(/[\d.]+/.exec((await find(testID)).props.children)[0]);

/** Saves the open Result, and gives all stored PDs. */
export async function saved() {
  await press('result.save');
  await find('history.search');
  return storedPds();
}
