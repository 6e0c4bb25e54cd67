import { readImageHeader } from '@/lib/drafts/imageHeader';
import { createRenderer } from '@/lib/rendering/renderer';
import { inlineRunner } from '../../dev/stand-ins/inlineRunner';
import { createSource, createTestDraft } from './drafts';
import { createMemoryFileStore } from './memoryFileStore';

/** A renderer, and a draft whose sources a, b, c… hold `pngs`. */
export function createRenderFixture(pngs, draftFields = {}) {
  const draftFiles = createMemoryFileStore();
  const sources = pngs.map((png, index) => {
    const { width, height } = readImageHeader(png);
    const source = createSource(String.fromCharCode(97 + index), width, height);
    draftFiles.files.set(source.copiedPath, png);
    return source;
  });
  return {
    draftFiles,
    renderer: createRenderer({ draftFiles, backgroundRunner: inlineRunner }),
    draft: createTestDraft({ sources, ...draftFields }),
  };
}

export async function exportDraft(renderer, draft) {
  const options = { format: 'single', hasWatermark: false };
  const [{ png }] = await renderer.renderExport(draft, options);
  await renderer.clearCache();
  return png;
}

export function exportPngs(pngs, draftFields) {
  const { renderer, draft } = createRenderFixture(pngs, draftFields);
  return exportDraft(renderer, draft);
}
