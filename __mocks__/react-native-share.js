import {CachesDirectoryPath, exists} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';

/** What the system sheet was given, and what the user will do with the next one: 'share', 'cancel' or an Error. */
export const fakeShare = {
  sheets: [],
  answer: 'share',
  reset() {
    this.sheets = [];
    this.answer = 'share';
  },
};

async function resolveFile(url) {
  // Both systems parse the URL, so a bare "#" or "?" ends the path.
  const path = decodeURIComponent(url.replace(/^file:\/\//, '').split(/[?#]/)[0]);
  if (!url.startsWith('file://') || !(await exists(path))) {
    throw new Error(`The receiving app cannot open ${url}`);
  }
  if (Platform.OS === 'android' && !path.startsWith(`${CachesDirectoryPath}/`)) {
    throw new Error(`The file provider does not serve ${path}`);
  }
  return path;
}

async function open({url, type, message, failOnCancel = true}) {
  fakeShare.sheets.push({path: url && (await resolveFile(url)), type, message});
  if (fakeShare.answer instanceof Error) {
    throw fakeShare.answer;
  }
  if (fakeShare.answer === 'share') {
    return {success: true, message: 'OK'};
  }
  if (failOnCancel) {
    throw new Error('User did not share');
  }
  return {dismissedAction: true, success: false, message: Platform.OS === 'android' ? 'CANCELED' : ''};
}

export default {open};
