import notifee, {EventType} from '@notifee/react-native';

let tapListener = null;
let waitingTap = null;
let lastTappedId = null;

/** A tap that starts the app arrives before any screen does, and both as an event and as the initial notification. */
function deliverTap(notification) {
  const prescriptionId = notification?.data?.prescriptionId;
  if (!prescriptionId || notification.id === lastTappedId) {
    return;
  }
  lastTappedId = notification.id;
  if (tapListener) {
    tapListener(prescriptionId);
  } else {
    waitingTap = prescriptionId;
  }
}

async function handleEvent({type, detail}) {
  if (type === EventType.PRESS) {
    deliverTap(detail.notification);
  }
}

/** The app's entry file calls this, since Android delivers background events to a task in which nothing is mounted. */
export function listenForReminderTaps() {
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
}

/** Calls `listener(prescriptionId)` once for each tapped reminder, the one that started the app included. */
export function onReminderTapped(listener) {
  tapListener = listener;
  if (waitingTap) {
    listener(waitingTap);
    waitingTap = null;
  }
  notifee.getInitialNotification().then((initial) => deliverTap(initial?.notification));
  return () => {
    tapListener = null;
  };
}
