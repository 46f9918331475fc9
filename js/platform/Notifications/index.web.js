// A closed page cannot wake itself, so the browser has no reminders. The Vault says so.
export const canNotify = false;

export const requestNotificationPermission = async () => false;

export const useNotificationPermission = () => 'denied';

export const openNotificationSettings = async () => {};

export const scheduledReminderIds = async () => [];

export const cancelReminders = async () => {};

export const scheduleReminder = async () => {};

export const listenForReminderTaps = () => {};

export const onReminderTapped = () => () => {};
