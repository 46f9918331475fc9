import escapeHtml from 'escape-html';
import fc from 'fast-check';
import {makeMeasurement, makePrescription, makeProfile, makeTypedPd} from '../../../../test/records';
import {reportLanguage} from '../../../../tools/report/language';
import {expectedErrorMm} from '../../optics/ExpectedError';
import {A4} from '../Paper';
import {buildReportHtml} from '../ReportHtml';
import {readReportPhotos} from '../ReportPhotos';

const PHOTO = {uri: 'data:image/jpeg;base64,AAAA', width: 400, height: 300};
const ENGLISH = reportLanguage('en');

const build = ({profile, typed, measurement, measurements, prescription} = {}) =>
  buildReportHtml(
    {
      profile: makeProfile(profile),
      measurement: measurement === null ? null : typed ? makeTypedPd(typed) : makeMeasurement(measurement),
      measurements,
      prescription: makePrescription(prescription),
      photos: {eyes: PHOTO, front: PHOTO, back: PHOTO},
      paper: A4,
      today: '2027-01-06',
      readingDistanceMm: 400,
    },
    ENGLISH,
  );
const wordsOf = (html) =>
  html
    .replace(/<\/?span[^>]*>/g, '')
    .replace(/<style>[^]*<\/style>|<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');
const textOf = (changes) => wordsOf(build(changes));
const pagesOf = (changes) =>
  build(changes)
    .split(/<div class="page[^"]*">/)
    .slice(1)
    .map(wordsOf);

test('the person is named in full, with their date of birth', () => {
  const text = textOf({profile: {fullName: 'Maria del Sol', birthDate: '1974-05-23'}});
  expect(text).toContain('Name Maria del Sol Date of birth May 23, 1974 Report date Jan 6, 2027');
  expect(text).not.toMatch(/\bMe\b/);
});

const [GIVEN, MEASURED, WORKED] = ['from an optician', 'measured by the app', 'worked out'];
const bothEyes = (eye, more) => ({rightEye: eye, leftEye: eye, ...more});

test('the exact PD stands beside the one to order, and the near one names its distance', () => {
  const text = textOf({measurement: {farPdMm: 62.8, nearPdMm: 58.3, readingDistanceMm: 350}});
  expect(text).toContain(
    `Far PD Near PD at 350 mm To order Far PD Both eyes (OU) 62.8 mm ${MEASURED} 58.3 mm ${WORKED} 63.0 mm`,
  );
});

test('each eye has its PDs and its error, only when it was measured', () => {
  const text = textOf({measurement: {rightPdMm: 30, leftPdMm: 32.8}});
  expect(text).toContain(`Right (OD) 30.0 mm ${MEASURED} 28.1 mm ${WORKED} 30.0 mm Left (OS) 32.8 mm`);
  expect(text).toMatch(/Each eye&#39;s PD \(±3\.\d mm\)/);
  expect(textOf()).not.toMatch(/\(O[DS]\) [\d.]+ mm|Each eye/);
});

test('an optician is credited with only what they gave, and their PD has no picture', () => {
  const [worked, given] = [{}, {nearPdMm: 59}].map((typed) => textOf({typed}));
  expect(worked).toContain(`Near PD at 400 mm To order Far PD Both eyes (OU) 62.0 mm ${GIVEN} 58.1 mm ${WORKED}`);
  expect(given).toContain(`62.0 mm ${GIVEN} 59.0 mm ${GIVEN} 62.0 mm Right (OD) 30.5 mm ${GIVEN} 29.0 mm ${WORKED}`);
  expect(given).not.toMatch(/camera|Near PD at/);
  expect(build({typed: {}}).match(/<img/g)).toHaveLength(2);
});

test("an optician's 31.75 is 31.8 for both eyes, as its own page shows it", () => {
  expect(textOf({typed: {farPdMm: 63.5, rightPdMm: 31.75, leftPdMm: 31.75}})).toMatch(/\(OD\) 31.8 mm.*\(OS\) 31.8 mm/);
});

test("an optician's total that scans have split says which is which", () => {
  const measurements = [makeMeasurement({farPdMm: 62, rightPdMm: 30, leftPdMm: 32})];
  const text = textOf({typed: {rightPdMm: null, leftPdMm: null}, measurements});
  expect(text).toMatch(new RegExp(`\\(OU\\) 62.0 mm ${GIVEN}.*\\(OD\\) 30.0 mm ${MEASURED}`));
});

test('a PD that disagrees with another names both, and hides no other fault', () => {
  const measurements = [makeTypedPd({farPdMm: 68, rightPdMm: null, leftPdMm: null, measuredOn: '2026-09-01'})];
  expect(textOf({typed: {}, measurements})).toContain('62.0 mm from Mar 14, 2026, and 68.0 mm from Sep 1, 2026');
  expect(textOf({typed: {}, measurements, prescription: {leftEye: {}}})).toMatch(/disagree.*left eye has no values/);
});

test('a precise measurement has its own error, and no word or ring of an iris', () => {
  const html = build({measurement: {totalFrom: 'card', solvedErrorMm: 1.1}});
  expect(wordsOf(html)).toMatch(/within 1.1 mm.*card/);
  expect(html).not.toMatch(/iris|line ring/);
});

test.each([
  ['reading', 'Reading glasses', '+1.00', 'Near PD at 400 mm To order Near PD', '58.0'],
  ['computer', 'Computer glasses', '+0.25', 'Near PD at 600 mm To order Near PD', '59.5'],
  ['distance', 'Distance glasses', '−1.00', 'Near PD at 400 mm To order Far PD', '62.0'],
])('%s glasses are on page 1 as ordered, and on page 2 as written', (chosenGlasses, title, sph, heading, pd) => {
  const prescription = bothEyes({sph: -1, add: 2, intermediateAdd: 1.25}, {chosenGlasses});
  const [first, second] = pagesOf({typed: {}, prescription});
  expect(first).toContain(`Prescription ${title}`);
  expect(first).toContain(`Right (OD) ${sph} — — — Left`);
  expect(first).toContain(heading);
  expect(first).toContain(`${WORKED} ${pd} mm Right (OD)`);
  expect(second).toMatch(/As written.*Right \(OD\) −1.00 — — \+2.00 \+1.25/);
});

describe('the frame', () => {
  const frame = {lensWidthMm: 50, bridgeMm: 18, armMm: 140, lensHeightMm: 36};
  const fittingHeights = {source: 'measured', rightMm: 21, leftMm: 21.5, errorMm: 2.2, frameSize: '50-18'};
  const textWith = (choices) => textOf({typed: {}, prescription: bothEyes({sph: -4, add: 2}, choices)});

  test('is printed with its index and its fitting heights', () => {
    expect(textWith({frame, fittingHeights})).toContain(
      `Frame size 50-18-140 Lens height 36 mm Lens index 1.60 ${WORKED} Fitting height · Right (OD) 21.0 mm ` +
        'Fitting height · Left (OS) 21.5 mm Fitting height Measured from a photo, very likely within 2.2 mm.',
    );
    expect(textWith({frame, lensIndex: 1.74})).toContain('Lens index 1.74 Fitting');
    expect(textOf()).not.toContain('Frame');
  });

  test.each([
    [{}, 'also need a fitting height'],
    [{frame: {...frame, lensWidthMm: 52}, fittingHeights}, 'also need a fitting height'],
    [{frame, fittingHeights: {...fittingHeights, rightMm: 13}}, 'too shallow'],
    [{frame, fittingHeights: {...fittingHeights, source: 'sample'}}, 'Do not order'],
  ])('with %j says "%s"', (choices, words) => {
    expect(textWith(choices)).toContain(words);
    expect(textWith({frame, fittingHeights})).not.toContain(words);
  });
});

test('the PD is judged against the lenses', () => {
  const eye = {sph: -7};
  expect(textOf({prescription: {rightEye: eye, leftEye: eye}})).toMatch(/not close enough.*allow 2.5 mm/);
  expect(textOf({typed: {}, prescription: {rightEye: eye, leftEye: eye}})).toContain('is close enough');
});

test('glasses are printed with every stored value', () => {
  const text = textOf({
    prescription: {
      purpose: 'progressive',
      prescriber: 'Dr Example',
      vertexMm: 12.5,
      rightEye: {sph: -2, add: 2, intermediateAdd: 1, horizontalPrism: 1.5, horizontalBase: 'in'},
      leftEye: {balance: true, verticalPrism: 0.5, verticalBase: 'down'},
    },
  });
  expect(text).toContain('Prescription Progressive glasses Prescriber Dr Example Vertex distance 12.5 mm');
  expect(text).toContain(
    'Sph Cyl Axis Add Intermediate add Horizontal prism Vertical prism ' +
      'Right (OD) −2.00 — — +2.00 +1.00 1.50Δ base in — Left (OS) Balance — — — — — 0.50Δ base down',
  );
});

test('two prisms in one eye each keep their own base', () => {
  const rightEye = {sph: -2, horizontalPrism: 2, horizontalBase: 'out', verticalPrism: 1, verticalBase: 'up'};
  expect(textOf({prescription: {rightEye}})).toContain('Right (OD) −2.00 — — — 2.00Δ base out 1.00Δ base up Left');
});

test('contact lenses have their own table, and need no PD', () => {
  const lens = {sph: -3, baseCurve: 8.6, diameter: 14, brand: 'Example Daily'};
  const rightEye = {...lens, add: 2, addDesign: 'D'};
  const text = textOf({
    measurement: null,
    prescription: {kind: 'contacts', rightEye, leftEye: {...lens, addLevel: 'LOW'}},
  });
  expect(text).toContain(
    'Power Cyl Axis Add Base curve (BC) Diameter (DIA) Brand Right (OD) −3.00 — — +2.00 D 8.6 14.0 Example Daily ' +
      'Left (OS) −3.00 — — LOW 8.6 14.0 Example Daily',
  );
  expect(text).not.toContain('PD');
});

test('a short note stands beside its record, and a long one on a last page', () => {
  const long = 'Many words. '.repeat(20).trim();
  const pages = pagesOf({measurement: {note: ' one\r\n\r\ntwo '}, prescription: {note: long}});
  expect(pages[0]).toMatch(/Note one two Prescription.*Note See page 3\./);
  expect(pages[2]).toContain(`Prescription · Note Me ${long}`);
  expect(pagesOf({measurement: {note: 'one'}})).toHaveLength(2);
});

test('no word of a note is lost', () => {
  const words = fc.array(fc.constantFrom('word ', 'ימין ', '-1.25 ', '\n', '眼鏡 '), {maxLength: 90, size: 'max'});
  fc.assert(
    fc.property(words, (parts) => {
      const note = `start ${parts.join('')}`;
      expect(textOf({prescription: {note}}).replace(/• /g, '')).toContain(note.replace(/\s+/g, ' '));
    }),
    {seed: 1},
  );
});

test.each([
  ['card', /calibrated with a card/],
  ['knownPd', /calibrated with an optician/],
])("the %s scale is named with its own error, while it is the person's", (method, wording) => {
  const scale = {irisMm: 11.9, scaleError: 0.009};
  const measurement = {...scale, scaleMethod: method};
  const profile = {calibration: {...scale, method}};
  const text = textOf({measurement, profile});
  expect(text).toMatch(wording);
  expect(text).toContain(`within ${expectedErrorMm(makeMeasurement(measurement)).toFixed(1)} mm`);
  expect(textOf({measurement})).not.toMatch(wording);
  expect(textOf()).toMatch(/Source Measured with a camera.*assumes an average iris/);
});

test.each([
  [{measurement: {manuallyAdjusted: true}}, 'adjusted by hand'],
  [{measurement: {gaze: 'phone'}}, 'Eyes on the phone'],
  [{measurement: {gazeAnswered: true}}, escapeHtml(ENGLISH.t('pd.gazeAnswered'))],
  [{measurement: {markedWrong: true}}, 'marked as wrong'],
  [{prescription: {leftEye: {}}}, 'The left eye has no values'],
  [{measurement: {sample: true}}, 'Do not order lenses'],
  [{prescription: {kind: 'contacts'}}, 'contact lens prescription'],
  [{prescription: {backPhotoUri: null}}, 'The back was not photographed'],
  [{prescription: {expiryDate: '2027-01-05'}}, 'Expired'],
  [{prescription: {replaced: true}}, 'Replaced'],
])('only %j says "%s"', (changes, words) => {
  expect(textOf(changes)).toContain(words);
  expect(textOf()).not.toContain(words);
});

test('a prescription is valid through its last day, and dates name their month', () => {
  const text = textOf({prescription: {issueDate: '2026-03-04', expiryDate: '2027-01-06'}});
  expect(text).toContain('Issue date Mar 4, 2026 Expiry date Jan 6, 2027');
  expect(text).not.toContain('Expired');
});

test('a zero sphere differs from a blank one, and a cylinder alone is printed', () => {
  const rightEye = {sph: 0, cyl: null, axis: null, add: 2};
  const leftEye = {sph: null, cyl: -0.75, axis: 5, add: null};
  expect(textOf({prescription: {rightEye, leftEye}})).toContain('Right (OD) +0.00 — — +2.00 Left (OS) — −0.75 5° —');
});

test('the markers sit on the pupils of the cropped photo', async () => {
  const measurement = makeMeasurement({rightPupil: {x: 20, y: 600}, leftPupil: {x: 300, y: 620}});
  const {photos} = await readReportPhotos({measurement}, async (_, options) => options);
  const {crop} = photos.eyes;
  const html = build({measurement});
  const [width, height] = html.match(/class="frame" style="width:(\d+)px;height:(\d+)px/).slice(1);
  const rings = [...html.matchAll(/mark line ring" style="left:(-?\d+)px;top:(-?\d+)px;width:(\d+)px/g)];
  [measurement.rightPupil, measurement.leftPupil].forEach((pupil, index) => {
    const [left, top, size] = rings[index].slice(1).map(Number);
    const x = (crop.x + (crop.width * (left + size / 2)) / width) * measurement.photoWidth;
    const y = (crop.y + (crop.height * (top + size / 2)) / height) * measurement.photoHeight;
    expect(Math.hypot(x - pupil.x, y - pupil.y)).toBeLessThan(2);
  });
});

test('names and notes stay text, and nothing is loaded from outside', () => {
  const tagsOf = (html) => html.match(/<\/?\w+/g);
  const filled = (text) =>
    build({profile: {name: text}, measurement: {note: text}, prescription: {note: text, prescriber: text}});
  const plain = filled('x');
  expect(plain.match(/(src|href)="(?!data:)|url\(|@import|<script|<link/)).toBeNull();

  const unit = fc.constantFrom(
    '<img src=x onerror=alert(1)>',
    'O\'Neil & "Sons"',
    '{{count}}',
    '$t(common.save)',
    '$&',
  );
  fc.assert(
    fc.property(fc.string({unit, minLength: 1, maxLength: 3}), (text) => {
      const html = filled(text);
      expect(tagsOf(html)).toEqual(tagsOf(plain));
      expect(html.split(`>${escapeHtml(text)}<`)).toHaveLength(6);
    }),
  );
});
