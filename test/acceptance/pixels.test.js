// The drawn face has its own anatomy, so a wrong constant in the scan or the optics shows here as a wrong PD.
import {describePhones} from '../describePhones';
import {resetDisk} from '../fakeDisk';
import {press, renderApp} from '../renderApp';
import {scanFace} from '../scanFace';
import {shownMm} from './shownMm';

const TOLERANCE_MM = 0.5;

beforeEach(resetDisk);

describePhones('the drawn face, measured from its pixels', () => {
  test.each([
    {pdMm: 62.8, distanceMm: 245},
    {pdMm: 54, distanceMm: 220},
  ])('a far gaze reads $pdMm mm', async (face) => {
    await renderApp({premium: true});
    await press('home.measure');
    await scanFace(face);

    expect(Math.abs((await shownMm('result.farPd')) - face.pdMm)).toBeLessThan(TOLERANCE_MM);
  });

  test.each([
    {pdMm: 62.8, distanceMm: 245},
    {pdMm: 70, distanceMm: 230},
  ])('eyes on the phone read $pdMm mm', async (face) => {
    await renderApp({premium: true});
    await press('home.measure');
    await scanFace({...face, gaze: 'phone'});
    await press('result.gaze.phone');

    expect(Math.abs((await shownMm('result.farPd')) - face.pdMm)).toBeLessThan(TOLERANCE_MM);
  });
});
