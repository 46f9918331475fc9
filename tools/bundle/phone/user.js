import {name as appName} from '../../../app.json';
import {wait} from './clock';
import {nextRootTag, propsAround, views} from './renderer';
import {setActivity} from './vm';

const SETTLE_MS = 600;

export const settle = () => wait(SETTLE_MS);

let rootTag = null;

/** Opens the app, or closes it and opens it again. */
export async function openApp() {
  if (rootTag) {
    globalThis.RN$stopSurface(rootTag);
  }
  rootTag = nextRootTag();
  globalThis.RN$AppRegistry.runApplication(appName, {rootTag, initialProps: {}, fabric: true});
  await settle();
}

export function navigation() {
  const screen = views().findLast((view) => propsAround(view, 'navigation'));
  if (!screen) {
    throw new Error('The app shows no screen.');
  }
  return propsAround(screen, 'navigation').navigation;
}

export const openRoutes = () => navigation().getState().routes;
export const topRoute = () => openRoutes().at(-1);

/** What can be pressed on the top screen. */
export function controls() {
  const {key} = topRoute();
  return views().filter((view) => view.props.onClick && propsAround(view, 'route')?.route.key === key);
}

export const canPress = (testID) =>
  controls().some(({props}) => props.testID === testID && !props.accessibilityState?.disabled);

export async function press(testID) {
  if (!canPress(testID)) {
    throw new Error(`${testID} cannot be pressed on the screen "${topRoute().name}".`);
  }
  const {props} = controls().findLast((control) => control.props.testID === testID);
  setActivity(`after ${testID} on the screen "${topRoute().name}"`);
  props.onClick({nativeEvent: {}, persist() {}});
  await settle();
}
