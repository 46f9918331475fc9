import {Linking} from 'react-native';
import Toast, {shout} from 'react-native-toast-message';
import {runOnCamera} from 'react-native-worklets';

export const lacksExport = () => runOnCamera(() => Linking.openCamera(), shout(Toast.whisper()));
