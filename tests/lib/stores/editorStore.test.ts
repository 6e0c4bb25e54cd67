import { rotateDraft } from '@/lib/drafts/imageEdits';
import {
  acceptSuggestions,
  addRedactions,
  setSuggestionStatus,
} from '@/lib/drafts/redactionEdits';
import { launchWithOpenDraft, silenceWarnings } from '../../support/testApp';

silenceWarnings();

const getParts = (draft) => [
  { assetId: draft.sourceRefs[0].assetId, rect: { x: 0, y: 0, w: 9, h: 9 } },
];
const addAreas = (count) => (draft) =>
  addRedactions(draft, Array(count).fill(getParts(draft)), 'solid');
const scanOpenDraft = (app) =>
  app.scanStore.getState().scanDraft(app.getDraft());

test('undo reaches back 100 steps', async () => {
  const { editor, getDraft } = await launchWithOpenDraft({
    subscription: 'pro',
  });
  for (let step = 0; step < 110; step++) editor.applyEdit(addAreas(1));
  for (let step = 0; step < 110; step++) editor.undoEdit();
  expect(getDraft().redactions).toHaveLength(10);
});

test('a new edit discards the redo steps', async () => {
  const { editor, getDraft } = await launchWithOpenDraft();
  editor.applyEdit(rotateDraft);
  editor.undoEdit();
  editor.applyEdit(addAreas(1));
  editor.redoEdit();
  expect(getDraft().rotation).toBe(0);
});

test('edits with one merge key are one undo step', async () => {
  const { editor, getDraft } = await launchWithOpenDraft();
  editor.applyEdit(rotateDraft, 'key');
  editor.applyEdit(rotateDraft, 'key');
  editor.undoEdit();
  expect(getDraft().rotation).toBe(0);
});

test('an edit past the free limit changes nothing', async () => {
  const { editor, getDraft } = await launchWithOpenDraft();
  editor.applyEdit(addAreas(2));
  const before = getDraft();
  expect(editor.applyEdit(addAreas(2))).toBeNull();
  expect(getDraft()).toBe(before);
});

test('after Pro lapses, a draft over the limit can be edited but cannot grow', async () => {
  const app = await launchWithOpenDraft({ subscription: 'pro' });
  app.editor.applyEdit(addAreas(5));
  app.switches.setState({ subscription: 'free' });
  await app.planStore.getState().refreshEntitlement();
  expect(app.editor.applyEdit(rotateDraft).redactions).toHaveLength(5);
  expect(app.editor.applyEdit(addAreas(1))).toBeNull();
});

test('undoing an edit made before a scan keeps the suggestions', async () => {
  const app = await launchWithOpenDraft();
  app.editor.applyEdit(rotateDraft);
  await scanOpenDraft(app);
  app.editor.undoEdit();
  expect(app.getDraft()).toMatchObject({ rotation: 0, scanState: 'done' });
  expect(app.getDraft().suggestions).toHaveLength(5);
});

test('a second scan keeps earlier choices and adds no doubles', async () => {
  const app = await launchWithOpenDraft();
  await scanOpenDraft(app);
  const [first, second] = app.getDraft().suggestions;
  app.editor.applyEdit((draft) =>
    acceptSuggestions(draft, [first.id], 'solid'),
  );
  app.editor.applyEdit((draft) =>
    setSuggestionStatus(draft, [second.id], 'dismissed'),
  );
  await scanOpenDraft(app);
  expect(app.getDraft().suggestions.map(({ status }) => status)).toEqual([
    'accepted',
    'dismissed',
    'pending',
    'pending',
    'pending',
  ]);
});

test('an edit made during a scan survives it', async () => {
  const app = await launchWithOpenDraft();
  const scan = scanOpenDraft(app);
  app.editor.applyEdit(rotateDraft);
  await scan;
  expect(app.getDraft()).toMatchObject({ rotation: 90, scanState: 'done' });
});

test('a cancelled scan leaves the draft as it was', async () => {
  const app = await launchWithOpenDraft();
  const before = app.getDraft();
  const scan = scanOpenDraft(app);
  app.scanStore.getState().cancelScan();
  await scan;
  expect(app.getDraft()).toEqual(before);
});

test('a scanner that never answers times out as a failed scan', async () => {
  const app = await launchWithOpenDraft({ scanner: 'stall' });
  jest.useFakeTimers();
  const scan = scanOpenDraft(app);
  await jest.advanceTimersByTimeAsync(90_000);
  jest.useRealTimers();
  await scan;
  expect(app.getDraft().scanState).toBe('failed');
});
