import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {disk, fileBytes, resetDisk} from '../../../../test/fakeDisk';
import {makeProfile} from '../../../../test/records';
import {find, press, renderApp, storedState, type} from '../../../../test/renderApp';
import {seedPhone, storedPhotoFiles, temporaryPhoto} from '../../../../test/seedPhone';
import {farPdOf} from '../../../domain/optics/Pd';
import {selectMeasurements} from '../../../state';

let mockCapture;
jest.mock('../../../components/scanner/Scanner', () => {
  const {Pressable} = require('react-native');
  return {Scanner: ({onCapture}) => <Pressable onPress={() => onCapture(mockCapture)} testID="measure.capture" />};
});

// Five pixels a millimetre, so the eye strip, which is 534 pixels wide, shows at one pixel a point.
const STRIP_WIDTH = 534;

async function openResult({premium = true, ...changes} = {}) {
  await renderApp({premium});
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
  await find('result.save');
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

test('dragging a pupil recomputes the values, and the stored markers reproduce them', async () => {
  await openResult();
  await drag('leftPupil', 10);
  expect(shown('farPd')).toHaveTextContent('64.8 mm');
  expect(shown('nearPd')).toHaveTextContent('60.7 mm');

  const [record] = await saved();
  expect(record).toMatchObject({farPdMm: 64.8, manuallyAdjusted: true, leftPupil: {x: 707, y: 640}});
  expect(farPdOf(record, record.irisMm)).toBeCloseTo(64.8, 1);
});

test('nudges move a pupil and resize the rings, and Reset undoes both', async () => {
  await openResult();
  await press('result.nudge.left');
  expect(shown('farPd')).toHaveTextContent('62.9 mm');
  await press('result.tool.irisPx');
  await drag('leftPupil', 1.5);
  expect(shown('farPd')).toHaveTextContent('61.3 mm');

  await press('result.reset');
  expect(shown('farPd')).toHaveTextContent('62.8 mm');
  expect(await saved()).toMatchObject([{farPdMm: 62.8, manuallyAdjusted: false}]);
});

test('markers dragged out of range give the refusal, and nothing can be saved', async () => {
  await openResult();
  await drag('leftPupil', -100);
  expect(shown('unreliable')).toHaveTextContent("Couldn't measure reliably, try again");
  expect(shown('save')).toBeDisabled();
});

test('the nose bridge splits the PD between the eyes, for a straight head only', async () => {
  await openResult();
  expect(shown('rightPd')).toHaveTextContent('30.0 mm');
  await drag('noseBridge', 5);
  expect(shown('rightPd')).toHaveTextContent('31.0 mm');
  expect(shown('leftPd')).toHaveTextContent('31.8 mm');
});

test('a turned head gets no PD for each eye, and is told why', async () => {
  await openResult({yaw: 4.5});
  expect(screen.queryByTestId('result.rightPd')).toBeNull();
  expect(shown('noMonocular')).toHaveTextContent(/straighter head/);
});

test('an unsure gaze is asked for before any value shows', async () => {
  await openResult({gaze: 'unsure'});
  expect(screen.queryByTestId('result.farPd')).toBeNull();
  expect(shown('save')).toBeDisabled();

  await press('result.gaze.phone');
  expect(shown('farPd')).toHaveTextContent('66.0 mm');
  expect(shown('gazeCorrection')).toHaveTextContent(/3\.2 mm was added/);
  await press('result.gaze.far');
  expect(shown('farPd')).toHaveTextContent('62.8 mm');
});

describe('with a calibrated profile', () => {
  const calibrated = makeProfile({
    name: 'Kim',
    calibration: {irisMm: 11.1, method: 'card', calibratedAt: '2026-01-01T00:00:00.000Z'},
  });
  beforeEach(() => seedPhone({profiles: [makeProfile(), calibrated]}));

  test('choosing it recomputes with its scale, which the record keeps', async () => {
    await openResult();
    await press(`result.profile.${calibrated.id}`);
    expect(shown('farPd')).toHaveTextContent('59.6 mm');
    expect(shown('method')).toHaveTextContent(/calibrated with a card/);
    expect(await saved()).toMatchObject([{profileId: calibrated.id, irisMm: 11.1, scaleMethod: 'card'}]);
  });

  test('the sample face keeps the average scale, and is marked', async () => {
    await openResult({sample: true});
    await press(`result.profile.${calibrated.id}`);
    expect(shown('farPd')).toHaveTextContent('62.8 mm');
    expect(await saved()).toMatchObject([{sample: true, scaleMethod: 'average'}]);
  });
});

test('buying Premium returns to the unsaved Result, with its note', async () => {
  await openResult({premium: false});
  await type('result.note', 'For the headset');
  await press('result.unlock');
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
