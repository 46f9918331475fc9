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

const build = ({profile, typed, measurement, prescription} = {}) =>
  buildReportHtml(
    {
      profile: makeProfile(profile),
      measurement: measurement === null ? null : typed ? makeTypedPd(typed) : makeMeasurement(measurement),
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
const pagesOf = (changes) => build(changes).split('<div class="page">').slice(1).map(wordsOf);

test('the person is named in full, with their date of birth', () => {
  const text = textOf({profile: {fullName: 'Maria del Sol', birthDate: '1974-05-23'}});
  expect(text).toContain('Name Maria del Sol Date of birth May 23, 1974 Report date Jan 6, 2027');
  expect(text).not.toMatch(/\bMe\b/);
});

test('PD has one decimal, its unit and the reading distance', () => {
  const text = textOf({measurement: {farPdMm: 63, nearPdMm: 58.5, readingDistanceMm: 350}});
  expect(text).toContain('Far PD Near PD at 350 mm Both eyes (OU) 63.0 mm 58.5 mm');
});

test('each eye has a far and a near PD, only when it was measured', () => {
  expect(textOf({measurement: {rightPdMm: 30, leftPdMm: 32.8}})).toContain(
    'Right (OD) 30.0 mm 28.1 mm Left (OS) 32.8 mm 30.7 mm',
  );
  expect(textOf()).not.toMatch(/\(O[DS]\) [\d.]+ mm/);
});

test("an optician's PD says so, has no picture, and tells a given near PD from a worked one", () => {
  const [worked, given] = [{}, {nearPdMm: 59}].map((typed) => textOf({typed}));
  expect(worked).toMatch(/Near PD at 400 mm Both eyes \(OU\) 62.0 mm 58.1 mm.*An optician measured.*worked out/);
  expect(given).toContain('Far PD Near PD Both eyes (OU) 62.0 mm 59.0 mm Right (OD) 30.5 mm 29.0 mm');
  expect(given).not.toMatch(/worked out|front camera/);
  expect(build({typed: {}}).match(/<img/g)).toHaveLength(2);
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
  expect(textOf()).toMatch(/Source Measured with a front camera.*assumes an average iris/);
});

test.each([
  [{measurement: {manuallyAdjusted: true}}, 'adjusted by hand'],
  [{measurement: {gaze: 'phone'}}, 'Eyes on the phone'],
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
