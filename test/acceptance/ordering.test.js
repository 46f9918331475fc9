// Two wearers go from a fresh install to a PDF that a lab could cut from, on the real screens.
import {screen} from '@testing-library/react-native';
import {IN_FRAME, setLensBottoms} from '../../js/screens/FittingHeight/__tests__/support';
import {newPhone, shareReport} from '../../js/screens/Report/__tests__/support';
import {leanPhoneBack} from '../fakeGravity';
import {find, press, renderApp, type} from '../renderApp';
import {restart, restartFromBackup} from '../restart';
import {alignFace, captureFace} from '../scanFace';
import {eventually, inDays, pickPhoto, save} from '../vaultUser';

async function pressAll(...controls) {
  for (const control of controls) {
    await press(control);
  }
}

/** Installs the app, buys Premium, and pastes a prescription with its PD. Ends on the frame page. */
async function startWithPaper(values) {
  newPhone();
  await renderApp({onboarded: false});
  await pressAll('onboarding.next', 'onboarding.next', 'onboarding.next', 'home.vault');
  await find('paywall.buy');
  await eventually(() => expect(screen.getByTestId('paywall.buy')).toBeEnabled());
  await pressAll('paywall.buy', 'vault.add', 'editor.paper', 'editor.paste');
  await type('paste.text', `${values}\nExam date ${inDays(0)}\nExpires ${inDays(400)}`);
  await pressAll('paste.read', 'paste.apply');
  await pickPhoto('front');
  await save();
  await pressAll('bar.back', 'home.order');
  expect(await find('order.verdict.pass')).toBeOnTheScreen();
  await press('order.frame');
}

/** The PDF has all of `parts`: now, after a restart, and on a new phone that was restored from a backup. */
async function expectLastingPdf(parts) {
  const steps = [
    () => pressAll('frame.done', 'order.report'),
    () => restart().then(() => press('home.report')),
    () => restartFromBackup({premium: true}).then(() => press('home.report')),
  ];
  for (const openReport of steps) {
    await openReport();
    const {text} = await shareReport();
    [...parts, 'Page 2 of 2'].forEach((part) => expect(text).toMatch(part));
    expect(text).not.toMatch(/not close enough|also need|too shallow|Do not order/);
  }
}

test('a progressive wearer measures fitting heights in their frame', async () => {
  await startWithPaper('OD +1.25 -0.50 x 90\nOS +1.00 DS\nADD +2.25 OU\nPD 31/32');
  await type('frame.size', '50□18-140');
  await type('frame.lensHeight', '36');
  await pressAll('frame.fitting', 'fitting.measure');
  leanPhoneBack(0);
  await alignFace(IN_FRAME);
  await captureFace(IN_FRAME);
  await setLensBottoms(IN_FRAME);
  await pressAll('fitting.review.save', 'fitting.done');

  await expectLastingPdf([
    'Progressive glasses',
    'Right (OD) +1.25 −0.50 90° +2.25 Left (OS) +1.00 — — +2.25',
    /Right \(OD\) 31.0 mm from an optician [\d.]+ mm worked out 31.0 mm/,
    'Frame size 50-18-140 Lens height 36 mm Lens index 1.50',
    /Right \(OD\) 2(0\.[5-9]|1\.[0-5]) mm Fitting height · Left \(OS\) 2(0\.[5-9]|1\.[0-5]) mm/,
    'Measured from a photo, very likely within 2.2 mm',
  ]);
}, 180000);

test('a −6.50 wearer with a narrow PD is steered to a smaller frame', async () => {
  await startWithPaper('OD -6.50 DS\nOS -6.50 DS\nPD 58');
  await type('frame.size', '54-18-145');
  expect(await find('frame.thickness.150')).toHaveTextContent('10.8 mm');
  expect(await find('frame.verdict')).toHaveTextContent(/is wide for the PD.*such as 47-\u206016/);
  await type('frame.size', '47 16 140');
  expect(await find('frame.verdict')).toHaveTextContent(/suits/);
  await press('frame.index.174');

  await expectLastingPdf([
    'Right (OD) −6.50 — — — Left (OS) −6.50',
    /Both eyes \(OU\) 58.0 mm from an optician [\d.]+ mm worked out 58.0 mm/,
    'Frame size 47-16-140 Lens index 1.74',
  ]);
}, 180000);
