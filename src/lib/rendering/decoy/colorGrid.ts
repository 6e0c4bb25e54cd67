import type { SkImage } from '@shopify/react-native-skia';
import { clampValue, getFullRect, type Size } from '@/lib/geometry/rect';
import type { Rect } from '@/lib/schemas/draft';
import { FLAT_TOLERANCE } from './content';
import {
  getColorDistance,
  getMedianColor,
  listColors,
  quantizeColor,
  type Rgb,
  sampleRegion,
  type Samples,
} from './samples';
import type { TextPresence } from './strokes';

/** A few colours, row by row, to be stretched over an area. */
export interface ColorGrid extends Size {
  colors: Rgb[];
}

const SAMPLES_PER_CELL = 7;
const MAX_CELLS_PER_SIDE = 9;
const MIN_PHOTO_CELL_SIZE = 14;
const MIN_SURROUND_CELL_SIZE = 48;
const SURROUND_SAMPLES_PER_CELL = 24;
const MIN_FLAT_SHARE = 0.55;
// The likelier that text went undetected, the less of the photo is kept.
const PHOTO_DETAIL = {
  absent: { maxCellsPerSide: MAX_CELLS_PER_SIDE, lumaStep: 17 },
  unlikely: { maxCellsPerSide: 4, lumaStep: 32 },
  unknown: { maxCellsPerSide: 1, lumaStep: 64 },
};
const SURROUND_LUMA_STEP = 10;
const NEUTRAL_GRAY: Rgb = [136, 136, 136];

function getGridSize({ width, height }: Size, minCellSize: number): Size {
  'worklet';
  const countCells = (length: number): number =>
    clampValue(Math.floor(length / minCellSize), 2, MAX_CELLS_PER_SIDE);
  return { width: countCells(width), height: countCells(height) };
}

function buildGrid(
  { width, height }: Size,
  getColor: (column: number, row: number) => Rgb,
): ColorGrid {
  'worklet';
  const colors = Array.from({ length: width * height }, (_, index) =>
    getColor(index % width, Math.floor(index / width)),
  );
  return { width, height, colors };
}

/** Samples `rect` at the density that `buildPhotoGrid` expects. */
export function samplePhoto(image: SkImage, rect: Rect): Samples {
  'worklet';
  const size = { width: rect.w, height: rect.h };
  const { width, height } = getGridSize(size, MIN_PHOTO_CELL_SIZE);
  return sampleRegion(image, rect, {
    width: width * SAMPLES_PER_CELL,
    height: height * SAMPLES_PER_CELL,
  });
}

/** The rounded median colour of each cell of a photo. */
export function buildPhotoGrid(
  samples: Samples,
  text: Exclude<TextPresence, 'present'>,
): ColorGrid {
  'worklet';
  const { maxCellsPerSide, lumaStep } = PHOTO_DETAIL[text];
  const overallColor =
    getMedianColor(listColors(samples, getFullRect(samples))) ?? NEUTRAL_GRAY;
  const width = Math.min(samples.width / SAMPLES_PER_CELL, maxCellsPerSide);
  const height = Math.min(samples.height / SAMPLES_PER_CELL, maxCellsPerSide);
  const w = Math.floor(samples.width / width);
  const h = Math.floor(samples.height / height);
  return buildGrid({ width, height }, (column, row) => {
    const colors = listColors(samples, { x: column * w, y: row * h, w, h });
    return quantizeColor(getMedianColor(colors) ?? overallColor, lumaStep);
  });
}

/** Averages colours, each weighted by the inverse of its distance. */
function blendColors(entries: { color: Rgb; distance: number }[]): Rgb {
  'worklet';
  const blendChannel = (channel: number): number => {
    let sum = 0;
    let totalWeight = 0;
    for (const { color, distance } of entries) {
      sum += color[channel] / distance;
      totalWeight += 1 / distance;
    }
    return Math.round(sum / totalWeight);
  };
  return [blendChannel(0), blendChannel(1), blendChannel(2)];
}

/** Continues the outermost pixels of `region` inward, and reads no others. */
export function buildSurroundGrid(region: SkImage): ColorGrid {
  'worklet';
  const width = region.width();
  const height = region.height();
  const gridSize = getGridSize({ width, height }, MIN_SURROUND_CELL_SIZE);
  const count = SURROUND_SAMPLES_PER_CELL;
  const rowSize = { width: gridSize.width * count, height: 1 };
  const columnSize = { width: 1, height: gridSize.height * count };
  const sampleRow = (y: number): Samples =>
    sampleRegion(region, { x: 0, y, w: width, h: 1 }, rowSize);
  const sampleColumn = (x: number): Samples =>
    sampleRegion(region, { x, y: 0, w: 1, h: height }, columnSize);
  const top = sampleRow(0);
  const bottom = sampleRow(height - 1);
  const left = sampleColumn(0);
  const right = sampleColumn(width - 1);

  const colors = [top, bottom, left, right].flatMap((side) =>
    listColors(side, getFullRect(side)),
  );
  const median = getMedianColor(colors) ?? NEUTRAL_GRAY;
  const flatCount = colors.filter(
    (color) => getColorDistance(color, median) <= FLAT_TOLERANCE,
  ).length;
  if (flatCount >= colors.length * MIN_FLAT_SHARE) {
    return { width: 1, height: 1, colors: [median] };
  }

  const getSideColor = (side: Samples, cellIndex: number): Rgb => {
    const start = cellIndex * count;
    const rect =
      side.height === 1
        ? { x: start, y: 0, w: count, h: 1 }
        : { x: 0, y: start, w: 1, h: count };
    const color = getMedianColor(listColors(side, rect)) ?? median;
    return quantizeColor(color, SURROUND_LUMA_STEP);
  };
  return buildGrid(gridSize, (column, row) => {
    const x = ((column + 0.5) * width) / gridSize.width;
    const y = ((row + 0.5) * height) / gridSize.height;
    return blendColors([
      { color: getSideColor(top, column), distance: y },
      { color: getSideColor(bottom, column), distance: height - y },
      { color: getSideColor(left, row), distance: x },
      { color: getSideColor(right, row), distance: width - x },
    ]);
  });
}
