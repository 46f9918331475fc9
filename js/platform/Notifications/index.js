import notifee, {AlarmType, AndroidImportance, AuthorizationStatus, TriggerType} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import {useEffect, useState} from 'react';
import {Linking, Platform} from 'react-native';
import {onReturnToApp} from '../AppState';

export {listenForReminderTaps, onReminderTapped} from './Taps';

const CHANNEL_ID = 'expiry-reminders';

export const canNotify = true;

const permissionWatchers = new Set();

async function permissionOf({authorizationStatus}) {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undecided';
  }
  const blocked = authorizationStatus === AuthorizationStatus.DENIED || (await notifee.isChannelBlocked(CHANNEL_ID));
  return blocked ? 'denied' : 'granted';
}

/**
 * Shows the system's prompt, if the system is still willing to.
 * @returns {Promise<boolean>} whether reminders can now be shown
 */
export async function requestNotificationPermission() {
  const permission = await permissionOf(await notifee.requestPermission());
  permissionWatchers.forEach((watcher) => watcher(permission));
  return permission === 'granted';
}

/**
 * Follows the prompt and the system's settings. Android has no 'undecided': it reads 'denied' until it is allowed.
 * @returns {null|'undecided'|'granted'|'denied'} null until it is known
 */
export function useNotificationPermission() {
  const [permission, setPermission] = useState(null);
  useEffect(() => {
    const read = () => notifee.getNotificationSettings().then(permissionOf).then(setPermission);
    read();
    permissionWatchers.add(setPermission);
    const stopReading = onReturnToApp(read);
    return () => {
      permissionWatchers.delete(setPermission);
      stopReading();
    };
  }, []);
  return permission;
}

export const openNotificationSettings = () =>
  Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings();

export const scheduledReminderIds = () => notifee.getTriggerNotificationIds();

export const cancelReminders = (ids) => notifee.cancelTriggerNotifications(ids);

/** Replaces any reminder with the same id. Rejects when the time has passed, or when iOS has not been allowed. */
export async function scheduleReminder({id, prescriptionId, timestamp, title, body, channelName}) {
  // Android reads a notification's text as HTML.
  const asText = Platform.OS === 'android' ? escapeHtml : String;
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  });
  await notifee.createTriggerNotification(
    {
      id,
      title: asText(title),
      body: asText(body),
      data: {prescriptionId},
      android: {channelId: CHANNEL_ID, smallIcon: 'ic_notification', pressAction: {id: 'default'}},
      ios: {sound: 'default'},
    },
    // An inexact alarm needs no special permission.
    {type: TriggerType.TIMESTAMP, timestamp, alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE}},
  );
}
