import {readFileSync} from 'node:fs';
import {unzipSync} from 'fflate';
import {makeMeasurement, makePrescription, makeProfile, makeTypedPd} from '../test/records';
import {expect, finishOnboarding, tap, test} from './support/app';
import {seedApp, wipeApp} from './support/seed';

async function saveBackup(page) {
  const download = page.waitForEvent('download');
  await tap(page, 'backup.export');
  expect((await download).suggestedFilename()).toMatch(/^pupil-gauge-backup-[\d-]{10}\.zip$/);
  await expect(page.getByTestId('backup.export')).toBeEnabled();
  return readFileSync(await (await download).path());
}

async function restore(page, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'backup.restore');
  await (await chooser).setFiles({name: 'backup.zip', mimeType: 'application/zip', buffer});
}

async function openSettings(page) {
  await page.goto('./');
  await tap(page, 'home.settings');
}

test('backup, wipe and restore gives back the same records and photo bytes', async ({page}) => {
  const profiles = [makeProfile(), makeProfile({name: 'José 👓'})];
  await seedApp(page, {
    profiles,
    measurements: [makeMeasurement({note: 'For VR'}), makeMeasurement({profileId: profiles[1].id})],
    prescriptions: [makePrescription()],
  });
  await openSettings(page);
  await expect(page.getByTestId('backup.noCloud')).toContainText('Nothing goes to a cloud');
  const backup = await saveBackup(page);
  expect(Object.keys(unzipSync(backup))).toHaveLength(9);

  await wipeApp(page);
  await page.goto('./');
  await finishOnboarding(page);
  await tap(page, 'home.settings');
  await restore(page, backup.subarray(0, backup.length / 2));
  await expect(page.getByTestId('backup.message')).toContainText('damaged');
  await restore(page, backup);
  await tap(page, 'confirm.yes');
  await expect(page.getByTestId('backup.message')).toContainText('Profiles: 2. Measurements: 2. Prescriptions: 1.');
  await tap(page, 'bar.back');
  await expect(page.getByTestId('home.latest')).toBeVisible();

  await openSettings(page);
  expect(unzipSync(await saveBackup(page))).toEqual(unzipSync(backup));
});

test('a restore works after the storage is cleared under the open tab', async ({page, context, baseURL}) => {
  await seedApp(page, {measurements: [makeMeasurement(), makeTypedPd()]});
  await openSettings(page);
  const backup = await saveBackup(page);
  const devTools = await context.newCDPSession(page);
  await devTools.send('Storage.clearDataForOrigin', {origin: new URL(baseURL).origin, storageTypes: 'all'});
  await restore(page, backup);
  await expect(page.getByText('Profiles: 1. Measurements: 2.')).toBeVisible();
  await page.reload();
  await tap(page, 'home.history');
  await expect(page.getByTestId('history.row')).toHaveCount(2);
});

test('Home says that the browser may clear records that no backup holds, until one is saved', async ({page}) => {
  await seedApp(page, {measurements: [makeMeasurement()], settings: {notBackedUpSince: new Date().toISOString()}});
  await page.goto('./');
  await expect(page.getByTestId('nudge.due')).toContainText('This browser may clear');
  await tap(page, 'nudge.export');
  await tap(page, 'nudge.close');
  await expect(page.getByTestId('nudge.due')).toHaveCount(0);
});
