import {
  getPendingResultAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { imagePicker } from '@/lib/services/native/imagePicker';
import { createCodedError } from './support';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const CANCELLED_RESULT = { canceled: true, assets: null };
const PICKED_RESULT = {
  canceled: false,
  assets: [
    { uri: 'file:///b.png', fileName: 'IMG_2.PNG', assetId: null },
    { uri: 'file:///a.jpeg', assetId: null, width: -1, height: -1 },
  ],
};
const EXPECTED_IMAGES = [
  { uri: 'file:///b.png', name: 'IMG_2.PNG' },
  { uri: 'file:///a.jpeg', name: null },
];

test('requests an ordered, limited selection of unmodified images', async () => {
  launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);
  await imagePicker.pickImages(3);
  expect(launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    selectionLimit: 3,
    orderedSelection: true,
    quality: 1,
    allowsEditing: false,
    preferredAssetRepresentationMode: 'current',
  });
});

test('returns images in selection order', async () => {
  launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);
  expect(await imagePicker.pickImages(3)).toEqual({
    status: 'picked',
    images: EXPECTED_IMAGES,
  });
});

test('reports cancellation', async () => {
  launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);
  expect(await imagePicker.pickImages(3)).toEqual({ status: 'cancelled' });
});

test('reports a rejected permission as denied', async () => {
  launchImageLibraryAsync.mockRejectedValue(
    createCodedError('ERR_USER_REJECTED_PERMISSIONS'),
  );
  expect(await imagePicker.pickImages(3)).toEqual({ status: 'denied' });
});

test('rejects on any other failure', async () => {
  const error = createCodedError('ERR_FAILED_TO_READ_IMAGE');
  launchImageLibraryAsync.mockRejectedValue(error);
  await expect(imagePicker.pickImages(3)).rejects.toBe(error);
});

test.each([
  ['no', null, []],
  ['a cancelled', CANCELLED_RESULT, []],
  ['a completed', PICKED_RESULT, EXPECTED_IMAGES],
])('takes the images of %s pending pick', async (_name, result, expected) => {
  getPendingResultAsync.mockResolvedValue(result);
  expect(await imagePicker.takePendingImages()).toEqual(expected);
});

test('rejects a failed pending pick', async () => {
  getPendingResultAsync.mockResolvedValue({
    code: 'ERR_IO',
    message: 'ENOSPC',
  });
  await expect(imagePicker.takePendingImages()).rejects.toThrow('ENOSPC');
});
