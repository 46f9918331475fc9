import {AppRegistry} from 'react-native';
import {name} from './app.json';
import {App} from './js/app/App';
import {listenForReminderTaps} from './js/platform/Notifications';

listenForReminderTaps();
AppRegistry.registerComponent(name, () => App);
