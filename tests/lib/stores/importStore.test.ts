import {
  createDevice,
  launchTestApp,
  silenceWarnings,
  TEST_PNG,
} from '../../support/testApp';

silenceWarnings();

const repeatPng = (count) => Array(count).fill(TEST_PNG);
const getBatchesUsed = (app) => app.usageStore.getState().batchesUsed;

function createPngWithHeaderSize(width, height) {
  const bytes = Buffer.from(TEST_PNG);
  bytes.writeUInt32BE(width, 16);
  bytes.writeUInt32BE(height, 20);
  return new Uint8Array(bytes);
}

test.each([
  ['free', 6, 3],
  ['pro', 25, 20],
])(
  'on %s, a selection of %i imports %i',
  async (subscription, picked, expected) => {
    const app = await launchTestApp(createDevice(), { subscription });
    await app.importFiles(repeatPng(picked));
    expect(app.getDrafts()).toHaveLength(expected);
  },
);

test('several images are one batch', async () => {
  const app = await launchTestApp();
  await app.importFiles(repeatPng(3));
  expect(getBatchesUsed(app)).toBe(1);
});

test.each([
  ['cancelled', []],
  ['failed', [new Uint8Array()]],
])('a %s import is not counted', async (_, files) => {
  const app = await launchTestApp();
  await app.importFiles(files);
  expect(getBatchesUsed(app)).toBe(0);
});

test('cancelling while copying leaves no draft and no file', async () => {
  const app = await launchTestApp();
  app.device.onWrite = () => app.importStore.getState().dismissPhase();
  await app.importFiles(repeatPng(3));
  expect([
    app.getDrafts().length,
    app.device.files.size,
    getBatchesUsed(app),
  ]).toEqual([0, 0, 0]);
});

test.each(['pickImages', 'pasteImage', 'importQueuedBatch'])(
  'a sixth batch through %s is blocked',
  async (action) => {
    const app = await launchTestApp();
    for (let batch = 0; batch < 5; batch++) await app.importFiles();
    app.importStore.getState().queueBatch([{ uri: 'shared', name: null }]);
    await app.importStore.getState()[action]();
    expect(app.importStore.getState().phase.name).toBe('limitReached');
  },
);

test('temporary copies are discarded, including those over the limit', async () => {
  const app = await launchTestApp();
  await app.importFiles(repeatPng(5));
  expect(app.incomingFiles.size).toBe(0);
});

test.each([
  ['empty', new Uint8Array()],
  ['notImage', new Uint8Array(Buffer.from('plain text'))],
  ['truncated', TEST_PNG.slice(0, -20)],
  ['tooLarge', createPngWithHeaderSize(20_000, 20_000)],
])('a file that is %s does not spoil its batch', async (cause, bytes) => {
  const app = await launchTestApp();
  const { drafts, failedImports } = await app.importFiles(
    [TEST_PNG, bytes, TEST_PNG],
    'combine',
  );
  expect(drafts[0].sourceRefs).toHaveLength(2);
  expect(failedImports).toMatchObject([{ index: 1, failure: { cause } }]);
});

test('an image over the size limit is not decoded', async () => {
  const app = await launchTestApp();
  const decodeImage = jest.spyOn(app.services.imageDecoder, 'decodeImage');
  await app.importFiles([createPngWithHeaderSize(100, 32_001)]);
  expect(decodeImage).not.toHaveBeenCalled();
});

test.each([
  [8160, 6144],
  [1440, 30_000],
])(
  'a %ix%i image is cut into tiles within the texture limit',
  async (width, height) => {
    const app = await launchTestApp();
    const { drafts } = await app.importFiles([
      createPngWithHeaderSize(width, height),
    ]);
    const rects = drafts[0].sourceRefs[0].tiles.map((tile) => tile.rect);
    const last = rects.at(-1);
    expect(
      Math.max(...rects.flatMap(({ w, h }) => [w, h])),
    ).toBeLessThanOrEqual(4096);
    expect([last.x + last.w, last.y + last.h]).toEqual([width, height]);
  },
);
