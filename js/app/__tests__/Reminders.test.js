import notifee, {AlarmType, fakeNotifications} from '@notifee/react-native';
import {act, render, screen} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {describePhones} from '../../../test/describePhones';
import {makePrescription, makeProfile} from '../../../test/records';
import {find} from '../../../test/renderApp';
import {seedPhone} from '../../../test/seedPhone';
import {
  beginPrescription,
  eventually,
  inDays,
  newPhone,
  openVault,
  pendingTimes,
  returnToApp,
  save,
  startWith,
} from '../../../test/vaultUser';
import {applyLanguage} from '../../i18n';
import {
  deleteProfile,
  openStore,
  renameProfile,
  savePrescription,
  selectPrescriptions,
  updateSettings,
} from '../../state';
import {useReminders} from '../useReminders';
// The entry file is what listens for taps.
import '../../../index';

const shown = () => fakeNotifications.pending().map(({notification}) => notification);

function Reminders({onOpen}) {
  useReminders(onOpen);
  return null;
}

/** The hook alone, on the real store, with no Premium. */
async function launch(records) {
  if (records) {
    seedPhone({...records, photos: false});
  }
  await applyLanguage('en');
  const store = await openStore();
  const onOpen = jest.fn();
  const {unmount} = await render(
    <Provider store={store}>
      <Reminders onOpen={onOpen} />
    </Provider>,
  );
  const settle = () => act(() => new Promise((resolve) => setTimeout(resolve)));
  const change = async (thunk) => {
    await act(() => store.dispatch(thunk));
    await settle();
  };
  await settle();
  return {change, settle, onOpen, unmount, saved: () => selectPrescriptions(store.getState())};
}

describePhones('reminders', (os) => {
  let create;
  beforeEach(() => {
    newPhone();
    fakeNotifications.permission = 'granted';
    create = jest.spyOn(notifee, 'createTriggerNotification');
  });
  afterEach(() => create.mockRestore());

  test('follow an edit, the toggle and a profile, and the record keeps their ids', async () => {
    const child = makeProfile({name: 'Ana'});
    const prescription = makePrescription({profileId: child.id, expiryDate: '2027-11-30'});
    const {change, saved} = await launch({profiles: [makeProfile(), child], prescriptions: [prescription]});
    expect(pendingTimes()).toEqual([new Date(2027, 9, 1, 9), new Date(2027, 10, 23, 9)]);
    expect(shown()[0].body).toBe('The glasses prescription expires on Nov 30, 2027.');
    expect(fakeNotifications.pending()[0].trigger.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);

    await change(savePrescription({...prescription, expiryDate: inDays(30)}));
    expect(pendingTimes()).toEqual([new Date(2027, 1, 2, 9)]);
    expect(saved()[0].reminderIds).toEqual([shown()[0].id]);

    await change(updateSettings({remindersOn: false}));
    expect([shown(), saved()[0].reminderIds]).toEqual([[], []]);
    await change(updateSettings({remindersOn: true}));
    await change(renameProfile(child.id, '<b>{{date}}</b>'));
    const name = os === 'android' ? '&lt;b&gt;{{date}}&lt;/b&gt;' : '<b>{{date}}</b>';
    expect(shown().map(({title}) => title)).toEqual([`Prescription expiring: ${name}`]);

    await change(deleteProfile(child.id));
    expect(shown()).toEqual([]);
  });

  test('are written again in a new language', async () => {
    const {settle} = await launch({prescriptions: [makePrescription()]});
    await act(async () => applyLanguage('de'));
    await settle();
    expect(shown().map(({title}) => title)).toEqual(['Rezept läuft ab: Me', 'Rezept läuft ab: Me']);
  });

  test('are restored when the system forgets them, and put right at launch when it holds the wrong time', async () => {
    const {settle, unmount} = await launch({prescriptions: [makePrescription()]});
    const planned = pendingTimes();
    fakeNotifications.triggers.clear();
    await returnToApp();
    await settle();
    expect(pendingTimes()).toEqual(planned);

    await unmount();
    fakeNotifications.pending().forEach(({trigger}) => (trigger.timestamp += 8 * 3600000));
    await launch();
    expect(pendingTimes()).toEqual(planned);
  });

  test('of thousands of records are the soonest 64, and a return writes only what is new', async () => {
    const prescriptions = Array.from({length: 2000}, (_, index) => makePrescription({expiryDate: inDays(61 + index)}));
    const {settle, saved} = await launch({prescriptions: prescriptions.reverse()});
    expect(pendingTimes()[0]).toEqual(new Date(2027, 0, 11, 9));
    expect([pendingTimes().length, create.mock.calls.length]).toEqual([64, 64]);

    jest.setSystemTime(new Date(2027, 0, 11, 12));
    fakeNotifications.triggers.delete(shown()[0].id);
    await returnToApp();
    await settle();
    expect([pendingTimes().length, create.mock.calls.length]).toEqual([64, 65]);
    expect(
      saved()
        .flatMap(({reminderIds}) => reminderIds)
        .sort(),
    ).toEqual([...fakeNotifications.triggers.keys()].sort());
  });

  test('that the system delivers late are not cancelled meanwhile', async () => {
    const {settle} = await launch({prescriptions: [makePrescription({expiryDate: inDays(8)})]});
    jest.setSystemTime(new Date(2027, 0, 11, 9, 5));
    await returnToApp();
    await settle();
    expect(pendingTimes()).toEqual([new Date(2027, 0, 11, 9)]);
  });

  test('that the system refuses are not recorded, and are tried again', async () => {
    create.mockRejectedValue(new Error('refused'));
    const {settle, saved} = await launch({prescriptions: [makePrescription()]});
    expect(saved()[0].reminderIds).toEqual([]);
    create.mockRestore();
    await returnToApp();
    await settle();
    expect(saved()[0].reminderIds).toHaveLength(2);
  });

  test.each(['foreground', 'background'])('open their prescription when tapped in the %s', async (appIs) => {
    const prescription = makePrescription();
    const {onOpen} = await launch({prescriptions: [prescription]});
    await fakeNotifications.tap(shown()[0].id, appIs);
    expect(onOpen.mock.calls).toEqual([[prescription.id]]);
  });

  test('open their prescription when the tap starts the app', async () => {
    const prescriptions = [makePrescription({note: 'The tapped one'})];
    const {unmount} = await launch({prescriptions});
    await unmount();
    await fakeNotifications.tap(shown()[0].id, 'closed');
    const {onOpen} = await launch();
    expect(onOpen.mock.calls).toEqual([[prescriptions[0].id]]);
  });

  test('lead to the detail screen in the whole app', async () => {
    await startWith({prescriptions: [makePrescription({note: 'The tapped one'})]});
    await eventually(() => expect(shown()).toHaveLength(2));
    await act(() => fakeNotifications.tap(shown()[0].id, 'background'));
    expect(await find('prescription.note')).toHaveTextContent('The tapped one');
  });

  test('are asked for on the first save when the question was skipped', async () => {
    fakeNotifications.permission = 'undecided';
    await openVault();
    await beginPrescription();
    expect(fakeNotifications.prompts).toBe(0);
    await save();
    await eventually(() => expect(shown()).toHaveLength(2));
    expect(fakeNotifications.prompts).toBe(1);
    expect(screen.queryByTestId('vault.banner')).toBeNull();
  });
});
