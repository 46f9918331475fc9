import {fakeClipboard} from '@react-native-clipboard/clipboard';
import {fireEvent, screen, within} from '@testing-library/react-native';
import {fakeShare} from 'react-native-share';
import {describePhones} from '../../../../test/describePhones';
import {resetDisk} from '../../../../test/fakeDisk';
import {makeMeasurement, makePrescription, makeProfile, makeTypedPd} from '../../../../test/records';
import {find, press, renderApp, storedState} from '../../../../test/renderApp';
import {seedPhone} from '../../../../test/seedPhone';
import {selectActiveProfile, selectPrescriptions} from '../../../state';

const scan = (values) => makeMeasurement({farPdMm: 62.6, nearPdMm: 58.6, rightPdMm: 30.1, leftPdMm: 32.5, ...values});
const glasses = (values) => makePrescription({expiryDate: '2999-03-01', ...values});
const progressives = () =>
  glasses({
    purpose: 'progressive',
    rightEye: {sph: -2.25, cyl: -0.5, axis: 90, add: 1.5, horizontalPrism: 1.5, horizontalBase: 'in'},
    leftEye: {sph: 0.75, add: 1.75},
  });

async function openOrder(records) {
  seedPhone(records);
  await renderApp({onboarded: false, premium: true});
  await press('home.order');
  await find('order.verdict');
}

/** Each box as a screen reader names it, such as "Right (OD), Sph: −2.25", after checking that it shows that value. */
const boxes = () =>
  screen.queryAllByTestId(/^order\.copy\./).map((box) => {
    const spoken = (box.props['aria-label'] ?? box.props.accessibilityLabel).replace('Copy ', '');
    const [, label, value] = /([^,]+): (.+)$/.exec(spoken);
    expect(within(box).getByText(label.trim())).toBeVisible();
    expect(within(box).getByTestId(box.props.testID.replace('copy.', ''))).toHaveTextContent(value);
    return spoken;
  });

async function sharedText() {
  await press('order.share');
  return fakeShare.sheets.at(-1).message;
}

beforeEach(() => {
  resetDisk();
  fakeShare.reset();
});

describePhones('The order sheet', () => {
  test("lists the values in a shop's order, and copies each as a form takes it", async () => {
    await openOrder({measurements: [scan()], prescriptions: [progressives()]});
    expect(boxes()).toEqual([
      'Far PD: 62.5 mm',
      'Right eye PD (OD): 30.0 mm',
      'Left eye PD (OS): 32.5 mm',
      'Near PD at 400 mm: 58.5 mm',
      'Right (OD), Sph: −2.25',
      'Right (OD), Cyl: −0.50',
      'Right (OD), Axis: 90°',
      'Right (OD), Add: +1.50',
      'Right (OD), Horizontal prism: 1.50Δ base in',
      'Left (OS), Sph: +0.75',
      'Left (OS), Add: +1.75',
    ]);
    const copied = {rightSph: '-2.25', rightAxis: '90', rightHorizontalPrism: '1.50', farPd: '62.5', rightPd: '30'};
    for (const [id, text] of Object.entries(copied)) {
      await press(`order.${id}`);
      expect(fakeClipboard.text).toBe(text);
    }
    expect(await find('toast.text')).toHaveTextContent('Copied 30');
  });

  test('shares short plain text', async () => {
    await openOrder({
      profiles: [makeProfile({fullName: 'Maria del Sol'})],
      measurements: [makeTypedPd()],
      prescriptions: [glasses()],
    });
    expect((await sharedText()).split('\n')).toEqual([
      'Maria del Sol',
      '',
      'Glasses',
      'Right (OD): Sph -1.25, Cyl -0.50, Axis 90°',
      'Left (OS): Sph -1.50',
      'Expiry date: Mar 1, 2999',
      '',
      'Far PD: 62.0 mm',
      'Right eye PD (OD): 30.5 mm',
      'Left eye PD (OS): 31.5 mm',
      'Near PD at 400 mm: 58.0 mm',
      "To the nearest half millimetre, from a far PD of 62.0 mm (±1.0 mm) measured on Mar 14, 2026. Each eye's PD (±0.8 mm) follows the optician's values. The near PD is worked out from the far PD.",
      'An optician measured this PD. It was typed in from their paper.',
    ]);
  });
});

test('reading glasses take sphere plus add and only the near PD, in either cylinder sign', async () => {
  await openOrder({measurements: [scan()], prescriptions: [progressives()]});
  expect(await find('order.verdict')).toHaveTextContent(/progressive lenses allow 1.0\smm/);
  await press('order.lenses.reading');
  await find('order.changed.reading');
  await press('order.otherSign');
  expect(boxes()).toEqual([
    'Near PD at 400 mm: 58.5 mm',
    'Right near PD (OD): 28.0 mm',
    'Left near PD (OS): 30.5 mm',
    'Right (OD), Sph: −1.25',
    'Right (OD), Cyl: +0.50',
    'Right (OD), Axis: 180°',
    'Right (OD), Horizontal prism: 1.50Δ base in',
    'Left (OS), Sph: +2.50',
  ]);
  expect(await find('order.verdict')).toHaveTextContent(/they allow 3.6 mm/);
  expect(await sharedText()).toMatch(
    /Reading glasses.*Sph -1.25.*\n- Horizontal prism: 1.50Δ base in\nLeft.*already in the sphere.*other cylinder sign/s,
  );
});

test('a prescription for reading opens on its reading power, and an add for one eye alone is pointed out', async () => {
  const prescription = glasses({purpose: 'reading', rightEye: {sph: 0.5, add: 2}, leftEye: {sph: 0.5}});
  await openOrder({measurements: [makeMeasurement()], prescriptions: [prescription]});
  expect(boxes()).toEqual(['Near PD at 400 mm: 59.0 mm', 'Right (OD), Sph: +2.50', 'Left (OS), Sph: +0.50']);
  expect(await find('order.verdict')).toHaveTextContent(/Only one eye has an add/);
});

test('computer glasses take sphere plus intermediate add and the PD for a screen, and the choice is kept', async () => {
  const eye = {sph: -2, add: 2.25, intermediateAdd: 1.25};
  await openOrder({
    measurements: [makeTypedPd({nearPdMm: 58})],
    prescriptions: [glasses({rightEye: eye, leftEye: eye})],
  });
  const choices = screen.getAllByTestId(/^order\.lenses\./);
  ['Progressive', 'Distance', 'Reading', 'Computer'].forEach((name, index) =>
    expect(choices[index]).toHaveAccessibleName(name),
  );
  await press('order.lenses.computer');
  await find('order.changed.reading');
  // 62 × 600 / 627 is 59.3.
  expect(boxes()).toEqual([
    'Near PD at 600 mm: 59.5 mm',
    'Right near PD (OD): 29.5 mm',
    'Left near PD (OS): 30.0 mm',
    'Right (OD), Sph: −0.75',
    'Left (OS), Sph: −0.75',
  ]);
  expect(await sharedText()).toMatch(/Computer glasses.*near PD is worked out/s);
  expect(selectPrescriptions(await storedState())[0].chosenGlasses).toBe('computer');
});

test.each([
  ['one add', {purpose: 'progressive', rightEye: {sph: 1, add: 2}, leftEye: {sph: 1}}, /Only one eye has an add/],
  ['no add', {purpose: 'progressive'}, /need an add/],
  ['a blank eye', {leftEye: {}}, /The left eye has no values/],
])('a prescription with %s does not pass, and leads to the editor', async (_, values, sentence) => {
  await openOrder({measurements: [makeTypedPd()], prescriptions: [glasses(values)]});
  expect(await find('order.verdict')).toHaveTextContent(sentence);
  expect(screen.queryByTestId('order.verdict.pass')).toBeNull();
  expect(await sharedText()).toMatch(sentence);
  await press('order.editor');
  expect(await find('editor.save')).toBeVisible();
});

test("each eye's powers stand under that eye's name", async () => {
  await openOrder({prescriptions: [glasses({rightEye: {sph: -6.5}, leftEye: {sph: 1.25}})]});
  expect(await find('order.lenses')).toHaveTextContent(/Right \(OD\)Sph−6\.50Left \(OS\)Sph\+1\.25/);
});

test("an optician's far PD gives a near PD for the reading distance in Settings", async () => {
  await openOrder({measurements: [makeTypedPd()], settings: {readingDistanceMm: 300}});
  // 62 × 300 / 327 is 56.9.
  expect(boxes()).toContain('Near PD at 300 mm: 57.0 mm');
});

test('a scan will do for −1.00', async () => {
  const eye = {sph: -1};
  await openOrder({measurements: [scan()], prescriptions: [glasses({rightEye: eye, leftEye: eye})]});
  expect(await find('order.verdict')).toHaveTextContent(/is close enough for these lenses/);
  expect(screen.getByTestId('order.verdict.pass')).toBeVisible();
  expect(screen.queryByTestId('order.remedy')).toBeNull();
});

test("for a child's −7.00 the leading action is a precise measurement, and the active profile stays", async () => {
  const kim = makeProfile({name: 'Kim'});
  const eye = {sph: -7};
  await openOrder({
    profiles: [makeProfile(), kim],
    measurements: [scan({profileId: kim.id})],
    prescriptions: [glasses({profileId: kim.id, rightEye: eye, leftEye: eye})],
  });
  expect(await find('order.verdict')).toHaveTextContent('Glasses need a PD, and there is none yet.');
  expect(screen.getByTestId('order.share')).toBeDisabled();
  await press('order.profile');
  await press(`order.profile.${kim.id}`);
  expect(await find('order.verdict')).toHaveTextContent(/not close enough.*allow 2.5 mm/);
  expect(await sharedText()).toMatch(/^Kim.*not close enough/s);
  await press('order.remedy');
  await find('precise.start');
  expect(screen.getByText(/Kim/)).toBeOnTheScreen();
  expect(selectActiveProfile(await storedState()).name).toBe('Me');
});

test('contact lenses have no PD, and options do not carry over to another prescription', async () => {
  const lens = {sph: -3, cyl: -0.75, axis: 180, addLevel: 'HIGH', baseCurve: 8.6, diameter: 14, brand: 'Example'};
  const contacts = glasses({kind: 'contacts', issueDate: '2026-01-01', rightEye: lens, leftEye: {}});
  await openOrder({measurements: [scan()], prescriptions: [progressives(), contacts]});
  await press('order.otherSign');
  await press('order.prescription');
  await fireEvent.press(screen.getByRole('radio', {name: /Contacts/}));
  expect(boxes().map((box) => box.replace('Right (OD), ', ''))).toEqual([
    'Power: −3.00',
    'Cyl: −0.75',
    'Axis: 180°',
    'Add: HIGH',
    'Base curve (BC): 8.6',
    'Diameter (DIA): 14.0',
    'Brand: Example',
  ]);
  expect(await find('order.verdict')).toHaveTextContent('Contact lenses need no PD.');
  expect(await sharedText()).not.toContain('PD');
});

test('the sample face and an expired prescription are named, on the sheet and in its text', async () => {
  const eye = {sph: -1};
  await openOrder({
    measurements: [scan({sample: true})],
    prescriptions: [glasses({issueDate: null, expiryDate: '2021-02-03', rightEye: eye, leftEye: eye})],
  });
  expect(await find('order.verdict')).toHaveTextContent(/Do not order/);
  expect(await find('order.fault')).toHaveTextContent(/expired on Feb 3, 2021/);
  expect(await find('order.editor')).toHaveTextContent(/Add prescription/);
  expect(await sharedText()).toMatch(/^Me\n.*Do not order.*\n.*expired on Feb 3, 2021/);
});

test('a failed share is told', async () => {
  await openOrder({measurements: [scan()]});
  fakeShare.answer = new Error('No activity found');
  await sharedText();
  expect(await find('toast.text')).toHaveTextContent('Sharing failed. Try again.');
});

test("a contact lens's add is copied with its design letter", async () => {
  await openOrder({prescriptions: [glasses({kind: 'contacts', rightEye: {sph: -3, add: 2, addDesign: 'N'}})]});
  await press('order.rightAdd');
  expect(fakeClipboard.text).toBe('+2.00 N');
});

test('progressives say that they need a fitting height, and lead to the frame page', async () => {
  await openOrder({measurements: [makeTypedPd()], prescriptions: [progressives()]});
  expect(await find('order.frame')).toHaveTextContent(/also need a fitting height/);
  await press('order.frame');
  expect(await find('frame.size')).toBeVisible();
});

test('the chosen frame, index and fitting heights are shown and shared', async () => {
  const chosen = {
    frame: {lensWidthMm: 52, bridgeMm: 18, armMm: 140, lensHeightMm: null},
    lensIndex: 1.67,
    fittingHeights: {source: 'measured', rightMm: 21.5, leftMm: 22, errorMm: 2, frameSize: '52-18'},
  };
  await openOrder({measurements: [makeTypedPd()], prescriptions: [{...progressives(), ...chosen}]});
  const facts = /52.18.140.*1\.67.*Right \(OD\) 21\.5 mm.*Left \(OS\) 22\.0 mm.*2\.0 mm/s;
  expect(await find('order.frame')).toHaveTextContent(facts);
  expect(await sharedText()).toMatch(facts);
  expect(screen.queryByText(/also need a fitting height/)).toBeNull();
});
