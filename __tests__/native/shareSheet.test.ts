import Share from 'react-native-share';
import {shareSheet} from '../../src/native/shareSheet';
import {copyFile, files, resetFileSystem, setFreeSpace} from './fakeReactNativeFs';

jest.mock('react-native-fs', () => jest.requireActual('./fakeReactNativeFs'));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.useFakeTimers({now: new Date(2027, 0, 9, 18, 30, 5)});

beforeEach(() => {
  resetFileSystem();
  files.set('/documents/a.jpg', 'a').set('/documents/b.jpg', 'b');
});

it('shares one photo as a single file in the cache directory', async () => {
  await shareSheet.shareImages(['file:///documents/a.jpg']);

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/share/Safelight-20270109-183005.jpg',
    type: 'image/jpeg',
    failOnCancel: false,
  });
});

it('gives each of several photos its own name', async () => {
  await shareSheet.shareImages(['file:///documents/a.jpg', 'file:///documents/b.jpg']);

  expect(jest.mocked(Share.open).mock.lastCall?.[0].urls).toEqual([
    'file:///cache/share/Safelight-20270109-183005.jpg',
    'file:///cache/share/Safelight-20270109-183005-2.jpg',
  ]);
});

it("keeps only the latest call's copies", async () => {
  await shareSheet.shareImages(['file:///documents/a.jpg', 'file:///documents/b.jpg']);
  await shareSheet.shareImages(['file:///documents/b.jpg']);

  expect([...files].filter(([path]) => path.startsWith('/cache/'))).toEqual([
    ['/cache/share/Safelight-20270109-183005.jpg', 'b'],
  ]);
});

it('rejects with storage_full when copying fails and free space is low', async () => {
  setFreeSpace(0);
  copyFile.mockRejectedValueOnce(new Error('write failed'));

  await expect(shareSheet.shareImages(['file:///documents/a.jpg'])).rejects.toMatchObject({
    code: 'storage_full',
  });
});
