import {Linking} from 'react-native';
import {runOnCamera} from 'react-native-worklets';

export const lacksExport = () => runOnCamera(() => Linking.openCamera());
