import { getImageAsync, setImageAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { clipboard } from '@/lib/services/native/clipboard';
import { createFile } from './support';

jest.mock('expo-clipboard', () => ({
  getImageAsync: jest.fn(),
  setImageAsync: jest.fn(),
}));

test('writes a pasted data URI to a file under paste/', async () => {
  getImageAsync.mockResolvedValue({
    data: 'data:image/png;base64,AQID\n',
    size: { width: 1, height: 1 },
  });
  const { uri } = await clipboard.readImage();
  expect(uri).toMatch(/^file:\/\/\/mock\/cache\/paste\/[\w-]+\.png$/);
  expect(await new File(uri).bytes()).toEqual(Uint8Array.of(1, 2, 3));
});

test('returns null for an empty clipboard or a refused paste', async () => {
  getImageAsync.mockResolvedValue(null);
  expect(await clipboard.readImage()).toBeNull();
});

test('copies a file as base64 without a data URI prefix', async () => {
  const file = createFile('file:///mock/cache/a.png', Uint8Array.of(1, 2, 3));
  await clipboard.writeImage(file.uri);
  expect(setImageAsync).toHaveBeenCalledWith('AQID');
});
