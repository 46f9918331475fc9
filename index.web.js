import {AppRegistry} from 'react-native';
import app from './app.json';
import {App} from './js/app/App';
import {prefetchPdfLibraries} from './js/platform/Pdf/Libraries';

AppRegistry.registerComponent(app.name, () => App);
AppRegistry.runApplication(app.name, {rootTag: document.getElementById('root')});
prefetchPdfLibraries();
