import {dayOf} from '../../js/domain/calendar/Days';
import {makeEye, makeTypedPd} from '../../test/records';
import {CONTACTS} from './sampleReport';

const fill = (text, length) => Array.from(text.repeat(length)).slice(0, length).join('');

const PROSE = 'Measured in the morning, with my glasses off, for the lenses that I wear at work. ';
const ARABIC = 'تم القياس في الصباح من دون نظارة، والعدسات -1.25 مطلوبة للقراءة والعمل على الحاسوب. ';
const JAPANESE = '朝、眼鏡を外して測定しました。仕事用の遠近両用レンズを注文する予定です。';
export const AWKWARD_TEXT = `<img src=x onerror=alert(1)> O'Neil & "Sons" ../../x {{count}} $t(home.title) .*`;

const STRONGEST_EYE = makeEye({
  sph: -19.75,
  cyl: -10,
  axis: 180,
  add: 4,
  intermediateAdd: 2.25,
  horizontalPrism: 10,
  horizontalBase: 'out',
  verticalPrism: 10,
  verticalBase: 'down',
});

/** Everything that can lengthen the first page, at once. The longest notes that stay there have 120 characters. */
function fullest(name, text, noteLength = 120) {
  const note = `${fill(text, noteLength - 3)}END`;
  return {
    profile: {fullName: fill(name, 80)},
    measurement: {note, sample: true, gaze: 'phone', gazeAnswered: true, manuallyAdjusted: true},
    prescription: {
      note,
      prescriber: fill(name, 80),
      issueDate: '2020-09-28',
      expiryDate: '2021-09-28',
      rightEye: STRONGEST_EYE,
      leftEye: STRONGEST_EYE,
      frame: {lensWidthMm: 51, bridgeMm: 18, armMm: 140, lensHeightMm: 26.5},
    },
  };
}

const JAPANESE_TEXT = fullest('東京都千代田区', JAPANESE);
const LONG_BRAND = {...CONTACTS.rightEye, brand: fill('Example Oxygen Daily ', 80)};
const BLANK_EYE = makeEye();
const TWELVE_MEGAPIXELS = 4120;

/** Changes to the sample records that strain the layout. `sheets` shapes the photos; `missing` names lost files. */
export const HARD_CASES = {
  'long names and two notes': fullest('Maximiliana Wolfeschlegel-', PROSE),
  'Arabic text': fullest('مريم عبد الرحمن ', ARABIC),
  'Japanese text': JAPANESE_TEXT,
  'one long word': fullest('W', 'W'),
  emoji: fullest('👓', '👓'),
  'reading glasses that lack an add, and PDs that disagree': {
    ...JAPANESE_TEXT,
    measurement: {...JAPANESE_TEXT.measurement, sample: false},
    measurements: [makeTypedPd({farPdMm: 48, rightPdMm: null, leftPdMm: null, measuredOn: dayOf(new Date())})],
    prescription: {...JAPANESE_TEXT.prescription, chosenGlasses: 'reading', leftEye: {...STRONGEST_EYE, add: null}},
    sheets: {front: {portrait: true}, back: {portrait: true}},
  },
  'contact lenses with a long brand': {
    ...fullest('Maximiliana ', PROSE),
    prescription: {...CONTACTS, rightEye: LONG_BRAND, leftEye: LONG_BRAND},
  },
  'text that looks like code': {
    profile: {fullName: '<b>$t(home.title)</b> {{count}} & "مريم"'},
    measurement: {note: AWKWARD_TEXT},
  },
  'upright 12-megapixel photos': {
    sheets: {front: {portrait: true, longSide: TWELVE_MEGAPIXELS}, back: {portrait: true, longSide: TWELVE_MEGAPIXELS}},
  },
  '12-megapixel photos in both orientations': {
    sheets: {front: {portrait: true, longSide: TWELVE_MEGAPIXELS}, back: {longSide: TWELVE_MEGAPIXELS}},
  },
  'a cylinder alone and no back photo': {
    sheets: {front: {portrait: true}},
    prescription: {
      rightEye: makeEye({cyl: -0.75, axis: 180}),
      leftEye: BLANK_EYE,
      issueDate: null,
      backPhotoUri: null,
    },
  },
  'missing photos and no typed values': {
    missing: ['face.jpg', 'back.jpg'],
    prescription: {rightEye: BLANK_EYE, leftEye: BLANK_EYE},
  },
};

/** Notes that get a page of their own. */
export const LONG_NOTES = {
  prose: fullest('Mo ', PROSE, 500),
  Arabic: fullest('Mo ', ARABIC, 500),
  emoji: fullest('Mo ', '👓', 500),
  'a line for each letter': fullest('Mo ', 'a\n\nb\n', 500),
  'nine wide lines': fullest('Mo ', `${'W\n'.repeat(8)}${'👓'.repeat(480)}`, 500),
};

/** Applies a case to the sample records, as a real measurement unless it says otherwise. */
export function withCase(records, {profile, measurement, measurements, prescription, missing = []}) {
  return {
    ...records,
    profile: {...records.profile, ...profile},
    measurement: {...records.measurement, sample: false, ...measurement},
    measurements,
    prescription: {...records.prescription, ...prescription},
    files: {...records.files, ...Object.fromEntries(missing.map((name) => [name, null]))},
  };
}

/** Strings 40% longer, as a wordy translation makes them. */
export function lengthen(strings) {
  if (typeof strings !== 'string') {
    return Object.fromEntries(Object.entries(strings).map(([key, value]) => [key, lengthen(value)]));
  }
  const extra = Math.ceil(0.4 * strings.replace(/\{\{\w+\}\}/g, '').length);
  return strings + fill('en gesamte', extra);
}
