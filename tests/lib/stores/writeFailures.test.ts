import { rotateDraft } from '@/lib/drafts/imageEdits';
import {
  launchTestApp,
  launchWithOpenDraft,
  silenceWarnings,
  TEST_PNG,
  waitForPendingWork,
} from '../../support/testApp';

silenceWarnings();

// Each outcome lists the stored drafts as "source count:rotation".
const OPERATIONS = [
  {
    name: 'import',
    run: (app) => app.importFiles([TEST_PNG, TEST_PNG], 'each'),
    outcomes: ['1:0', '1:0,1:0', '1:0,1:0,1:0'],
  },
  {
    name: 'combined import',
    run: (app) => app.importFiles([TEST_PNG, TEST_PNG], 'combine'),
    outcomes: ['1:0', '1:0,1:0', '1:0,2:0'],
  },
  {
    name: 'edit',
    run: async (app) => app.editor.applyEdit(rotateDraft),
    outcomes: ['1:0', '1:90'],
  },
  {
    name: 'duplicate',
    run: (app) => app.draftsStore.getState().duplicateDraft(app.getDraft()),
    outcomes: ['1:0', '1:0,1:0'],
  },
  {
    name: 'delete',
    run: (app) => app.draftsStore.getState().deleteDraft(app.getDraft().id),
    outcomes: ['1:0', ''],
  },
];

const FAILURE_MODES = [
  {
    mode: 'one failed write',
    isFailing: (index, failureIndex) => index === failureIndex,
  },
  { mode: 'a kill', isFailing: (index, failureIndex) => index >= failureIndex },
];

/** Runs an operation with the chosen writes failing, then restarts the app. */
async function runAndRestart(run, isFailing) {
  const app = await launchWithOpenDraft();
  let writeCount = 0;
  app.device.onWrite = () => {
    if (isFailing(writeCount++)) throw new Error('Simulated write failure');
  };
  await Promise.allSettled([run(app)]);
  await waitForPendingWork();
  app.device.onWrite = () => {};
  const drafts = (await launchTestApp(app.device)).getDrafts();
  return {
    writeCount,
    outcome: drafts
      .map((draft) => `${draft.sourceRefs.length}:${draft.rotation}`)
      .sort()
      .join(),
    storedPaths: [...app.device.files.keys()].sort(),
    referencedPaths: drafts
      .flatMap((draft) => draft.sourceRefs.map((source) => source.copiedPath))
      .sort(),
  };
}

describe.each(FAILURE_MODES)('$mode', ({ isFailing }) => {
  test.each(OPERATIONS)(
    'at any point of $name leaves only whole drafts',
    async ({ run, outcomes }) => {
      const { writeCount, outcome } = await runAndRestart(run, () => false);
      expect(outcome).toBe(outcomes.at(-1));
      for (let failureIndex = 0; failureIndex < writeCount; failureIndex++) {
        const result = await runAndRestart(run, (index) =>
          isFailing(index, failureIndex),
        );
        expect(outcomes).toContain(result.outcome);
        expect(result.storedPaths).toEqual(result.referencedPaths);
      }
    },
  );
});
