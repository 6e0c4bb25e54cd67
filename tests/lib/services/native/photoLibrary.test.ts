import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { photoLibrary } from '@/lib/services/native/photoLibrary';
import { setPlatform } from './support';

// The legacy save functions are left undefined: the real ones throw too.
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

const URIS = ['file:///page-1.png', 'file:///page-2.png'];

test('saves pages in order with add-only access and no album', async () => {
  expect(await photoLibrary.saveImages(URIS)).toBe('saved');
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  expect(Asset.create.mock.calls).toEqual([[URIS[0]], [URIS[1]]]);
});

test.each([
  ['ios', '18.0'],
  ['android', 29],
])('saves nothing on %s %s when permission is refused', async (os, version) => {
  setPlatform(os, version);
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await photoLibrary.saveImages(URIS)).toBe('denied');
  expect(Asset.create).not.toHaveBeenCalled();
});

test('requests no permission from Android API 30', async () => {
  setPlatform('android', 30);
  expect(await photoLibrary.saveImages(URIS)).toBe('saved');
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

test('rejects when the library cannot store an image', async () => {
  Asset.create.mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(photoLibrary.saveImages(URIS)).rejects.toThrow('ENOSPC');
});
