import {screen, waitFor} from '@testing-library/react-native';
import {fakeShare} from 'react-native-share';
import {describePhones} from '../../../../test/describePhones';
import {resetDisk} from '../../../../test/fakeDisk';
import {makeMeasurement, makeProfile} from '../../../../test/records';
import {find, press, renderApp, storedState, type} from '../../../../test/renderApp';
import {seedPhone, storedPhotoFiles} from '../../../../test/seedPhone';
import {selectMeasurements} from '../../../state';

const other = makeProfile({name: 'Kim'});
const measurement = makeMeasurement({rightPdMm: 30.7, leftPdMm: 32.1, noseBridge: {x: 537, y: 640}});

async function openDetail(options) {
  seedPhone({profiles: [makeProfile(), other], measurements: [measurement]});
  await renderApp(options);
  await press('home.history');
  await press('history.row');
  await find('measurement.farPd');
}

/** Every text and screen-reader label of every screen in the stack. */
function wordsOf(node) {
  if (typeof node === 'string') {
    return node;
  }
  const {accessibilityLabel, 'aria-label': label, accessibilityValue} = node.props;
  return [accessibilityLabel, label, JSON.stringify(accessibilityValue), ...node.children.map(wordsOf)].join(' ');
}

beforeEach(() => {
  resetDisk();
  fakeShare.reset();
});

test('a free user gets the exact value from no text, label or search', async () => {
  await openDetail();
  expect(wordsOf(screen.root)).toContain('≈ 63 mm');
  expect(wordsOf(screen.root)).not.toMatch(/62\.8|58\.8|30\.7|32\.1/);
  await press('measurement.share');
  await find('paywall.buy');
  await press('bar.back');
  await press('bar.back');
  await type('history.search', '62.8');
  expect(await find('history.noMatches')).toBeVisible();
});

test('the note and the profile can be changed, and History shows both', async () => {
  await openDetail();
  await press(`measurement.profile.${other.id}`);
  await press('measurement.noteFold');
  await type('measurement.note', 'For the headset');
  await press('bar.back');
  await press('confirm.no');
  await press('measurement.saveNote');
  await find('measurement.share');
  await press('bar.back');

  expect(await find('history.row')).toHaveTextContent(/Kim.*For the headset/);
  expect(selectMeasurements(await storedState())).toEqual([
    {...measurement, profileId: other.id, note: 'For the headset', updatedAt: expect.any(String)},
  ]);
});

test('a note past its limit is refused whole, and one that only has space around it is taken', async () => {
  await openDetail();
  await press('measurement.noteFold');
  await type('measurement.note', 'For the headset');
  await type('measurement.note', `For the ${'a'.repeat(486)}headset`);
  expect(screen.getByTestId('measurement.note')).toHaveDisplayValue('For the headset');
  expect(screen.getByTestId('measurement.note.error')).toHaveTextContent(/too long.*500 characters/);

  const full = '👍🏽'.repeat(500);
  await type('measurement.note', ` ${full}\n`);
  expect(screen.queryByTestId('measurement.note.error')).toBeNull();
  await press('measurement.saveNote');
  await find('measurement.share');
  expect(selectMeasurements(await storedState())).toEqual([
    {...measurement, note: full, updatedAt: expect.any(String)},
  ]);
});

test('Delete asks, then removes the record and its photo', async () => {
  await openDetail();
  await press('measurement.delete');
  await press('confirm.yes');
  expect(await find('history.empty')).toBeVisible();
  expect(storedPhotoFiles()).toEqual([]);
});

describePhones('sharing', () => {
  test('names every number, and leaves the photo out unless it is added', async () => {
    await openDetail({premium: true});
    await press('measurement.share');
    await press('share.send');
    const [{message, path}] = fakeShare.sheets;
    expect(path).toBeUndefined();
    expect(message).toContain(
      'Far PD: 63.0 mm\nRight eye PD (OD): 31.0 mm\nLeft eye PD (OS): 32.0 mm\nNear PD at 400 mm: 59.0 mm',
    );
    expect(message).toMatch(/far PD of 62\.8 mm \(±6\.4 mm\).*not a medical device/s);

    await press('measurement.share');
    await press('share.photo');
    await press('share.send');
    await waitFor(() => expect(fakeShare.sheets[1]).toMatchObject({message, type: 'image/jpeg'}));
  });

  test('cancelling is no error, and a failure is shown', async () => {
    await openDetail({premium: true});
    await press('measurement.share');
    fakeShare.answer = 'cancel';
    await press('share.send');
    expect(screen.queryByTestId('share.problem')).toBeNull();
    fakeShare.answer = new Error('No activity found');
    await press('share.send');
    expect(await find('share.problem')).toBeVisible();
  });
});
