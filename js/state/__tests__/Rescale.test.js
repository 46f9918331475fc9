import {resetDisk} from '../../../test/fakeDisk';
import {makeMeasurement, makeProfile, PROFILE_ID} from '../../../test/records';
import {seedPhone} from '../../../test/seedPhone';
import {rescaleLatestScan} from '..';
import {launch} from './support';

const calibration = {irisMm: 11, method: 'card', scaleError: 0.007, calibratedAt: '2020-01-01T00:00:00.000Z'};
const kim = makeProfile({name: 'Kim'});

/** A scan whose pupils are `spanPx` apart, with an iris 50 pixels wide. */
const scanOf = (spanPx, takenAt, more) =>
  makeMeasurement({rightPupil: {x: 400, y: 640}, leftPupil: {x: 400 + spanPx, y: 640}, takenAt, ...more});

beforeEach(resetDisk);

test.each([
  ["someone else's", {profileId: kim.id}],
  ["the sample face's", {sample: true}],
])("a new scale is applied to the person's own scan, though %s is newer", async (_, other) => {
  seedPhone({
    profiles: [makeProfile({calibration}), kim],
    measurements: [scanOf(270, '2020-02-01T12:00:00.000Z'), scanOf(240, '2020-03-01T12:00:00.000Z', other)],
  });
  const store = await launch();
  // 270 × 11 / 50
  expect(await store.dispatch(rescaleLatestScan(PROFILE_ID))).toMatchObject({
    profileId: PROFILE_ID,
    sample: false,
    farPdMm: 59.4,
  });
});
