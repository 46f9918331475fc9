import {film, isCameraOpen} from './camera';
import {wait} from './clock';
import {database} from './nativeModules';
import {canPress, controls, navigation, openApp, openRoutes, press, settle, topRoute} from './user';
import {input, setActivity} from './vm';

const ONBOARDING_PAGES = 3;
const FRAMES_TO_READY = 20;
/** The countdown and the longest burst. */
const FRAMES_TO_CAPTURE = 80;

/** If a camera is open, shows it a face, and captures if it can. */
async function scan() {
  await film(input.scenes.watching, FRAMES_TO_READY);
  if (isCameraOpen() && canPress('measure.capture')) {
    await press('measure.capture');
    await film(input.scenes.lookingFar, FRAMES_TO_CAPTURE);
    await settle();
  }
}

export async function measureAsNewUser() {
  await openApp();
  for (let page = 0; page < ONBOARDING_PAGES; page++) {
    await press('onboarding.next');
  }
  await press('home.measure');
  await scan();
  await press('result.save');
  await wait(2000);
  if (![...database.values()].some((value) => value.includes('irisPx'))) {
    throw new Error('The measurement was not stored.');
  }
  return 'a new user passed onboarding, scanned and saved';
}

function goTo(routes) {
  navigation().reset({index: routes.length - 1, routes: routes.map(({name, params}) => ({name, params}))});
  return topRoute().name === routes.at(-1).name;
}

async function show(routes) {
  const {name} = routes.at(-1);
  setActivity(`on opening the screen "${name}"`);
  if (!goTo(routes)) {
    // A screen with unsaved changes cannot simply be left.
    await openApp();
    if (!goTo(routes)) {
      throw new Error(`The screen "${name}" did not open.`);
    }
  }
  await settle();
}

/** Presses each control of a screen, from a fresh start of it. `note` is called wherever that may have led on. */
async function tryControls(routes, note) {
  await show(routes);
  const testIDs = new Set(controls().map(({props}) => props.testID));
  await scan();
  note();
  for (const testID of testIDs) {
    if (topRoute().name !== routes.at(-1).name || !canPress(testID)) {
      await show(routes);
    }
    if (canPress(testID)) {
      await press(testID);
      note();
    }
  }
}

/**
 * With stored records and Premium, presses every control of every screen. A screen is opened with the parameters that
 * a control first opened it with, or with none if no control did.
 */
export async function visitEveryRoute() {
  Object.entries(input.stored).forEach(([key, value]) => database.set(key, value));
  await openApp();
  await press('home.vault');
  await press('paywall.buy');

  const home = openRoutes()[0];
  const {routeNames} = navigation().getState();
  const found = new Map([[home.name, [home]]]);
  const note = () => found.has(topRoute().name) || found.set(topRoute().name, openRoutes());
  const unvisited = new Set(routeNames);
  while (unvisited.size > 0) {
    const name = [...found.keys(), ...routeNames].find((each) => unvisited.has(each));
    unvisited.delete(name);
    await tryControls(found.get(name) ?? [home, {name}], note);
  }
  return `opened ${routeNames.length} routes and pressed their controls`;
}
