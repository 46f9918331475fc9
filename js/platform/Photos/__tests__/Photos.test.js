import {liveImages} from 'react-native-nitro-image';
import {describePhones} from '../../../../test/describePhones';
import {appFolders, disk, fileBytes, putFile, resetDisk} from '../../../../test/fakeDisk';
import {asSeen, LOCATION, makeJpeg, readJpeg, UPRIGHT_GRID} from '../../../../test/fakeJpeg';
import {photoPath, temporaryPhoto} from '../../../../test/seedPhone';
import {discardTemporaryPhoto, keepPhoto, photoSource, readPhotoDataUri} from '..';

const stored = async (options) => readJpeg(fileBytes(await photoSource('a.jpg', options)));

describePhones('photos', () => {
  beforeEach(() => {
    resetDisk();
    liveImages.clear();
  });

  test.each([1, 2, 3, 4, 5, 6, 7, 8])('orientation %i is stored upright, with no location', async (orientation) => {
    const source = {width: 4000, height: 3000, grid: UPRIGHT_GRID, orientation};
    await keepPhoto(temporaryPhoto({...source, withLocation: true}), 'a.jpg');
    const {width, height, grid} = asSeen(source);
    expect(await stored()).toEqual({width: width / 2, height: height / 2, grid, orientation: 1});
    expect(await stored({thumbnail: true})).toEqual({width: width * 0.06, height: height * 0.06, grid, orientation: 1});
    expect(fileBytes(photoPath('a.jpg')).includes(LOCATION)).toBe(false);
    expect(liveImages.size).toBe(0);
  });

  test('a small photo is not enlarged', async () => {
    await keepPhoto(temporaryPhoto({width: 720, height: 1280}), 'a.jpg');
    expect(await stored()).toMatchObject({width: 720, height: 1280});
  });

  test('a crop is given in fractions and kept within the photo', async () => {
    await keepPhoto(temporaryPhoto({width: 1000, height: 2000}), 'a.jpg');
    const crop = {x: 0.5, y: 0.75, width: 0.6, height: 0.125};
    const {uri, ...size} = await readPhotoDataUri('a.jpg', {maxSide: 400, crop});
    expect(size).toEqual({width: 400, height: 200});
    expect(readJpeg(Buffer.from(uri.replace('data:image/jpeg;base64,', ''), 'base64')).grid[0]).toBe(6 * 8 + 4);
    expect(liveImages.size).toBe(0);
  });

  test('a missing photo gives null, and a missing thumbnail gives the photo', async () => {
    expect([await photoSource('a.jpg'), await photoSource(null), await readPhotoDataUri('a.jpg')]).toEqual([
      null,
      null,
      null,
    ]);
    const uri = putFile(photoPath('a.jpg'), makeJpeg());
    expect(await photoSource('a.jpg', {thumbnail: true})).toBe(uri);
  });

  test('a temporary photo with a space in its name is kept, and discarded twice without complaint', async () => {
    const uri = putFile(`${appFolders().temporary}/my scan.jpg`, makeJpeg());
    await keepPhoto(uri, 'a.jpg');
    await discardTemporaryPhoto(uri);
    await discardTemporaryPhoto(uri);
    expect([...disk.files.keys()]).toEqual([photoPath('a.jpg'), photoPath('a.thumb.jpg')]);
  });
});
