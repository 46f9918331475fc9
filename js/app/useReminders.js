import pLimit from 'p-limit';
import {useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector, useStore} from 'react-redux';
import {changedReminderIds, planReminders} from '../domain/reminders/Plan';
import {currentFormat, i18n} from '../i18n';
import {onReturnToApp} from '../platform/AppState';
import {
  cancelReminders,
  canNotify,
  onReminderTapped,
  scheduledReminderIds,
  scheduleReminder,
  useNotificationPermission,
} from '../platform/Notifications';
import {selectPrescriptions, selectProfileById, selectProfiles, selectSettings, setReminderIds} from '../state';

const withText = (state, {id, timestamp, prescription}) => ({
  id,
  timestamp,
  prescriptionId: prescription.id,
  channelName: i18n.t('reminder.channel'),
  title: i18n.t('reminder.title', {name: selectProfileById(state, prescription.profileId).name}),
  body: i18n.t(`reminder.body.${prescription.kind}`, {date: currentFormat().date(prescription.expiryDate)}),
});

/**
 * Makes the system hold what the plan says. `written` remembers what this launch gave the system. It starts empty,
 * so a launch writes every reminder again: Android still lists alarms that it dropped when the app was force-stopped.
 */
async function reconcile(store, written) {
  const held = new Set(await scheduledReminderIds());
  const state = store.getState();
  const prescriptions = selectPrescriptions(state);
  const {upcoming, dueIds} = planReminders({prescriptions, remindersOn: selectSettings(state).remindersOn}, new Date());

  const wanted = new Set([...upcoming.map(({id}) => id), ...dueIds]);
  const unwanted = [...held].filter((id) => !wanted.has(id));
  if (unwanted.length > 0) {
    await cancelReminders(unwanted);
  }

  const reminders = upcoming.map((planned) => withText(state, planned));
  const results = await Promise.allSettled(
    reminders.map(async (reminder) => {
      const content = JSON.stringify(reminder);
      if (!held.has(reminder.id) || written.get(reminder.id) !== content) {
        await scheduleReminder(reminder);
        written.set(reminder.id, content);
      }
    }),
  );

  const scheduled = reminders.filter(({id}, index) => held.has(id) || results[index].status === 'fulfilled');
  const changes = changedReminderIds(prescriptions, scheduled);
  if (Object.keys(changes).length > 0) {
    await store.dispatch(setReminderIds(changes));
  }
}

/** One run at a time. Requests that come during a run share the next one. */
function createReconciler(store) {
  const written = new Map();
  const inTurn = pLimit(1);
  return () => {
    if (canNotify && inTurn.pendingCount === 0) {
      // Whatever the system or the disk refused is tried again by the next run.
      inTurn(reconcile, store, written).catch(() => {});
    }
  };
}

/** Keeps the system's reminders in line with the records, and calls `openPrescription(id)` when one is tapped. */
export function useReminders(openPrescription) {
  const store = useStore();
  const requestRun = useMemo(() => createReconciler(store), [store]);
  const prescriptions = useSelector(selectPrescriptions);
  const profiles = useSelector(selectProfiles);
  const remindersOn = useSelector((state) => selectSettings(state).remindersOn);
  const {language} = useTranslation().i18n;
  const permission = useNotificationPermission();

  useEffect(requestRun, [requestRun, prescriptions, profiles, remindersOn, language, permission]);

  useEffect(() => onReturnToApp(requestRun), [requestRun]);

  useEffect(() => onReminderTapped(openPrescription), [openPrescription]);
}
