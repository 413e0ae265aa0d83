import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import {imageResizer} from '../../src/native/imageResizer';
import {resetFileSystem, setFreeSpace} from './fakeReactNativeFs';

jest.mock('react-native-fs', () => jest.requireActual('./fakeReactNativeFs'));
jest.mock('@bam.tech/react-native-image-resizer', () => ({createResizedImage: jest.fn()}));

const createResizedImage = jest.mocked(NativeImageResizer.createResizedImage);
const SOURCE = {uri: 'file:///cache/source.heic', width: 4032, height: 3024};
const OUTPUT = {uri: 'file:///cache/output', width: 1536, height: 2048};

beforeEach(() => {
  resetFileSystem();
  createResizedImage.mockResolvedValue({...OUTPUT, path: '/cache/output', name: 'output', size: 9});
});

it('requests a JPEG without metadata that is never upscaled', async () => {
  await imageResizer.resizeImage(SOURCE, 2048, 85);

  expect(createResizedImage).toHaveBeenLastCalledWith(
    'file:///cache/source.heic',
    2048,
    2048,
    'JPEG',
    85,
    0,
    null,
    false,
    {mode: 'contain', onlyScaleDown: true},
  );
});

it("returns the output's URI and size", async () => {
  expect(await imageResizer.resizeImage(SOURCE, 2048, 85)).toEqual(OUTPUT);
});

it('rejects with unsupported_image when decoding fails', async () => {
  createResizedImage.mockRejectedValue(new Error('Unable to load source image from path'));

  await expect(imageResizer.resizeImage(SOURCE, 2048, 85)).rejects.toMatchObject({
    code: 'unsupported_image',
  });
});

it('rejects with storage_full when it fails and free space is low', async () => {
  setFreeSpace(0);
  createResizedImage.mockRejectedValue(new Error('Unable to write the resized image'));

  await expect(imageResizer.resizeImage(SOURCE, 2048, 85)).rejects.toMatchObject({
    code: 'storage_full',
  });
});
