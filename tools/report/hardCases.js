const fill = (text, length) => Array.from(text.repeat(length)).slice(0, length).join('');
const note = (text) => `${fill(text, 497)}END`;

const PROSE = 'Measured in the morning, with my glasses off, for the lenses that I wear at work. ';
const ARABIC = 'تم القياس في الصباح من دون نظارة، والعدسات -1.25 مطلوبة للقراءة والعمل على الحاسوب. ';
const JAPANESE = '朝、眼鏡を外して測定しました。仕事用の遠近両用レンズを注文する予定です。';
export const AWKWARD_TEXT = `<img src=x onerror=alert(1)> O'Neil & "Sons" ../../x {{count}} $t(home.title) .*`;

/** Everything that can lengthen the first page, at once. */
const fullest = (name, text) => ({
  profile: {name: fill(name, 40)},
  measurement: {
    note: note(text),
    sample: true,
    gaze: 'phone',
    manuallyAdjusted: true,
    rightPdMm: 31.2,
    leftPdMm: 31.6,
    noseBridge: {x: 480, y: 587},
  },
  prescription: {note: note(text), kind: 'contacts', issueDate: '2020-09-28', expiryDate: '2021-09-28'},
});

const BLANK_EYE = {sph: null, cyl: null, axis: null, add: null};
const TWELVE_MEGAPIXELS = 4120;

/** Changes to the sample records that strain the layout. `sheets` shapes the photos; `missing` names lost files. */
export const HARD_CASES = {
  'a long name and two long notes': fullest('Maximiliana Wolfeschlegel-', PROSE),
  'Arabic text': fullest('مريم عبد الرحمن ', ARABIC),
  'Japanese text': fullest('東京都千代田区', JAPANESE),
  'one long word': fullest('W', 'W'),
  'many line breaks': fullest('Mo ', 'a\n\nb\n'),
  emoji: fullest('👓', '👓'),
  'text that looks like code': {
    profile: {name: '<b>$t(home.title)</b> {{count}} & "مريم"'},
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
      rightEye: {...BLANK_EYE, cyl: -0.75, axis: 180},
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

/** Applies a case to the sample records, as a real measurement unless it says otherwise. */
export function withCase(records, {profile, measurement, prescription, missing = []}) {
  return {
    ...records,
    profile: {...records.profile, ...profile},
    measurement: {...records.measurement, sample: false, ...measurement},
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
