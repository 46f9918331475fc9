import sharp from 'sharp';
import {makeMeasurement, makePrecisePd, makePrescription, makeProfile, makeTypedPd} from '../../test/records';
import {tap} from './app';
import {cardClip, drawnClip} from './feeds';
import {seedApp, wipeApp} from './seed';

const SLOW = {timeout: 90000};
const DAY_MS = 24 * 60 * 60 * 1000;
const inDays = (days) => new Date(Date.now() + days * DAY_MS).toISOString().slice(0, 10);

function family() {
  const me = makeProfile();
  const child = makeProfile({name: 'Maximiliane Schmidt-Wojciechowski'});
  return {
    profiles: [me, child],
    measurements: [
      makeMeasurement({profileId: child.id, farPdMm: 54.2, nearPdMm: 50.8}),
      makeMeasurement({note: 'VR headset'}),
    ],
    prescriptions: [makePrescription({expiryDate: inDays(45), note: 'Distance glasses'})],
  };
}

/** A wearer of progressives and contact lenses, with an optician's total PD and one damaged record. */
function fullestWearer() {
  const eye = {sph: -7.25, cyl: -1.75, axis: 180, add: 2.25};
  const prism = {...eye, intermediateAdd: 1, horizontalPrism: 1.5, horizontalBase: 'out'};
  const lens = {...eye, addDesign: 'D', brand: 'Monthly Toric Multifocal', baseCurve: 8.6, diameter: 14.5};
  return {
    measurements: [makeTypedPd({rightPdMm: null, leftPdMm: null}), makeTypedPd({farPdMm: 'torn'})],
    prescriptions: [
      makePrescription({purpose: 'progressive', vertexMm: 12, rightEye: prism, leftEye: prism}),
      makePrescription({kind: 'contacts', issueDate: '2026-01-01', rightEye: lens, leftEye: lens}),
    ],
  };
}

async function blankPaper() {
  const paper = sharp({create: {width: 800, height: 600, channels: 3, background: '#fdfbf3'}});
  return {name: 'paper.jpg', mimeType: 'image/jpeg', buffer: await paper.jpeg().toBuffer()};
}

/** Walks through every screen and sheet as a user would, in any language, and awaits `visit(name)` on each. */
export async function tour({page, camera}, visit) {
  const shown = (testId) => page.getByTestId(testId).filter({visible: true}).first();
  const see = async (name, testId) => {
    await shown(testId).waitFor(SLOW);
    await visit(name);
  };
  const open = async (control, name, testId) => {
    await tap(page, control);
    await see(name, testId);
  };
  const back = () => tap(page, 'bar.back');
  const pickFile = async (control, file) => {
    const chooser = page.waitForEvent('filechooser');
    await tap(page, control);
    await (await chooser).setFiles(file);
  };
  const capture = async (name, nextName, nextId) => {
    await shown('measure.capture').click({trial: true, ...SLOW});
    await visit(name);
    await shown('measure.capture').click(SLOW);
    await see(nextName, nextId);
  };

  await page.goto('');
  await see('onboarding-how', 'onboarding.how');
  await open('onboarding.next', 'onboarding-notice', 'onboarding.notice');
  await open('onboarding.next', 'onboarding-reminders', 'onboarding.reminders');
  await open('onboarding.next', 'home-empty', 'home.empty');
  await open('home.history', 'history-empty', 'history.empty');
  await open('history.measure', 'measure-no-camera', 'measure.trouble');

  await seedApp(page, family());
  await camera.play(await drawnClip());
  await page.goto('');
  await see('home-free', 'home.farPd');
  await open('home.switcher', 'switcher', 'switcher.manage');
  await open('switcher.manage', 'profiles', 'profiles.add');
  await open('profiles.add', 'profile-name', 'name.field');
  await tap(page, 'name.close');
  await open('profiles.send', 'profile-send', 'send.close');
  await tap(page, 'send.close');
  await back();

  await tap(page, 'home.measure');
  await capture('measure', 'result-gaze', 'result.save');
  await open('result.gaze.phone', 'result-free', 'result.farPd');
  await open('result.lock', 'paywall', 'paywall.yearly');
  await open('paywall.buy', 'result', 'result.rightPd');
  await open('result.headset', 'result-headset', 'headsets.close');
  await tap(page, 'headsets.close');
  await tap(page, 'result.noteFold');
  await open('result.accuracy', 'result-unfolded', 'result.method');
  await open('result.adjust', 'result-adjust', 'result.done');
  await tap(page, 'result.done');
  await open('result.improve', 'calibration', 'precise.start');
  // The sweep starts by itself, so shut eyes keep it waiting for the visit.
  await camera.play(await cardClip({blink: 1}));
  await open('precise.start', 'calibration-scan', 'measure.viewfinder');
  await back();
  await camera.play(await cardClip());
  await open('precise.start', 'result-precise', 'result.farPd');
  await open('result.adjust', 'result-corners', 'result.loupe');
  await tap(page, 'result.done');
  await open('result.save', 'history', 'history.row');
  await shown('history.row').press('Delete');
  await see('history-delete', 'confirm.no');
  await tap(page, 'confirm.no');
  await open('history.row', 'measurement', 'measurement.farPd');
  await open('measurement.photo', 'measurement-photo', 'viewer.close');
  await tap(page, 'viewer.close');
  await open('measurement.share', 'share', 'share.send');
  await tap(page, 'share.close');
  await tap(page, 'measurement.accuracy');
  await open('measurement.typePd', 'typed-pd', 'typedPd.save');
  await back();
  await page.getByTestId('typedPd.save').waitFor({state: 'detached'});
  await back();
  await back();
  await see('home', 'home.farPd');

  await open('home.vault', 'vault', 'vault.row');
  await open('vault.row', 'prescription', 'prescription.edit');
  await open('prescription.edit', 'editor', 'editor.save');
  await open('editor.rightEye.sph', 'editor-tiles', 'tiles.done');
  await tap(page, 'tiles.done');
  await back();
  await back();
  await back();
  await open('home.trends', 'trends', 'trends.sphere');
  await back();
  await open('home.order', 'order', 'order.verdict');
  await back();
  await open('home.report', 'report', 'report.preview');
  await open('report.details', 'report-details', 'details.save');
  await tap(page, 'details.close');
  await back();
  await open('home.settings', 'settings', 'settings.privacy');
  await open('settings.privacy', 'privacy', 'privacy.close');
  await tap(page, 'privacy.close');
  const download = page.waitForEvent('download');
  await tap(page, 'backup.export');
  const backup = await (await download).path();
  await open('settings.language', 'language', 'language.system');

  await seedApp(page, {
    measurements: [makeTypedPd(), makePrecisePd({farPdMm: 68})],
    prescriptions: [makePrescription()],
  });
  await page.goto('');
  await see('home-disagreement', 'home.whichIsWrong');
  await open('home.whichIsWrong', 'which-is-wrong', 'wrongPd.close');

  await seedApp(page, fullestWearer());
  await page.goto('');
  await see('damaged', 'startup.continue');
  await open('startup.continue', 'home-progressive', 'home.farPd');
  await open('home.order', 'order-progressive', 'order.verdict');
  await open('order.frame', 'frame-empty', 'frame.verdict');
  await shown('frame.size').fill('54-18-145');
  await shown('frame.lensHeight').fill('26');
  await see('frame', 'frame.shallow');
  await open('frame.fitting', 'fitting-height', 'fitting.measure');
  await tap(page, 'fitting.measure');
  await tap(page, 'measure.sample');
  await capture('fitting-scan', 'fitting-question', 'fitting.upright');
  await open('fitting.upright', 'fitting-lines', 'fitting.markers.loupe');
  for (const screen of ['fitting.review', 'fitting.screen', 'frame.screen']) {
    await back();
    await page.getByTestId(screen).waitFor({state: 'detached'});
  }
  await back();
  await open('home.vault', 'vault-full', 'vault.row');
  for (const [index, kind] of ['progressive', 'contacts'].entries()) {
    await page.getByTestId('vault.row').nth(index).click();
    await see(`prescription-${kind}`, 'prescription.edit');
    await open('prescription.edit', `editor-${kind}`, 'editor.save');
    await open('editor.paper', 'editor-paper', 'editor.paste');
    await open('editor.paste', 'editor-paste', 'paste.text');
    await page.getByTestId('paste.text').fill('Thank you\nOD -2.00 -0.50 x 180 2 BI\nOS -1.75\nPD 31/32');
    await open('paste.read', 'editor-review', 'paste.apply');
    await tap(page, 'paste.close');
    await back();
    await back();
  }
  await open('vault.add', 'editor-new', 'editor.paper');
  await tap(page, 'editor.paper');
  await pickFile('editor.front.library', await blankPaper());
  await see('editor-crop', 'crop.done');
  await tap(page, 'crop.done');
  await shown('editor.paper').click({trial: true});
  await shown('editor.expiryDate').fill('2037-03-01');
  await open('editor.save', 'renewal', 'renewal.yes');
  await tap(page, 'renewal.no');
  await page.getByTestId('editor.save').waitFor({state: 'detached'});
  await back();
  await tap(page, 'home.settings');
  await open('settings.eraseDamaged', 'erase-damaged', 'confirm.no');

  await wipeApp(page);
  await seedApp(page, {profiles: [makeProfile({id: 'on-another-phone'})]});
  await page.goto('');
  await tap(page, 'home.settings');
  await pickFile('backup.restore', backup);
  await see('restore', 'restore.own.none');
  await open('confirm.yes', 'restored', 'backup.message');
}
