import sharp from 'sharp';
import {buyPremium, expect, tap, test} from './support/app';
import {seedApp} from './support/seed';

const stream = (content, dictionary = '') => `<<${dictionary}/Length ${content.length}>> stream\n${content}\nendstream`;

/** A PDF with a 600 x 800 page for each content stream. `objects` are numbered from 100, for `resources` to name. */
function pdfOf(contents, {resources = '', objects = []} = {}) {
  const pages = contents.flatMap((content, at) => [
    `1${at} 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 600 800]/Resources<<${resources}>>/Contents 2${at} 0 R>> endobj`,
    `2${at} 0 obj ${content} endobj`,
  ]);
  const lines = [
    '%PDF-1.4',
    '1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj',
    `2 0 obj <</Type/Pages/Count ${contents.length}/Kids[${contents.map((_, at) => `1${at} 0 R`).join(' ')}]>> endobj`,
    ...pages,
    ...objects.map((object, at) => `${100 + at} 0 obj ${object} endobj`),
    'trailer <</Root 1 0 R>>\n%%EOF',
  ];
  return {name: 'prescription.pdf', mimeType: 'application/pdf', buffer: Buffer.from(lines.join('\n'))};
}

const greyPage = (level) => stream(`${level / 255} g 0 0 600 800 re f`);

/** "処方箋" in a font that the reader is expected to have. */
const JAPANESE = pdfOf([stream('BT /F1 180 Tf 20 400 Td <51e665b97b8b> Tj ET')], {
  resources: '/Font<</F1 100 0 R>>',
  objects: [
    '<</Type/Font/Subtype/Type0/BaseFont/HeiseiKakuGo-W5/Encoding/UniJIS-UCS2-H/DescendantFonts[101 0 R]>>',
    '<</Type/Font/Subtype/CIDFontType0/BaseFont/HeiseiKakuGo-W5/CIDSystemInfo<</Registry(Adobe)/Ordering(Japan1)/Supplement 2>>/FontDescriptor 102 0 R>>',
    '<</Type/FontDescriptor/FontName/HeiseiKakuGo-W5/Flags 4/FontBBox[-92 -250 1010 922]/ItalicAngle 0/Ascent 752/Descent -221/CapHeight 737/StemV 114>>',
  ],
});

/** Each of ten forms draws the next ten times, so 2 KB asks for ten billion squares. */
const form = (content, next) =>
  stream(content, `/Subtype/Form/BBox[0 0 600 800]/Resources<</XObject<</X ${next} 0 R>>>>`);
const ENDLESS = pdfOf([stream('/X Do')], {
  resources: '/XObject<</X 100 0 R>>',
  objects: Array.from({length: 11}, (_, at) => form(at < 10 ? '/X Do '.repeat(10) : '0 0 9 9 re f', 101 + at)),
});

/** The same with patterns, which PDF.js draws without a pause. */
const FILL = '/Pattern cs /P scn 0 0 600 800 re f ';
const TILING = '/PatternType 1/PaintType 1/TilingType 1/BBox[0 0 600 800]/XStep 600/YStep 800';
const ENDLESS_PATTERNS = pdfOf([stream(FILL)], {
  resources: '/Pattern<</P 100 0 R>>',
  objects: Array.from({length: 9}, (_, at) =>
    stream(at < 8 ? FILL.repeat(6) : '0 0 9 9 re f', `${TILING}/Resources<</Pattern<</P ${101 + at} 0 R>>>>`),
  ),
});

async function choose(page, file, source = 'editor.pdf') {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'editor.paper');
  await tap(page, source);
  await (await chooser).setFiles(file);
}

/** The mean grey level of the front or back photo. */
async function levelOf(page, side) {
  const picture = page.getByTestId(`editor.${side}.image`).locator('img');
  const bytes = await picture.evaluate(async ({src}) => [...new Uint8Array(await (await fetch(src)).arrayBuffer())]);
  return Math.round((await sharp(Buffer.from(bytes)).stats()).channels[0].mean);
}

test.beforeEach(async ({page}) => {
  await seedApp(page);
  await page.goto('./');
  await buyPremium(page);
  await tap(page, 'home.vault');
  await tap(page, 'vault.add');
});

test('any page of a PDF can be chosen, and a one-page PDF keeps no back page', async ({page}) => {
  await choose(page, pdfOf([40, 80, 120].map(greyPage)));
  for (const number of [2, 3]) {
    await tap(page, 'editor.front.page.next');
    await expect(page.getByTestId('editor.front.page')).toHaveText(`Page ${number} of 3`);
  }
  await expect.poll(() => levelOf(page, 'front')).toBe(120);
  expect(await levelOf(page, 'back')).toBe(80);

  await choose(page, pdfOf([greyPage(200)]));
  await expect(page.getByTestId('editor.back.image')).toHaveCount(0);
  await expect.poll(() => levelOf(page, 'front')).toBe(200);
});

test('a Japanese PDF with no font of its own is drawn, and a blank or corrupt one is refused', async ({page}) => {
  for (const content of [stream(''), stream('not compressed at all', '/Filter/FlateDecode')]) {
    await choose(page, pdfOf([content]));
    await expect(page.getByTestId('editor.paper')).toBeEnabled();
    await expect(page.getByTestId('editor.pdf.error')).toContainText('blank or damaged');
  }
  await choose(page, JAPANESE);
  await expect(page.getByTestId('editor.pdf.error')).toHaveCount(0);
  expect(await levelOf(page, 'front')).toBeLessThan(254);
});

test('a PDF that never ends and a picture of 400 megapixels are refused, and the next file works', async ({page}) => {
  for (const pdf of [ENDLESS, ENDLESS_PATTERNS]) {
    await choose(page, pdf);
    await expect(page.getByTestId('editor.paper')).toBeEnabled();
    await expect(page.getByTestId('editor.pdf.error')).toContainText('over 10 seconds');
  }

  const create = {width: 20000, height: 20000, channels: 3, background: 'white'};
  const buffer = await sharp({create, limitInputPixels: false}).toColourspace('b-w').png().toBuffer();
  await choose(page, {name: 'scan.png', mimeType: 'image/png', buffer}, 'editor.front.library');
  await expect(page.getByTestId('editor.front.error')).toContainText('over 210 megapixels');

  await choose(page, pdfOf([greyPage(90)]));
  await expect.poll(() => levelOf(page, 'front')).toBe(90);
});
