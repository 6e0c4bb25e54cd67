import { randomUUID } from 'expo-crypto';
import { getBounds, normalizeRect } from '@/lib/geometry/rect';
import type {
  AreaPart,
  CombineLayout,
  Draft,
  Rect,
  SourceImage,
} from '@/lib/schemas/draft';
import { projectParts } from '@/lib/stitching/placement';
import { buildScene, type Scene } from '@/lib/stitching/scene';
import { WHITE } from '@/theme/swatches';

/** Image views cache by URI, so each revision of a picture gets a new path. */
export function createOverviewPath(draftId: string): string {
  return `${draftId}/overview-${randomUUID()}.png`;
}

function createLayout(sources: SourceImage[]): CombineLayout {
  return {
    mode: 'vertical',
    order: sources.map((source) => source.assetId),
    columns: 2,
    spacing: 0,
    background: WHITE,
    seams: [],
  };
}

/** A single draft for one source, and a combined draft for several. */
export function createDraft(id: string, sourceRefs: SourceImage[]): Draft {
  const layout = sourceRefs.length > 1 ? createLayout(sourceRefs) : null;
  const timestamp = new Date().toISOString();
  return {
    id,
    kind: layout ? 'combined' : 'single',
    sourceRefs,
    workingImagePath: createOverviewPath(id),
    ...buildScene({ sourceRefs, layout, rotation: 0 }).size,
    rotation: 0,
    crop: null,
    redactions: [],
    suggestions: [],
    scanState: 'none',
    layout,
    colorByPerson: false,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

/** The `rect` field of a redaction or suggestion with these `parts`. */
export function getAreaRect(scene: Scene, parts: AreaPart[]): Rect {
  return normalizeRect(getBounds(projectParts(scene, parts)), scene.size);
}

/** Recomputes the fields that follow from the sources, layout and rotation. */
export function updateGeometry(draft: Draft): Draft {
  const scene = buildScene(draft);
  const updateRect = <Area extends { parts: AreaPart[] }>(
    area: Area,
  ): Area => ({ ...area, rect: getAreaRect(scene, area.parts) });
  return {
    ...draft,
    ...scene.size,
    redactions: draft.redactions.map(updateRect),
    suggestions: draft.suggestions.map(updateRect),
  };
}
