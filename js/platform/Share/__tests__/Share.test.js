import {fakeShare} from 'react-native-share';
import {describePhones} from '../../../../test/describePhones';
import {appFolders, disk, fileBytes, putFile, resetDisk} from '../../../../test/fakeDisk';
import {shareFile, shareText} from '..';

describePhones('Share', () => {
  beforeEach(() => {
    resetDisk();
    fakeShare.reset();
  });

  test('shares a private file as a copy in the cache, which replaces the copy before it', async () => {
    const uri = putFile(`${appFolders().documents}/photos/a.jpg`, 'photo');
    await shareFile({uri, name: 'first.jpg', type: 'image/jpeg'});
    expect(await shareFile({uri, name: 'مريم #1 100%.jpg', type: 'image/jpeg', message: 'Hello'})).toBe('shared');

    const path = `${appFolders().caches}/shared/مريم #1 100%.jpg`;
    expect(fakeShare.sheets[1]).toEqual({path, type: 'image/jpeg', message: 'Hello'});
    expect(String(fileBytes(path))).toBe('photo');
    expect(String(fileBytes(uri))).toBe('photo');
    expect(disk.files.size).toBe(2);
  });

  test('makes no copy of a file that is in the cache under its name', async () => {
    const path = `${appFolders().caches}/backups/My backup.zip`;
    await shareFile({uri: putFile(path, 'zip'), name: 'My backup.zip', type: 'application/zip'});
    expect(fakeShare.sheets).toMatchObject([{path}]);
    expect(disk.files.size).toBe(1);
  });

  test('shares text, and takes cancelling as an answer', async () => {
    expect(await shareText('Far PD 62.8 mm')).toBe('shared');
    expect(fakeShare.sheets).toMatchObject([{message: 'Far PD 62.8 mm'}]);
    fakeShare.answer = 'cancel';
    expect(await shareText('Far PD 62.8 mm')).toBe('cancelled');
  });
});
