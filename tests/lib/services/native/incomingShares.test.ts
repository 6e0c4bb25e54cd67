import { Directory, File, Paths } from 'expo-file-system';
import { addEventListener, getLinkingURL } from 'expo-linking';
import { ShareIntentModule } from 'expo-share-intent';
import { createIncomingShares } from '@/lib/services/native/incomingShares';
import {
  createFile,
  emitAppState,
  flushPromises,
  setPlatform,
} from './support';

jest.mock('../../../../modules/blotshot-system', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: { scheme: 'blotshot' } }));
jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  getLinkingURL: jest.fn(),
}));
jest.mock('expo-share-intent', () => ({
  ...jest.requireActual('expo-share-intent'),
  ShareIntentModule: {
    addListener: jest.fn(),
    getShareIntent: jest.fn(),
    clearShareIntent: jest.fn(),
  },
}));

const CONTAINER_URI = 'file:///mock/AppGroup';
const SHARE_LINK = 'blotshot://dataUrl=blotshotShareKey?nonce=1#media';
let storedShare;

beforeEach(() => {
  storedShare = null;
  const container = new Directory(CONTAINER_URI);
  container.create({ intermediates: true });
  jest
    .spyOn(Paths, 'appleSharedContainers', 'get')
    .mockReturnValue({ 'group.com.blotshot.app': container });
  getLinkingURL.mockReturnValue(null);
  ShareIntentModule.getShareIntent.mockImplementation(async () => {
    const [, emitChange] = ShareIntentModule.addListener.mock.calls.find(
      ([name]) => name === 'onChange',
    );
    // The event may arrive after the promise has resolved.
    if (storedShare) setImmediate(emitChange, { value: storedShare });
  });
  ShareIntentModule.clearShareIntent.mockImplementation((key) => {
    if (key === 'blotshotShareKey') storedShare = null;
  });
});

async function waitForEvents() {
  await flushPromises();
  await flushPromises();
}

async function launchAndSubscribe() {
  const listener = jest.fn();
  const incomingShares = createIncomingShares();
  await waitForEvents();
  incomingShares.subscribe(listener);
  return listener;
}

describe('iOS', () => {
  function storeShare() {
    const { uri } = createFile(`${CONTAINER_URI}/A1.png`, 'shared pixels');
    const files = [
      { path: uri, fileName: 'IMG_1.PNG', mimeType: 'image/png', type: 0 },
    ];
    storedShare = JSON.stringify({ files, type: 'media' });
    getLinkingURL.mockReturnValue(SHARE_LINK);
  }

  function emitLink(url) {
    addEventListener.mock.lastCall[1]({ url });
  }

  test('buffers the launch share for the first subscriber', async () => {
    storeShare();
    const listener = await launchAndSubscribe();
    const uri = 'file:///mock/cache/received/A1.png';
    expect(listener.mock.calls).toEqual([[[{ uri, name: 'IMG_1.PNG' }]]]);
    expect(await new File(uri).text()).toBe('shared pixels');
  });

  test('delivers a share once when both a link and activation announce it', async () => {
    const listener = await launchAndSubscribe();
    storeShare();
    emitLink(SHARE_LINK);
    emitAppState('active');
    await waitForEvents();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('leaves only system files in the App Group container', async () => {
    storeShare();
    createFile(`${CONTAINER_URI}/screenshot_B2.png`);
    createFile(`${CONTAINER_URI}/.com.apple.metadata.plist`);
    createFile(`${CONTAINER_URI}/Library/Preferences/group.plist`);
    await launchAndSubscribe();
    const names = new Directory(CONTAINER_URI).list().map(({ name }) => name);
    expect(names.sort()).toEqual(['.com.apple.metadata.plist', 'Library']);
  });

  test('deletes the copies that a killed process left', async () => {
    const copies = [
      createFile(`${CONTAINER_URI}/A1.png`),
      createFile('file:///mock/cache/received/B2.png'),
    ];
    await launchAndSubscribe();
    expect(copies.filter((file) => file.exists)).toEqual([]);
  });

  test('never passes an incoming link to the native module', async () => {
    await launchAndSubscribe();
    emitLink('blotshot://dataUrl=malformed');
    await waitForEvents();
    expect(ShareIntentModule.getShareIntent).toHaveBeenNthCalledWith(
      2,
      'blotshot://dataUrl=blotshotShareKey#media',
    );
  });

  test('delivers an empty list when a shared file is missing', async () => {
    storeShare();
    new File(CONTAINER_URI, 'A1.png').delete();
    expect((await launchAndSubscribe()).mock.calls).toEqual([[[]]]);
  });
});

describe('Android', () => {
  const FILE_INFO = {
    contentUri: 'content://media/1',
    filePath: '/mock/cache/image.png',
    fileName: 'image.png',
    mimeType: 'image/png',
  };

  beforeEach(() => setPlatform('android'));

  async function receiveShare(files) {
    storedShare = { files };
    emitAppState('active');
    await waitForEvents();
  }

  test('ignores the extra entry of a single-file share', async () => {
    const listener = await launchAndSubscribe();
    await receiveShare([FILE_INFO, ['type', 'file']]);
    expect(listener).toHaveBeenCalledWith([
      { uri: 'content://media/1', name: 'image.png' },
    ]);
  });

  test('keeps images with equal names distinct', async () => {
    const listener = await launchAndSubscribe();
    await receiveShare([
      FILE_INFO,
      { ...FILE_INFO, contentUri: 'content://media/2' },
    ]);
    expect(listener.mock.lastCall[0].map(({ uri }) => uri)).toEqual([
      'content://media/1',
      'content://media/2',
    ]);
  });

  test('drops files that are not images', async () => {
    const listener = await launchAndSubscribe();
    await receiveShare([{ ...FILE_INFO, mimeType: 'video/mp4' }]);
    expect(listener).toHaveBeenCalledWith([]);
  });

  test("deletes only the library's copy", async () => {
    await launchAndSubscribe();
    const copy = createFile('file:///mock/cache/image.png');
    const otherFiles = [
      createFile('file:///storage/original.png'),
      createFile('file:///mock/cache/ExponentAsset-1f.ttf'),
      createFile('file:///mock/cache/exports/image.png'),
    ];
    await receiveShare([
      FILE_INFO,
      { ...FILE_INFO, filePath: '/storage/original.png' },
    ]);
    expect([copy, ...otherFiles].filter((file) => file.exists)).toEqual(
      otherFiles,
    );
  });

  test('reports and clears a share whose read permission has expired', async () => {
    storedShare = { files: [FILE_INFO] };
    ShareIntentModule.getShareIntent.mockRejectedValueOnce(
      new Error('SecurityException'),
    );
    expect((await launchAndSubscribe()).mock.calls).toEqual([[[]]]);
    expect(storedShare).toBeNull();
  });

  test('stops delivering after unsubscribing', async () => {
    const listener = jest.fn();
    const unsubscribe = createIncomingShares().subscribe(listener);
    unsubscribe();
    await receiveShare([FILE_INFO]);
    expect(listener).not.toHaveBeenCalled();
  });
});
