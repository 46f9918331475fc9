import escapeHtml from 'escape-html';
import fc from 'fast-check';
import {makeMeasurement, makePrescription} from '../../../../test/records';
import {reportLanguage} from '../../../../tools/report/language';
import {expectedErrorMm} from '../../optics/ExpectedError';
import {A4} from '../Paper';
import {buildReportHtml} from '../ReportHtml';
import {readReportPhotos} from '../ReportPhotos';

const PHOTO = {uri: 'data:image/jpeg;base64,AAAA', width: 400, height: 300};
const ENGLISH = reportLanguage('en');

const build = ({name = 'Me', measurement, prescription, now = new Date(2027, 0, 6, 23, 59)} = {}) =>
  buildReportHtml(
    {
      profile: {name},
      measurement: makeMeasurement(measurement),
      prescription: makePrescription(prescription),
      photos: {eyes: PHOTO, front: PHOTO, back: PHOTO},
      paper: A4,
      now,
    },
    ENGLISH,
  );
const textOf = (changes) =>
  build(changes)
    .replace(/<style>[^]*<\/style>|<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');

test('PD has one decimal, its unit and the reading distance', () => {
  const text = textOf({measurement: {farPdMm: 63, nearPdMm: 58.5, readingDistanceMm: 350}});
  expect(text).toContain('Far PD Near PD at 350 mm Both eyes (OU) 63.0 mm 58.5 mm');
});

test('a PD for each eye is printed only when it was measured', () => {
  expect(textOf({measurement: {rightPdMm: 30, leftPdMm: 32.8}})).toContain('Right (OD) 30.0 mm — Left (OS) 32.8 mm —');
  expect(textOf()).not.toMatch(/\(O[DS]\) [\d.]+ mm/);
});

test.each([
  ['average', /assumes an average iris/],
  ['card', /calibrated with a card/],
  ['knownPd', /calibrated with an optician/],
])('the %s scale is named with its own error', (scaleMethod, wording) => {
  const text = textOf({measurement: {scaleMethod}});
  expect(text).toMatch(wording);
  expect(text).toContain(`within ${expectedErrorMm(makeMeasurement({scaleMethod})).toFixed(1)} mm`);
});

test.each([
  [{measurement: {manuallyAdjusted: true}}, 'adjusted by hand'],
  [{measurement: {gaze: 'phone'}}, 'was added to give the far PD'],
  [{measurement: {sample: true}}, 'Do not order lenses'],
  [{prescription: {kind: 'contacts'}}, 'contact lens prescription'],
  [{prescription: {backPhotoUri: null}}, 'The back was not photographed'],
  [{prescription: {expiryDate: '2027-01-05'}}, 'Expired'],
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

test('a signed number in a right-to-left note keeps its sign ahead', () => {
  const html = build({prescription: {note: 'القديمة -1.25 و +٢٫٥ في 2024-03'}});
  expect(html).toContain('القديمة <span dir="ltr">-1.25</span> و <span dir="ltr">+٢٫٥</span> في 2024-03<');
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
  const filled = (text) => build({name: text, measurement: {note: text}, prescription: {note: text}});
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
      expect(html.split(`>${escapeHtml(text)}<`)).toHaveLength(5);
    }),
  );
});
