// Stands in for notifee's native side. Arguments go through the library's own validators.
import validateAndroidChannel from '@notifee/react-native/dist/validators/validateAndroidChannel';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import {AuthorizationStatus, EventType} from '@notifee/react-native/dist/types/Notification';
import {readFileSync} from 'node:fs';
import {Platform} from 'react-native';

export * from '@notifee/react-native/dist/types/Notification';
export * from '@notifee/react-native/dist/types/NotificationAndroid';
export * from '@notifee/react-native/dist/types/Trigger';

const IOS_PENDING_LIMIT = 64;

const installed = (file) => readFileSync(`${__dirname}/../../node_modules/${file}`, 'utf8');

/** On Android notifee asks React Native by reflection whether it is bridgeless, and reaches no script if that fails. */
function reachesAndroidScript() {
  const task = installed('@notifee/react-native/android/src/main/java/io/invertase/notifee/HeadlessTask.java');
  const entryPoint =
    'react-native/ReactAndroid/src/main/java/com/facebook/react/defaults/DefaultNewArchitectureEntryPoint.kt';
  return !task.includes('"getBridgelessEnabled"') || /val bridgelessEnabled/.test(installed(entryPoint));
}

const foregroundObservers = new Set();
let backgroundObserver = null;
let initialNotification = null;

/** The phone's notification centre, for tests to arrange and inspect. */
export const fakeNotifications = {
  reset() {
    /** 'undecided', 'granted' or 'denied' */
    this.permission = 'undecided';
    /** What the user answers when the system asks. */
    this.answer = 'granted';
    this.prompts = 0;
    this.settingsOpened = 0;
    this.channelBlocked = false;
    this.channels = new Map();
    this.triggers = new Map();
    initialNotification = null;
  },

  /** [{notification, trigger}], soonest first */
  pending() {
    return [...this.triggers.values()].sort((a, b) => a.trigger.timestamp - b.trigger.timestamp);
  },

  /** Shows a pending notification and taps it while the app is in the 'foreground', the 'background' or 'closed'. */
  async tap(id, appIs = 'foreground') {
    const detail = {notification: this.triggers.get(id).notification, pressAction: {id: 'default'}};
    const event = {type: EventType.PRESS, detail};
    this.triggers.delete(id);
    if (appIs === 'closed') {
      initialNotification = detail;
    }
    if (Platform.OS === 'android' && !reachesAndroidScript()) {
      return;
    }
    if (appIs !== 'foreground' && Platform.OS === 'android') {
      await backgroundObserver?.(event);
    } else {
      foregroundObservers.forEach((observer) => observer(event));
    }
  },
};
fakeNotifications.reset();

function settings() {
  const undecided = Platform.OS === 'ios' ? AuthorizationStatus.NOT_DETERMINED : AuthorizationStatus.DENIED;
  const statuses = {undecided, granted: AuthorizationStatus.AUTHORIZED, denied: AuthorizationStatus.DENIED};
  return {authorizationStatus: statuses[fakeNotifications.permission]};
}

async function addTrigger(entry) {
  const {channels, permission, triggers} = fakeNotifications;
  if (Platform.OS === 'ios' && permission !== 'granted') {
    throw new Error('Notifications are not allowed for this application');
  }
  if (Platform.OS === 'android' && !channels.has(entry.notification.android.channelId)) {
    throw new Error('No such channel');
  }
  triggers.set(entry.notification.id, entry);
  if (Platform.OS === 'ios' && triggers.size > IOS_PENDING_LIMIT) {
    triggers.delete(triggers.keys().next().value);
  }
  return entry.notification.id;
}

export default {
  getNotificationSettings: async () => settings(),

  async requestPermission() {
    if (fakeNotifications.permission === 'undecided') {
      fakeNotifications.prompts += 1;
      fakeNotifications.permission = fakeNotifications.answer;
    }
    return settings();
  },

  async openNotificationSettings() {
    fakeNotifications.settingsOpened += Platform.OS === 'android' ? 1 : 0;
  },

  isChannelBlocked: async () => Platform.OS === 'android' && fakeNotifications.channelBlocked,

  async createChannel(channel) {
    const valid = validateAndroidChannel(channel);
    if (Platform.OS !== 'android') {
      return '';
    }
    fakeNotifications.channels.set(valid.id, valid);
    return valid.id;
  },

  // The validator keeps only the part for the platform it was loaded on, so the given parts are kept as well.
  createTriggerNotification: (notification, trigger) =>
    addTrigger({
      notification: {...notification, ...validateNotification(notification)},
      trigger: validateTrigger(trigger),
    }),

  getTriggerNotificationIds: async () => [...fakeNotifications.triggers.keys()],

  getTriggerNotifications: async () => fakeNotifications.pending(),

  async cancelTriggerNotifications(ids = [...fakeNotifications.triggers.keys()]) {
    ids.forEach((id) => fakeNotifications.triggers.delete(id));
  },

  async getInitialNotification() {
    const initial = initialNotification;
    initialNotification = null;
    return initial;
  },

  onBackgroundEvent(observer) {
    backgroundObserver = observer;
  },

  onForegroundEvent(observer) {
    foregroundObservers.add(observer);
    return () => foregroundObservers.delete(observer);
  },
};
