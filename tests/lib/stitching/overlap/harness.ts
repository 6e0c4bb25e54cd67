import { createOverlapFinder } from '@/lib/stitching/overlap/finder';
import { buildScene } from '@/lib/stitching/scene';
import { inlineRunner } from '../../../../dev/stand-ins/inlineRunner';
import { createMemoryFileStore } from '../../../support/memoryFileStore';
import { decodePng } from '../../../support/pixels';

/** A finder over `screens`. Each source's assetId is its index. */
export function setUpFinder(screens) {
  const draftFiles = createMemoryFileStore(
    new Map(screens.map(({ bytes }, index) => [`${index}.png`, bytes])),
  );
  const sources = screens.map(({ width, height }, index) => ({
    assetId: String(index),
    copiedPath: `${index}.png`,
    width,
    height,
  }));
  const finder = createOverlapFinder({
    draftFiles,
    backgroundRunner: inlineRunner,
  });
  return { finder, sources, draftFiles };
}

export function matchScreens(screens) {
  const { finder, sources } = setUpFinder(screens);
  return finder.matchSeams(sources);
}

export async function findShifts(screens) {
  return (await matchScreens(screens)).map(({ seam }) => seam?.shift ?? null);
}

export function decodePixels({ bytes }) {
  return decodePng(bytes).data;
}

/** Joins every sure seam, and returns the scene with its RGBA bytes. */
export async function joinScreens(screens) {
  const { finder, sources } = setUpFinder(screens);
  const matches = await finder.matchSeams(sources);
  const scene = buildScene({
    sourceRefs: sources,
    rotation: 0,
    layout: {
      mode: 'vertical',
      order: sources.map(({ assetId }) => assetId),
      spacing: 0,
      seams: matches.flatMap(({ seam }) => seam ?? []),
    },
  });
  const pixels = Buffer.concat(
    scene.slices.map(({ source, sourceRect: { y, w, h } }) =>
      decodePixels(screens[source.assetId]).subarray(
        4 * w * y,
        4 * w * (y + h),
      ),
    ),
  );
  return { matches, scene, pixels };
}

export function countPixels(pixels, hexColor) {
  const color = parseInt(hexColor.slice(1), 16);
  let count = 0;
  for (let offset = 0; offset < pixels.length; offset += 4) {
    if (pixels.readUIntBE(offset, 3) === color) count++;
  }
  return count;
}
