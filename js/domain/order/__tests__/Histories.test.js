// Plays random histories of people whose true PD is known. The errors here are this test's own, and not the app's.
import fc from 'fast-check';
import {makeMeasurement, makePrecisePd, makePrescription, makeProfile, makeTypedPd} from '../../../../test/records';
import {addDays, atLocalHour} from '../../calendar/Days';
import {currentPd, recordsSidingWith} from '../../optics/CurrentPd';
import {buildOrder} from '../Order';

const TODAY = '2027-01-06';
const PEOPLE = 10000;
const tenths = (mm) => Math.round(mm * 10) / 10;
const halves = (mm) => Math.round(mm * 2) / 2;

function diceOf(seed) {
  let state = seed;
  const uniform = () => (state = (state * 48271) % 2147483647) / 2147483647;
  const normal = (sd) => sd * Math.sqrt(-2 * Math.log(uniform())) * Math.cos(2 * Math.PI * uniform());
  return {uniform, normal, pick: (list) => list[Math.floor(uniform() * list.length)]};
}

/** Someone with a true PD, and the three ways of measuring it, each so many days ago. */
function personOf({uniform, normal, pick}) {
  const isChild = uniform() < 0.35;
  const age = isChild ? 8 + 9 * uniform() : 26 + 50 * uniform();
  const [grownMm, growth] = [63 + normal(3.3), 0.6 + 0.4 * uniform()];
  const pdAt = (daysAgo) => grownMm - growth * Math.max(0, 18 - age + daysAgo / 365);
  const [offCentreMm, leanMm, irisMm] = [normal(0.7), normal(0.22), 11.55 + normal(0.48)];
  // A child under ten or so may have no date of birth on their profile.
  const hasBirthDate = isChild ? pdAt(0) > 54 || uniform() < 0.5 : uniform() < 0.5;
  const profile = makeProfile({birthDate: hasBirthDate ? addDays(TODAY, -Math.round(age * 365)) : null});
  const records = [];
  const add = (make, daysAgo, values) => {
    const takenAt = new Date(atLocalHour(addDays(TODAY, -daysAgo), 8).getTime() + records.length * 60000);
    records.unshift(make({takenAt: takenAt.toISOString(), ...values}));
  };
  const bridgeIsHidden = uniform() < 0.05;
  const scanned = (mm) => {
    if (bridgeIsHidden) {
      return {farPdMm: tenths(mm), rightPdMm: null, leftPdMm: null};
    }
    const rightPdMm = tenths(mm / 2 + offCentreMm + leanMm + normal(0.55));
    return {farPdMm: tenths(mm), rightPdMm, leftPdMm: tenths(tenths(mm) - rightPdMm)};
  };
  const measure = (daysAgo) => {
    const {method = 'average', ...scale} = profile.calibration ?? {irisMm: 11.7};
    const mm = (pdAt(daysAgo) * scale.irisMm) / irisMm + normal(0.4);
    add(makeMeasurement, daysAgo, {...scanned(mm), ...scale, scaleMethod: method});
  };
  const precise = (daysAgo) => {
    const solvedErrorMm = pick([0.7, 1.1, 1.3, 1.5, 2]);
    const mm = pdAt(daysAgo) + normal(solvedErrorMm / 2);
    const scale = {irisMm: (irisMm * (mm + normal(0.4))) / pdAt(daysAgo), scaleError: solvedErrorMm / 2 / mm};
    profile.calibration = {method: 'card', ...scale};
    add(makePrecisePd, daysAgo, {...scanned(mm), ...scale, solvedErrorMm});
  };
  const typedPd = (daysAgo, {withEyes = true, slipMm = 0} = {}) => {
    const farPdMm = halves(pdAt(daysAgo) + normal(0.4)) + slipMm;
    const rightPdMm = withEyes ? halves(farPdMm / 2 + offCentreMm + normal(0.2)) : null;
    const leftPdMm = withEyes ? farPdMm - rightPdMm : null;
    add(makeTypedPd, daysAgo, {measuredOn: addDays(TODAY, -daysAgo), farPdMm, rightPdMm, leftPdMm, slipMm});
  };
  const truth = {farPdMm: pdAt(0), rightPdMm: pdAt(0) / 2 + offCentreMm, leftPdMm: pdAt(0) / 2 - offCentreMm};
  return {profile, records, truth, measure, precise, measureAgain: precise, typedPd};
}

function playHistory(person, {uniform, pick}) {
  const days = Array.from({length: pick([1, 2, 3, 5, 8])}, () => Math.floor(uniform() ** 2 * 1800));
  const mistypedAt = days.length > 1 && uniform() < 0.25 ? Math.floor(uniform() * days.length) : null;
  days
    .sort((a, b) => b - a)
    .forEach((daysAgo, index) => {
      const slipMm = index === mistypedAt ? pick([-10, -5, -4, 4, 5, 10]) : 0;
      const way = slipMm ? 'typedPd' : pick(['measure', 'measure', 'precise', 'typedPd']);
      person[way](daysAgo, {withEyes: uniform() < 0.5, slipMm});
    });
}

const LENSES = [{sph: -0.75}, {sph: -2}, {sph: -7}, {sph: 1, add: 2}];

/** Plays a history, and then does as the app advises. Gives what was said before and after, and the steps between. */
function play(seed) {
  const dice = diceOf(seed);
  const person = personOf(dice);
  const {profile, records, truth} = person;
  playHistory(person, dice);
  const eye = dice.pick(LENSES);
  const prescription = makePrescription({rightEye: eye, leftEye: eye});
  const orderNow = () => buildOrder({profile, pd: currentPd(records, profile, TODAY), prescription, today: TODAY});
  const offMm = (pd, field) => Math.abs(pd[field] - truth[field]);
  const outcomeOf = ({pd, verdict}) => {
    const fields = eye.add ? ['rightPdMm', 'leftPdMm'] : ['farPdMm'];
    const limitMm = eye.add ? 1 : Math.max(2.5, 6.7 / Math.abs(eye.sph));
    const isWrong = fields.some((field) => offMm(pd, field) > limitMm);
    return verdict?.closeEnough ? {isWrong, isProgressive: Boolean(eye.add), isMistyped: Boolean(pd.slipMm)} : null;
  };

  let order = orderNow();
  const before = outcomeOf(order);
  let steps = 0;
  for (; order.advice && steps < 30; steps++, order = orderNow()) {
    if (order.verdict?.records && dice.uniform() < 0.5) {
      const [right, wrong] = [...order.verdict.records].sort((a, b) => offMm(a, 'farPdMm') - offMm(b, 'farPdMm'));
      recordsSidingWith({wrong, right}, records, profile, TODAY).forEach((one) => (one.markedWrong = true));
    } else {
      person[order.advice](0);
    }
  }
  return {before, after: outcomeOf(order), steps};
}

const played = fc.sample(fc.integer({min: 1e6, max: 2e9}), {seed: 21, numRuns: PEOPLE, unbiased: true}).map(play);
const shareWrong = (outcomes) => outcomes.filter(({isWrong}) => isWrong).length / outcomes.length;

test.each(['before', 'after'])('"close enough" is wrong less than 1 time in 20, %s following the advice', (when) => {
  const passes = played.map((one) => one[when]).filter(Boolean);
  expect(passes.length).toBeGreaterThan(PEOPLE / 3);
  expect(shareWrong(passes)).toBeLessThan(0.05);
  expect(shareWrong(passes.filter(({isProgressive, isMistyped}) => isProgressive && !isMistyped))).toBeLessThan(0.05);
});

test('following the advice always ends, on a PD that is close enough', () => {
  expect(played.filter(({after}) => !after)).toEqual([]);
  expect(Math.max(...played.map(({steps}) => steps))).toBeLessThanOrEqual(12);
});
