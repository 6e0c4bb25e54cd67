import { Directory, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { PNG } from 'pngjs';
import { readImageHeader } from '@/lib/drafts/imageHeader';
import { createDraftFileStore } from '@/lib/services/native/fileStores';
import { createImageDecoder } from '@/lib/services/native/imageDecoder';
import { createCodedError, createFile } from './support';

jest.mock('../../../../modules/blotshot-system', () => ({
  BlotshotSystem: { excludeFromBackup: jest.fn() },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: 'png' },
}));

const PICKED_URI = 'file:///mock/cache/ImagePicker/picked.heic';
const OUTPUT_URI = 'file:///mock/cache/ImageManipulator/output.png';

function createFixture({ maxFileSize = Infinity } = {}) {
  const liveObjects = new Set();
  const trackObject = (object) => {
    liveObjects.add(object);
    return Object.assign(object, { release: () => liveObjects.delete(object) });
  };
  const createImageRef = ({ width, height }) =>
    trackObject({
      width,
      height,
      async saveAsync({ format }) {
        if (!liveObjects.has(this))
          throw new Error('Shared object was released');
        const bytes =
          format === 'png'
            ? PNG.sync.write(new PNG({ width, height }))
            : Buffer.from('JPEG');
        createFile(OUTPUT_URI, bytes.subarray(0, maxFileSize));
        return { uri: OUTPUT_URI, width, height };
      },
    });
  const crop = jest.fn(function (rect) {
    this.size = rect;
  });
  ImageManipulator.manipulate.mockImplementation((source) =>
    trackObject({
      size: { width: 40, height: 60 },
      crop,
      async renderAsync() {
        if (source !== PICKED_URI && !liveObjects.has(source)) {
          throw createCodedError('ERR_IMAGE_LOADING_FAILED');
        }
        return createImageRef(this.size);
      },
    }),
  );
  const draftFiles = createDraftFileStore();
  return {
    decoder: createImageDecoder(draftFiles),
    draftFiles,
    liveObjects,
    crop,
  };
}

test('moves a PNG of the whole image from the cache into the draft', async () => {
  const { decoder, draftFiles } = createFixture();
  await (await decoder.decodeImage(PICKED_URI)).savePng('draft/a.png');
  expect(readImageHeader(await draftFiles.readFile('draft/a.png'))).toEqual({
    format: 'PNG',
    width: 40,
    height: 60,
  });
  expect(new Directory(Paths.cache, 'ImageManipulator').list()).toEqual([]);
});

test('saves a region', async () => {
  const { decoder, draftFiles, crop } = createFixture();
  const image = await decoder.decodeImage(PICKED_URI);
  await image.savePng('draft/a.png', { x: 5, y: 10, w: 20, h: 30 });
  expect(crop).toHaveBeenCalledWith({
    originX: 5,
    originY: 10,
    width: 20,
    height: 30,
  });
  expect(
    readImageHeader(await draftFiles.readFile('draft/a.png')),
  ).toMatchObject({ width: 20, height: 30 });
});

test('releases every native object', async () => {
  const { decoder, liveObjects } = createFixture();
  const image = await decoder.decodeImage(PICKED_URI);
  await image.savePng('draft/a.png', { x: 0, y: 0, w: 20, h: 30 });
  image.release();
  expect(liveObjects.size).toBe(0);
});

test.each([0, 50])(
  'rejects and deletes a PNG truncated to %i bytes',
  async (maxFileSize) => {
    const { decoder, draftFiles } = createFixture({ maxFileSize });
    const image = await decoder.decodeImage(PICKED_URI);
    await expect(image.savePng('draft/a.png')).rejects.toThrow('truncated');
    expect(draftFiles.hasFile('draft/a.png')).toBe(false);
    expect(new Directory(Paths.cache, 'ImageManipulator').list()).toEqual([]);
  },
);

test('rejects an undecodable file and releases its context', async () => {
  const { decoder, liveObjects } = createFixture();
  await expect(decoder.decodeImage('file:///corrupt.png')).rejects.toThrow(
    'ERR_IMAGE_LOADING_FAILED',
  );
  expect(liveObjects.size).toBe(0);
});

test('discards a copy in the cache, idempotently', async () => {
  const { decoder } = createFixture();
  const copy = createFile(PICKED_URI);
  await decoder.discardTemporaryCopy(PICKED_URI);
  await decoder.discardTemporaryCopy(PICKED_URI);
  expect(copy.exists).toBe(false);
});

test.each([
  'file:///storage/emulated/0/Pictures/original.png',
  'content://media/external/images/media/7',
  'file:///mock/cache/../original.png',
  'file:///mock/cache-sibling/original.png',
  'file:///mock/document/no-backup/drafts/draft/source.png',
])('never discards %s', async (uri) => {
  const original = createFile(uri);
  await createFixture().decoder.discardTemporaryCopy(uri);
  expect(original.exists).toBe(true);
});
