import { createEmitter } from '@/lib/async/emitter';
import { readImageHeader } from '@/lib/drafts/imageHeader';
import { createAppModel } from '@/lib/stores/appModel';
import { applyStandIns } from '../../dev/stand-ins/applyStandIns';
import { createFakeLifecycle } from '../../dev/stand-ins/fakeLifecycle';
import { inlineRunner } from '../../dev/stand-ins/inlineRunner';
import { createSwitches } from '../../dev/stand-ins/switches';
import { createMemoryFileStore } from './memoryFileStore';
import { createFlatPng } from './skiaImages';

export const TEST_PNG = createFlatPng(200, 400, 'white');

/** What survives a restart. `onWrite` runs before each write, and may throw. */
export function createDevice() {
  return {
    records: new Map(),
    files: new Map(),
    cache: new Map(),
    onWrite() {},
  };
}

export function waitForPendingWork() {
  return new Promise((resolve) => setImmediate(resolve));
}

function createStorage(device) {
  const observeWrite =
    (write) =>
    async (...args) => {
      device.onWrite();
      await write(...args);
    };
  const draftFiles = createMemoryFileStore(device.files);
  draftFiles.writeFile = observeWrite(draftFiles.writeFile);
  draftFiles.removePath = observeWrite(draftFiles.removePath);
  const { records } = device;
  return {
    draftFiles,
    cacheFiles: createMemoryFileStore(device.cache),
    keyValueStore: {
      getItem: async (key) => records.get(key) ?? null,
      setItem: observeWrite((key, value) => records.set(key, value)),
      removeItem: observeWrite((key) => records.delete(key)),
      getAllKeys: async () => [...records.keys()],
      multiGet: async (keys) => keys.map((key) => [key, records.get(key)]),
    },
  };
}

/** Builds the app's stores over `device`, without loading them. */
export function createTestApp(device = createDevice(), switchValues = {}) {
  const switches = createSwitches({ scanner: 'fixed', ...switchValues });
  const storage = createStorage(device);
  const incomingFiles = new Map();
  const services = applyStandIns(
    {
      ...storage,
      backgroundRunner: inlineRunner,
      scanner: { clearCache: jest.fn() },
      imagePicker: {
        pickImages: async () => {
          const images = [...incomingFiles.keys()].map((uri) => ({
            uri,
            name: null,
          }));
          return images.length > 0
            ? { status: 'picked', images }
            : { status: 'cancelled' };
        },
        takePendingImages: async () => [],
      },
      imageDecoder: {
        readBytes: async (uri) => incomingFiles.get(uri),
        decodeImage: async (uri) => ({
          ...readImageHeader(incomingFiles.get(uri)),
          savePng: (path) =>
            storage.draftFiles.writeFile(path, incomingFiles.get(uri)),
          release() {},
        }),
        discardTemporaryCopy: async (uri) => incomingFiles.delete(uri),
      },
      incomingShares: createEmitter(),
      network: { isOnline: async () => true },
      systemSettings: { openAppSettings: jest.fn() },
      screenPrivacy: { setProtected: jest.fn(async () => {}) },
      lifecycle: createFakeLifecycle(() => 0),
    },
    switches,
  );
  const model = createAppModel(services);

  return {
    ...model,
    device,
    switches,
    incomingFiles,
    getDrafts: () => model.draftsStore.getState().drafts,
    /** Returns the phase in which the import ended. */
    async importFiles(files = [TEST_PNG], mode = 'each') {
      files.forEach((bytes, index) =>
        incomingFiles.set(`picked-${index}`, bytes),
      );
      const { pickImages, chooseMode, dismissPhase } =
        model.importStore.getState();
      await pickImages();
      await chooseMode(mode);
      const { phase } = model.importStore.getState();
      dismissPhase();
      return phase;
    },
  };
}

export async function waitForDrafts(app) {
  while (app.draftsStore.getState().status === 'loading')
    await waitForPendingWork();
  await waitForPendingWork();
}

export async function launchTestApp(device?, switchValues?) {
  const app = createTestApp(device, switchValues);
  await app.loadState();
  await app.planStore.getState().refreshEntitlement();
  await waitForDrafts(app);
  return app;
}

/** An app with one imported draft open in the editor. */
export async function launchWithOpenDraft(switchValues?) {
  const app = await launchTestApp(createDevice(), switchValues);
  await app.importFiles();
  app.editorStore.getState().openDraft(app.getDrafts()[0].id);
  return {
    ...app,
    editor: app.editorStore.getState(),
    getDraft: () => app.getDrafts()[0],
  };
}

/** For suites whose expected failures are logged. */
export function silenceWarnings() {
  beforeEach(() => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
  });
}
