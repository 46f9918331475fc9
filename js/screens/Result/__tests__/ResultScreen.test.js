import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {disk, fileBytes, resetDisk} from '../../../../test/fakeDisk';
import {makePrescription, makeProfile, PROFILE_ID} from '../../../../test/records';
import {find, press, renderApp, storedState, type} from '../../../../test/renderApp';
import {seedPhone, storedPhotoFiles, temporaryPhoto} from '../../../../test/seedPhone';
import {farPdOf} from '../../../domain/optics/Pd';
import {selectMeasurements, selectSettings} from '../../../state';

let mockCapture;
jest.mock('../../../components/scanner/Scanner', () => {
  const {Pressable} = require('react-native');
  return {Scanner: ({onCapture}) => <Pressable onPress={() => onCapture(mockCapture)} testID="measure.capture" />};
});

// Five pixels a millimetre, so the eye strip, which is 534 pixels wide, shows at one pixel a point.
const STRIP_WIDTH = 534;

async function openResult({premium = true, settings, ...changes} = {}, firstSeen = 'result.save') {
  await renderApp({premium, settings});
  mockCapture = {
    photo: {uri: temporaryPhoto(), width: 1080, height: 1440},
    takenAt: '2026-05-04T10:00:00.000Z',
    rightPupil: {x: 383, y: 640},
    leftPupil: {x: 697, y: 640},
    noseBridge: {x: 533, y: 640},
    irisPx: 58.5,
    focalPx: 1250,
    gaze: 'far',
    yaw: 0,
    sample: false,
    ...changes,
  };
  await press('home.measure');
  await press('measure.capture');
  await find(firstSeen);
}

async function drag(marker, translationX) {
  const strip = screen.getByTestId('result.strip', {includeHiddenElements: true});
  await fireEvent(strip, 'layout', {nativeEvent: {layout: {width: STRIP_WIDTH}}});
  const steps = [0, 0, translationX / 2, translationX].map((x) => ({translationX: x, translationY: 0}));
  await act(async () => fireGestureHandler(getByGestureTestId(`result.grip.${marker}`), [...steps, steps[3]]));
}

const shown = (name) => screen.getByTestId(`result.${name}`);

async function saved() {
  await press('result.save');
  await find('history.row');
  return selectMeasurements(await storedState());
}

beforeEach(resetDisk);

const figure = (name) => shown(`${name}.figure`);
const missing = (name) => screen.queryByTestId(`result.${name}`, {includeHiddenElements: true}) === null;

async function adjust(work) {
  await press('result.adjust');
  await work();
  await press('result.done');
}

async function choose({id}) {
  await press('result.profile');
  await press(`result.profile.${id}`);
}

test('each value stands under its own label, with the person and the error', async () => {
  await openResult();
  expect(figure('farPd')).toHaveTextContent('Far PD62.8 mm±6.4 mm');
  expect(figure('nearPd')).toHaveTextContent('Near PD at 400 mm58.8 mm');
  expect(figure('rightPd')).toHaveTextContent('Right eye PD (OD)30.0 mm±3.5 mm');
  expect(figure('leftPd')).toHaveTextContent('Left eye PD (OS)32.8 mm±3.5 mm');
  expect(shown('profile.name')).toHaveTextContent('Me');
  expect([missing('note'), missing('method'), missing('gaze.far')]).toEqual([true, true, true]);
  await press('result.accuracy');
  expect(shown('method')).toHaveTextContent(/Very likely within 6\.4 mm.*average iris/);
});

test('a free user sees whole millimetres and no PD for each eye, also while adjusting', async () => {
  await openResult({premium: false});
  expect(figure('nearPd')).toHaveTextContent('Near PD at 400 mm≈ 59 mm');
  expect([missing('rightPd'), missing('leftPd')]).toEqual([true, true]);
  await press('result.adjust');
  expect(shown('adjusted')).toHaveTextContent('Far PD: ≈ 63 mm');
});

test('the near PD is for the reading distance in Settings', async () => {
  await openResult({settings: {readingDistanceMm: 300}});
  // 62.8 × 300 / 327
  expect(figure('nearPd')).toHaveTextContent('Near PD at 300 mm57.6 mm');
  expect(await saved()).toMatchObject([{nearPdMm: 57.6, readingDistanceMm: 300}]);
});

describe('markers', () => {
  test('have no grips until the user chooses to adjust them', async () => {
    await openResult();
    expect(missing('grip.rightPupil')).toBe(true);
    await press('result.adjust');
    expect(missing('grip.rightPupil')).toBe(false);
  });

  test('dragged, recompute the values, and the stored markers reproduce them', async () => {
    await openResult();
    await adjust(() => drag('leftPupil', 10));
    expect(shown('farPd')).toHaveTextContent('64.8 mm');
    expect(shown('nearPd')).toHaveTextContent('60.7 mm');

    const [record] = await saved();
    expect(record).toMatchObject({farPdMm: 64.8, manuallyAdjusted: true, leftPupil: {x: 707, y: 640}});
    expect(farPdOf(record, record.irisMm)).toBeCloseTo(64.8, 1);
  });

  test('can be nudged and resized, and Reset undoes both', async () => {
    await openResult();
    await adjust(async () => {
      await press('result.nudge.left');
      expect(shown('adjusted')).toHaveTextContent('Far PD: 62.9 mm');
      await press('result.tool.irisPx');
      await drag('leftPupil', 1.5);
      expect(shown('adjusted')).toHaveTextContent('Far PD: 61.3 mm');
      await press('result.reset');
    });
    expect(await saved()).toMatchObject([{farPdMm: 62.8, manuallyAdjusted: false}]);
  });

  test('outside the iris are refused, though the PD would be in range', async () => {
    await openResult();
    await press('result.adjust');
    await drag('leftPupil', 28);
    expect(shown('stray')).toHaveTextContent(/outside its iris/);
    expect([missing('adjusted'), missing('done')]).toEqual([true, true]);
    await press('bar.back');
    expect(missing('farPd')).toBe(true);
    expect(shown('save')).toBeDisabled();
  });

  test('that give a PD out of range are refused', async () => {
    await openResult();
    await adjust(async () => {
      await press('result.tool.irisPx');
      await drag('leftPupil', -20);
    });
    expect(shown('unreliable')).toHaveTextContent("Couldn't measure reliably, try again");
    expect(shown('save')).toBeDisabled();
  });

  test('are kept by Back, which then asks before dropping them', async () => {
    await openResult();
    await press('result.adjust');
    await drag('leftPupil', 10);
    await press('bar.back');
    await press('bar.back');
    await press('confirm.no');
    expect(shown('farPd')).toHaveTextContent('64.8 mm');
  });

  test('split the PD between the eyes at the nose bridge', async () => {
    await openResult();
    await adjust(() => drag('noseBridge', 5));
    expect(shown('rightPd')).toHaveTextContent('31.0 mm');
    expect(shown('leftPd')).toHaveTextContent('31.8 mm');
  });

  test('that are a first guess must each be placed before there is a value, whose error is wider', async () => {
    await openResult({placedByHand: true, gaze: 'unsure', noseBridge: null}, 'result.unplaced');
    await drag('rightPupil', 25);
    await drag('leftPupil', 25);
    expect(shown('unplaced')).toHaveTextContent(/Iris size/);
    await press('bar.back');
    await press('result.gaze.far');
    expect(missing('farPd')).toBe(true);
    expect(shown('save')).toBeDisabled();

    await adjust(async () => {
      await press('result.tool.irisPx');
      await drag('leftPupil', 1.5);
    });
    expect(shown('error')).toHaveTextContent(/±7\.\d mm/);
    expect(await saved()).toMatchObject([{farPdMm: 61.2, placedByHand: true}]);
  });
});

test('a turned head gets no PD for each eye, and is told why', async () => {
  await openResult({yaw: 4.5});
  expect(missing('rightPd')).toBe(true);
  expect(shown('noMonocular')).toHaveTextContent(/straighter head/);
});

test('an unsure gaze is asked for, with nothing chosen, before any value shows', async () => {
  await openResult({gaze: 'unsure'});
  expect(missing('farPd')).toBe(true);
  expect(shown('gaze.far')).not.toBeChecked();
  expect(shown('gaze.phone')).not.toBeChecked();
  expect(shown('save')).toBeDisabled();

  await press('result.gaze.far');
  expect(shown('farPd')).toHaveTextContent('62.8 mm');
  expect(shown('accuracy')).toHaveTextContent(/answered, not observed/);
  await press('result.accuracy');
  await press('result.gaze.phone');
  expect(shown('method')).toHaveTextContent(/3\.2 mm was added/);
  expect(await saved()).toMatchObject([{farPdMm: 66, gaze: 'phone', gazeAnswered: true}]);
});

describe('with a calibrated profile', () => {
  const calibration = {irisMm: 11.1, method: 'card', scaleError: 0.007, calibratedAt: '2026-01-01T00:00:00.000Z'};
  const kim = makeProfile({name: 'Kim', calibration});
  const old = makeProfile({name: 'Sam', calibration: {...calibration, scaleError: null}});
  beforeEach(() => seedPhone({profiles: [makeProfile(), kim, old]}));

  test('choosing it recomputes with its scale, which the record keeps', async () => {
    await openResult();
    expect(shown('improve')).toBeVisible();
    await choose(kim);
    expect(missing('improve')).toBe(true);
    await press('result.accuracy');
    expect(shown('card')).toHaveTextContent(/Kim.*59\.6 mm±1\.2 mm/);
    expect(shown('method')).toHaveTextContent(/measured iris.*calibrated with a card/);
    expect(await saved()).toMatchObject([{profileId: kim.id, irisMm: 11.1, scaleMethod: 'card', scaleError: 0.007}]);
    expect(selectSettings(await storedState()).activeProfileId).toBe(PROFILE_ID);
  });

  test('deleting the person hands the scan to nobody, until someone is chosen', async () => {
    await openResult();
    await choose(kim);
    await press('result.profile');
    await press('switcher.manage');
    await fireEvent.press((await screen.findAllByTestId('profiles.delete'))[0]);
    await press('confirm.yes');
    await waitFor(() => expect(screen.getAllByTestId('profiles.row')).toHaveLength(2));
    await press('bar.back');
    expect(await find('result.profile.name')).toHaveTextContent('Who was measured?');
    expect(missing('farPd')).toBe(true);
    expect(shown('save')).toBeDisabled();
    await choose(old);
    expect(await saved()).toMatchObject([{profileId: old.id}]);
  });

  test('Retake keeps the choice', async () => {
    await openResult();
    await choose(kim);
    await press('result.retake');
    await press('measure.capture');
    expect(await find('result.profile.name')).toHaveTextContent('Kim');
  });

  test('an old card calibration states a wide error, and leads to a new one', async () => {
    await openResult();
    await choose(old);
    expect(shown('error')).toHaveTextContent('±3.1 mm');
    await press('result.accuracy');
    expect(shown('method')).toHaveTextContent(/should be done again/);
    expect(shown('improve')).toBeVisible();
  });

  test('the sample face keeps the average scale, and is marked', async () => {
    await openResult({sample: true});
    await choose(kim);
    expect(shown('farPd')).toHaveTextContent('62.8 mm');
    expect(await saved()).toMatchObject([{sample: true, scaleMethod: 'average'}]);
  });
});

test.each([
  [-1, /is close enough/],
  [-7, /is not close enough/],
])('lenses of %p get their verdict, which gives a free user no exact value', async (sph, verdict) => {
  seedPhone({prescriptions: [makePrescription({rightEye: {sph}, leftEye: {sph}, expiryDate: '2999-01-01'})]});
  await openResult({premium: false});
  expect(shown('verdict')).toHaveTextContent(verdict);
  expect(screen.queryByText(/62\.8|58\.8|30\.0|[17]\.00/)).toBeNull();
});

test('a free user gets the setting for a headset in one tap, and a way to narrow it', async () => {
  await openResult({premium: false});
  await press('result.headset');
  expect(shown('headset.quest3.setting')).toHaveTextContent('63 mm');
  expect(shown('headset.quest2.setting')).toHaveTextContent('Position 2');
  expect(shown('headset.quest2.range')).toHaveTextContent(/Positions 1 to 3/);
  await press('result.headset.precise');
  expect(await find('precise.start')).toBeVisible();
});

test('buying Premium returns to the unsaved Result, with its note', async () => {
  await openResult({premium: false});
  await press('result.noteFold');
  await type('result.note', 'For the headset');
  expect(missing('unlock')).toBe(true);
  await press('result.lock');
  await press('paywall.buy');
  expect(await find('result.farPd')).toHaveTextContent('62.8 mm');
  expect(await saved()).toMatchObject([{note: 'For the headset'}]);
});

test('a full disk keeps the Result for another try, and a double tap saves once', async () => {
  await openResult();
  disk.isFull = true;
  await press('result.save');
  expect(await find('result.problem')).toHaveTextContent(/no room left/);

  disk.isFull = false;
  const {onClick} = shown('save').props;
  await act(async () => [{}, {}].forEach((nativeEvent) => onClick({nativeEvent})));
  await find('history.row');
  expect(selectMeasurements(await storedState())).toHaveLength(1);
  expect(storedPhotoFiles()).toHaveLength(2);
});

test('Retake asks before dropping a note, and leaves no file behind', async () => {
  await openResult();
  await press('result.noteFold');
  await type('result.note', 'Half a thought');
  await press('result.retake');
  await press('confirm.no');
  expect(fileBytes(mockCapture.photo.uri)).toBeDefined();

  await press('result.retake');
  await press('confirm.yes');
  await find('measure.capture');
  await waitFor(() => expect(fileBytes(mockCapture.photo.uri)).toBeUndefined(), {timeout: 20000});
  expect(storedPhotoFiles()).toEqual([]);
});
