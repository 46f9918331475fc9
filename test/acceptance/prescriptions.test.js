import {fakeNotifications} from '@notifee/react-native';
import {describePhones} from '../describePhones';
import {find, press} from '../renderApp';
import {
  beginPrescription,
  eventually,
  inDays,
  newPhone,
  openVault,
  pendingTimes,
  pickDate,
  returnToApp,
  save,
  savedPrescriptions,
} from '../vaultUser';

describePhones('Prescriptions', () => {
  beforeEach(async () => {
    newPhone();
    fakeNotifications.permission = 'granted';
    await openVault();
  });

  test('acceptance 7: saving a prescription that expires in 90 days schedules reminders 60 and 7 days before', async () => {
    await beginPrescription('2027-04-10');
    await save();

    expect(await find('vault.badge')).toHaveTextContent('Valid · 90 days left');
    await eventually(() => expect(pendingTimes()).toEqual([new Date(2027, 1, 9, 9), new Date(2027, 3, 3, 9)]));
    const ids = fakeNotifications.pending().map(({notification}) => notification.id);
    await eventually(async () => expect((await savedPrescriptions())[0].reminderIds).toEqual(ids));
  });

  test('acceptance 8: one that expires in 5 days schedules nothing, and reads "Expiring soon"', async () => {
    await beginPrescription(inDays(5));
    await save();
    await returnToApp();

    expect(await find('vault.badge')).toHaveTextContent('Expiring soon · 5 days left');
    expect(await savedPrescriptions()).toMatchObject([{expiryDate: '2027-01-15', reminderIds: []}]);
    expect(pendingTimes()).toEqual([]);
  });

  test('acceptance 9: an expiry before the issue date shows a validation error on Save', async () => {
    await beginPrescription('2026-12-01');
    await pickDate('issueDate', '2027-01-05');
    await press('editor.save');

    expect(await find('editor.expiryDate.error')).toHaveTextContent('The expiry date must be after the issue date.');
    expect(await savedPrescriptions()).toEqual([]);
  });
});
