import {AppRegistry} from 'react-native';
import {name} from './app.json';
import {App} from './js/app/App';

AppRegistry.registerComponent(name, () => App);
