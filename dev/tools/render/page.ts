import { z } from 'zod';
import { createDraft } from '@/lib/drafts/draft';
import { importSource } from '@/lib/drafts/importSource';
import { denormalizeRect } from '@/lib/geometry/rect';
import { createRenderer } from '@/lib/rendering/renderer';
import { redactionSchema } from '@/lib/schemas/draft';
import { anchorRect } from '@/lib/stitching/placement';
import { buildScene } from '@/lib/stitching/scene';
import { createBlobFileStore } from '../../browser/blobFileStore';
import { createBrowserImageDecoder } from '../../browser/imageDecoder';
import { inlineRunner } from '../../stand-ins/inlineRunner';

const DRAFT_ID = 'job';
const jobRedactionsSchema = z.array(
  redactionSchema.omit({ parts: true }).extend({ color: z.string() }),
);

const draftFiles = createBlobFileStore();
const decoder = createBrowserImageDecoder(draftFiles);
const renderer = createRenderer({ draftFiles, backgroundRunner: inlineRunner });

/** Imports `inputUrl`, applies `jobRedactions` and returns the PNG as base64. */
export async function renderJob(
  inputUrl: string,
  jobRedactions: unknown,
): Promise<string> {
  await draftFiles.removePath(DRAFT_ID);
  const source = await importSource(decoder, inputUrl, DRAFT_ID);
  const draft = createDraft(DRAFT_ID, [source]);
  const scene = buildScene(draft);
  const redactions = jobRedactionsSchema
    .parse(jobRedactions)
    .map((redaction) => ({
      ...redaction,
      parts: anchorRect(scene, denormalizeRect(redaction.rect, draft)),
    }));
  const [{ png }] = await renderer.renderExport(
    { ...draft, redactions },
    { format: 'single', hasWatermark: false },
  );
  await renderer.clearCache();
  return png.toBase64();
}
