import * as fc from 'fast-check';
import {
  EMPTY_HISTORY,
  recordEdit,
  redoEdit,
  undoEdit,
} from '@/lib/drafts/history';
import { changeLayout, cropDraft, rotateDraft } from '@/lib/drafts/imageEdits';
import { denormalizeRect } from '@/lib/geometry/rect';
import { fillRect } from '@/lib/rendering/canvas';
import { createRedaction } from '../../support/drafts';
import { countMagentaPixels, decodePng } from '../../support/pixels';
import { createRenderFixture, exportDraft } from '../../support/rendering';
import { createFlatPng, createPng } from '../../support/skiaImages';

const SECRET = { x: 23, y: 41, w: 37, h: 19 };
const secretPng = createPng(90, 130, (canvas) =>
  fillRect(canvas, SECRET, '#ff00ff'),
);
// Wider, so that the layout scales the image with the secret by a fraction.
const widerPng = createFlatPng(131, 70, 'white');

const fraction = (min, max) => fc.double({ min, max, noNaN: true });
const cropEdit = fc
  .record({
    x: fraction(0, 0.5),
    y: fraction(0, 0.5),
    w: fraction(0.1, 0.5),
    h: fraction(0.1, 0.5),
  })
  .map((crop) => (draft) => cropDraft(draft, denormalizeRect(crop, draft)));
const layoutEdit = fc
  .record({
    mode: fc.constantFrom('vertical', 'tiled'),
    order: fc.constantFrom(['a', 'b'], ['b', 'a'], ['a']),
    spacing: fc.nat(64),
  })
  .map(
    (changes) => (draft) =>
      changeLayout(draft, { ...draft.layout, ...changes }),
  );
const removeCrop = (draft) => ({ ...draft, crop: null });
const editStep = fc
  .oneof(cropEdit, layoutEdit, fc.constantFrom(rotateDraft, removeCrop))
  .map((edit) => (history, draft) => ({
    history: recordEdit(history, draft),
    draft: edit(draft),
  }));
const steps = fc.array(
  fc.oneof(editStep, editStep, fc.constantFrom(undoEdit, redoEdit)),
  { minLength: 4, maxLength: 12 },
);

test('the secret shows in an export without a redaction', async () => {
  const { renderer, draft } = createRenderFixture([secretPng]);
  expect(
    countMagentaPixels(decodePng(await exportDraft(renderer, draft))),
  ).toBe(SECRET.w * SECRET.h);
});

test.each(['solid', 'blur', 'pixelate'])(
  'no sequence of edits exports a pixel under %s',
  async (style) => {
    const fixture = createRenderFixture([secretPng, widerPng], {
      redactions: [createRedaction(SECRET, { style })],
    });
    await fc.assert(
      fc.asyncProperty(steps, async (sequence) => {
        let state = { history: EMPTY_HISTORY, draft: fixture.draft };
        for (const applyStep of sequence) {
          state = applyStep(state.history, state.draft) ?? state;
          const image = decodePng(
            await exportDraft(fixture.renderer, state.draft),
          );
          expect(countMagentaPixels(image)).toBe(0);
        }
      }),
      { seed: 4, numRuns: 25 },
    );
  },
);
