import AxeBuilder from '@axe-core/playwright';
import {rm, writeFile} from 'fs/promises';
import sharp from 'sharp';
import {buyPremium, expect, tap, test} from './support/app';
import {seedApp} from './support/seed';

const QUARTERS = {red: [220, 30, 30], green: [30, 180, 30], blue: [30, 30, 220], yellow: [230, 220, 30]};
const UPRIGHT = Object.keys(QUARTERS);

/** For each EXIF orientation, the quarters of the stored pixels that a viewer shows as red, green, blue, yellow. */
const STORED = {
  1: [0, 1, 2, 3],
  2: [1, 0, 3, 2],
  3: [3, 2, 1, 0],
  4: [2, 3, 0, 1],
  5: [0, 2, 1, 3],
  6: [1, 3, 0, 2],
  7: [3, 1, 2, 0],
  8: [2, 0, 3, 1],
};

async function quarteredSheet(orientation = 1) {
  const pixels = Buffer.from(STORED[orientation].flatMap((quarter) => QUARTERS[UPRIGHT[quarter]]));
  const buffer = await sharp(pixels, {raw: {width: 2, height: 2, channels: 3}})
    .resize(...(orientation > 4 ? [800, 600] : [600, 800]), {fit: 'fill', kernel: 'nearest'})
    .withMetadata({orientation})
    .jpeg()
    .toBuffer();
  return {name: 'sheet.jpg', mimeType: 'image/jpeg', buffer};
}

/** A picture's size, and the colour of each of its quarters. */
async function seenIn(page, testId) {
  const {size, samples} = await page
    .getByTestId(testId)
    .locator('img')
    .evaluate(async (image) => {
      await image.decode();
      const context = new OffscreenCanvas(40, 40).getContext('2d');
      context.drawImage(image, 0, 0, 40, 40);
      return {
        size: [image.naturalWidth, image.naturalHeight],
        samples: [10, 30].flatMap((y) => [10, 30].map((x) => [...context.getImageData(x, y, 1, 1).data])),
      };
    });
  const nameOf = (sample) =>
    UPRIGHT.find((name) => QUARTERS[name].every((level, at) => Math.abs(level - sample[at]) < 40));
  return {size, colours: samples.map(nameOf)};
}

/** A PDF of 600 x 800 pages, each of one colour. `trailer` is added to its trailer. */
function pdfOf(colours, trailer = '') {
  const pages = colours.map((name, at) => {
    const paint = `${QUARTERS[name].map((level) => (level / 255).toFixed(2)).join(' ')} rg 0 0 600 800 re f`;
    return `1${at} 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 600 800]/Contents 2${at} 0 R>> endobj
2${at} 0 obj <</Length ${paint.length}>> stream\n${paint}\nendstream endobj`;
  });
  const text = `%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Count ${pages.length}/Kids[${pages.map((_, at) => `1${at} 0 R`).join(' ')}]>> endobj
${pages.join('\n')}
trailer <</Root 1 0 R ${trailer}>>
%%EOF`;
  return {name: 'prescription.pdf', mimeType: 'application/pdf', buffer: Buffer.from(text)};
}

async function choose(page, file, button = 'editor.front.library') {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'editor.paper');
  await tap(page, button);
  await (await chooser).setFiles(file);
}

async function finishCrop(page) {
  await tap(page, 'crop.done');
  await expect(page.getByTestId('editor.paper')).toBeEnabled();
}

async function expectAccessible(page) {
  const {violations} = await new AxeBuilder({page}).withTags(['wcag2a', 'wcag2aa']).analyze();
  expect(violations.map(({id, nodes}) => [id, nodes[0].html])).toEqual([]);
}

test.use({timezoneId: 'America/Los_Angeles'});

test.beforeEach(async ({page}) => {
  await seedApp(page);
  await page.goto('./');
  await buyPremium(page);
  await tap(page, 'home.vault');
  await expect(page.getByTestId('vault.banner')).toHaveText('Reminders need the phone app.');
  await tap(page, 'vault.add');
});

test('a prescription is cropped, typed, saved, kept over a reload, zoomed and deleted', async ({page}) => {
  await choose(page, await quarteredSheet());
  await page.getByTestId('crop.bottom.right').hover();
  const box = await page.getByTestId('crop.image').boundingBox();
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2, box.y + box.height, {steps: 4});
  await page.mouse.up();
  await finishCrop(page);

  await page.getByTestId('editor.issueDate').fill('2077-03-01');
  await tap(page, 'editor.twoYears');
  await tap(page, 'editor.save');
  await tap(page, 'editor.issueDate.confirm');
  await expect(page.getByTestId('editor.expiryDate')).toHaveValue('2079-03-01');
  for (const id of ['editor.rightEye.sph', 'tiles.first.2', 'tiles.value.−2.25', 'tiles.done']) {
    await tap(page, id);
  }
  await tap(page, 'editor.input.keyboard');
  await page.getByTestId('editor.leftEye.sph').fill('150');
  await page.keyboard.press('Tab');
  await tap(page, 'editor.leftEye.sph.plus');
  await expect(page.getByTestId('editor.leftEye.sph')).toHaveValue('+1.50');
  await expectAccessible(page);
  await page.getByTestId('editor.leftEye.axis').fill('181');
  await page.getByTestId('editor.paper').scrollIntoViewIfNeeded();
  await tap(page, 'editor.save');
  await expect(page.getByTestId('editor.leftEye.axis.error')).toBeInViewport();
  await page.getByTestId('editor.leftEye.axis').fill('');
  await tap(page, 'editor.save');
  await expect(page.getByTestId('vault.badge')).toContainText('Valid');

  await page.reload();
  await tap(page, 'home.vault');
  await tap(page, 'vault.row');
  await expect(page.getByTestId('prescription.expiryDate')).toHaveText('Mar 1, 2079');
  await expect(page.getByTestId(/^prescription\.\w+Eye\.sph$/)).toHaveText(['−2.25', '+1.50']);
  const {size, colours} = await seenIn(page, 'prescription.front.image');
  expect(colours).toEqual(['red', 'red', 'blue', 'blue']);
  expect(size[0] / size[1]).toBeCloseTo(300 / 800, 1);
  await expectAccessible(page);

  await tap(page, 'prescription.front');
  await tap(page, 'viewer.zoomIn');
  await expect.poll(async () => (await page.getByTestId('viewer.picture').boundingBox()).width).toBeGreaterThan(500);
  await tap(page, 'viewer.close');
  await tap(page, 'prescription.delete');
  await tap(page, 'confirm.yes');
  await expect(page.getByTestId('vault.empty')).toBeVisible();
});

for (const [width, height] of [
  [390, 844],
  [320, 568],
]) {
  test(`both eyes take 15 taps at ${width}×${height}, with the photo in view and no scroll`, async ({page}) => {
    await page.setViewportSize({width, height});
    await choose(page, await quarteredSheet());
    await finishCrop(page);
    const right = ['first.2', 'value.−2.25', 'first.0', 'value.−0.75', 'first.170', 'value.175°', 'first.+2.00'];
    const left = ['first.11', 'value.+11.50', 'first.1', 'value.−1.25', 'first.0', 'value.8°', 'first.+2.25'];
    await tap(page, 'editor.rightEye.sph');
    await expectAccessible(page);
    for (const id of [...right, ...left]) {
      const tile = page.getByTestId(`tiles.${id}`);
      await expect(tile).toBeInViewport({ratio: 1});
      await expect(page.getByTestId('tiles.paper.image')).toBeInViewport();
      const [photo, table] = await Promise.all(
        ['tiles.paper', 'tiles.cell.rightEye.sph'].map((part) => page.getByTestId(part).boundingBox()),
      );
      expect(photo.height).toBeGreaterThan(height / 5);
      expect(photo.y + photo.height).toBeLessThanOrEqual(table.y);
      await tile.click();
    }
    await expect(page.getByTestId('tiles')).toHaveCount(0);
    await expect(page.getByTestId(/^editor\.\w+Eye\.(sph|cyl|axis|add)$/)).toHaveText([
      ...['−2.25', '−0.75', '175°', '+2.00'],
      ...['+11.50', '−1.25', '8°', '+2.25'],
    ]);
  });
}

test('a photo is upright in all eight orientations', async ({page}) => {
  for (const orientation of Object.keys(STORED)) {
    await choose(page, await quarteredSheet(Number(orientation)));
    await finishCrop(page);
    await expect.poll(() => seenIn(page, 'editor.front.image')).toEqual({size: [600, 800], colours: UPRIGHT});
  }
});

test('a photo can be turned', async ({page}) => {
  await choose(page, await quarteredSheet());
  await finishCrop(page);
  await tap(page, 'editor.front.turn');
  await expect
    .poll(() => seenIn(page, 'editor.front.image'))
    .toEqual({size: [800, 600], colours: ['blue', 'red', 'yellow', 'green']});
});

test('an emailed PDF gives the photos and its text the values, unless it has a password', async ({page}) => {
  const key = `<${'ab'.repeat(32)}>`;
  await choose(
    page,
    pdfOf(['red'], `/ID[${key}${key}]/Encrypt<</Filter/Standard/V 1/R 2/P -4/O${key}/U${key}>>`),
    'editor.pdf',
  );
  await expect(page.getByTestId('editor.pdf.error')).toContainText('has a password');
  await choose(page, {...pdfOf([]), buffer: Buffer.from('Dear customer')}, 'editor.pdf');
  await expect(page.getByTestId('editor.pdf.error')).toContainText('cannot be opened as a PDF');

  await choose(page, pdfOf(['red', 'blue', 'green']), 'editor.pdf');
  await tap(page, 'editor.paper');
  await tap(page, 'editor.paste');
  await page.getByTestId('paste.text').fill('OD -2.00 -0.50 x 180\nOS -1.75 DS 2 BI\nExpires 2099-01-31');
  await expectAccessible(page);
  await tap(page, 'paste.read');
  await expect(page.getByTestId('paste.review.leftEye')).toContainText('OS -1.75 DS 2 BI');
  await expectAccessible(page);
  await tap(page, 'paste.apply');
  await expect(page.getByTestId('editor.leftEye.sph')).toBeInViewport();
  await expectAccessible(page);
  await tap(page, 'editor.save');
  await expect(page.getByTestId('vault.summary.leftEye')).toHaveText('Left (OS)−1.75 2.00Δ base in');
  await tap(page, 'vault.row');
  await expect(page.getByTestId('prescription.leftEye.horizontalPrism')).toHaveText('2.00Δ base in');
  for (const [side, colour] of Object.entries({front: 'red', back: 'blue'})) {
    expect(await seenIn(page, `prescription.${side}.image`)).toEqual({
      size: [1500, 2000],
      colours: Array(4).fill(colour),
    });
  }
});

test('wrong files and a half-typed date are refused with their cause', async ({page}, testInfo) => {
  await choose(page, {name: 'scan.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('%PDF-1.7')});
  await expect(page.getByTestId('editor.front.error')).toContainText('cannot be opened as a photo');
  const huge = testInfo.outputPath('huge.jpg');
  await writeFile(huge, Buffer.alloc(50 * 1024 * 1024 + 1));
  await choose(page, huge);
  await expect(page.getByTestId('editor.front.error')).toContainText('over 50 MB');
  await rm(huge);

  await page.getByTestId('editor.issueDate').pressSequentially('0301');
  await page.getByTestId('editor.expiryDate').pressSequentially('030128');
  await tap(page, 'editor.save');
  await expect(page.getByTestId(/^editor\.\w+Date\.error$/)).toHaveText([/full date/, /full date/]);

  await tap(page, 'bar.back');
  await tap(page, 'confirm.yes');
  await expect(page.getByTestId('vault.empty')).toBeVisible();
});
