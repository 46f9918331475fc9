import {AppRegistry} from 'react-native';
import app from './app.json';
import {App} from './js/app/App';
import {firstScreenShown} from './js/app/LazyScreen';
import {preloadScreens} from './js/app/Routes';
import {downloadDetector} from './js/platform/Camera/browser/DetectorFiles';
import {prefetchPdfLibraries} from './js/platform/Pdf/Libraries';
import {keepForOffline, startOnNewestRelease} from './web/offline';

AppRegistry.registerComponent(app.name, () => App);

// A browser may refuse a service worker, as some do in private windows. The app then runs from the network.
// A download that fails is left for the screen that needs it to meet and tell.
const ignore = () => {};

async function start() {
  await startOnNewestRelease().catch(ignore);
  AppRegistry.runApplication(app.name, {rootTag: document.getElementById('root')});
  // On a slow link each of these would hold up the one before, so they come in the order of need.
  await firstScreenShown;
  await preloadScreens();
  await downloadDetector().catch(ignore);
  prefetchPdfLibraries();
  await keepForOffline().catch(ignore);
}

start();
