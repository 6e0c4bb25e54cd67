import { getAreaBoxes } from '@/lib/drafts/areaBoxes';
import { cropDraft, rotateDraft } from '@/lib/drafts/imageEdits';
import { setColorByPerson } from '@/lib/drafts/personColors';
import {
  acceptSuggestions,
  deleteRedaction,
  moveRedactionBox,
} from '@/lib/drafts/redactionEdits';
import { listVisibleDetails } from '@/lib/drafts/visibleDetails';
import { getCropRect } from '@/lib/geometry/crop';
import { anchorRect } from '@/lib/stitching/placement';
import { buildScene } from '@/lib/stitching/scene';
import {
  createRedaction,
  createSource,
  createSuggestion,
  createTestDraft,
} from '../../support/drafts';

const BOX = { x: 100, y: 200, w: 200, h: 40 };

function createDraftWithHiddenDetail() {
  const suggestion = createSuggestion(BOX);
  return acceptSuggestions(
    createTestDraft({ suggestions: [suggestion] }),
    [suggestion.id],
    'solid',
  );
}

test('rotating maps the crop and each rect', () => {
  const draft = rotateDraft(
    cropDraft(createDraftWithHiddenDetail(), { x: 0, y: 0, w: 300, h: 400 }),
  );
  expect(getCropRect(draft)).toEqual({ x: 400, y: 0, w: 400, h: 300 });
  expect(draft.redactions[0].rect).toEqual({
    x: expect.closeTo(0.7),
    y: 0.25,
    w: 0.05,
    h: 0.5,
  });
});

test('deleting an accepted redaction makes its suggestion pending', () => {
  const draft = createDraftWithHiddenDetail();
  expect(
    deleteRedaction(draft, draft.redactions[0]).suggestions[0].status,
  ).toBe('pending');
});

test('moving one line of a wrapped value leaves the other', () => {
  const secondLine = { x: 20, y: 240, w: 120, h: 40 };
  const redaction = createRedaction(BOX, {
    parts: [BOX, secondLine].map((rect) => ({ assetId: 'a', rect })),
  });
  const movedBox = { ...BOX, y: 50 };
  const draft = moveRedactionBox(
    createTestDraft({ redactions: [redaction] }),
    redaction,
    BOX,
    movedBox,
  );
  expect(draft.redactions[0].parts.map((part) => part.rect)).toEqual([
    movedBox,
    secondLine,
  ]);
});

test('an area across four tiles and their gaps is one box', () => {
  const sources = ['a', 'b', 'c', 'd'].map((assetId) => createSource(assetId));
  const scene = buildScene(
    createTestDraft({ sources, layout: { mode: 'tiled', spacing: 30 } }),
  );
  const box = { x: 300, y: 700, w: 250, h: 250 };
  expect(getAreaBoxes(scene, anchorRect(scene, box))).toEqual([box]);
});

test('colour by person is steady across earlier and later redactions', () => {
  const suggestions = ['ana', 'bo', 'ana', null].map((personKey) =>
    createSuggestion(BOX, { personKey }),
  );
  const ids = suggestions.map(({ id }) => id);
  const earlier = acceptSuggestions(
    createTestDraft({ suggestions }),
    ids.slice(0, 2),
    'blur',
  );
  const draft = acceptSuggestions(
    setColorByPerson(earlier, true),
    ids.slice(2),
    'solid',
  );
  const [ana, bo, anaAgain, unowned] = draft.redactions.map(
    ({ style, color }) => `${style} ${color}`,
  );
  expect(anaAgain).toBe(ana);
  expect(new Set([ana, bo, unowned]).size).toBe(3);
});

describe('visible details', () => {
  test.each([
    ['left in place', BOX, 0],
    ['moved off', { ...BOX, y: 400 }, 1],
    ['shrunk by one character', { ...BOX, w: 184 }, 1],
  ])('with its area %s', (_, newBox, expectedCount) => {
    const draft = createDraftWithHiddenDetail();
    const edited = moveRedactionBox(draft, draft.redactions[0], BOX, newBox);
    expect(listVisibleDetails(edited)).toHaveLength(expectedCount);
  });

  test.each([
    [
      'dismissed',
      { suggestions: [createSuggestion(BOX, { status: 'dismissed' })] },
    ],
    ['outside the crop', { crop: { x: 0, y: 0.5, w: 1, h: 0.5 } }],
    [
      'under two manual areas',
      {
        redactions: [100, 200].map((x) =>
          createRedaction({ ...BOX, x, w: 100 }),
        ),
      },
    ],
  ])('exclude a detail that is %s', (_, fields) => {
    const draft = createTestDraft({
      suggestions: [createSuggestion(BOX)],
      ...fields,
    });
    expect(listVisibleDetails(draft)).toEqual([]);
  });
});
