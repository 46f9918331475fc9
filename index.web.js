import {AppRegistry} from 'react-native';
import app from './app.json';
import {App} from './js/app/App';
import {prefetchPdfLibraries} from './js/platform/Pdf/Libraries';
import {keepForOffline, startOnNewestRelease} from './web/offline';

AppRegistry.registerComponent(app.name, () => App);

// A browser may refuse a service worker, as some do in private windows. The app then runs from the network.
const ignore = () => {};

startOnNewestRelease()
  .catch(ignore)
  .then(() => {
    AppRegistry.runApplication(app.name, {rootTag: document.getElementById('root')});
    prefetchPdfLibraries();
    keepForOffline().catch(ignore);
  });
