import { setWasmPaths } from '@tensorflow/tfjs-backend-wasm';
import { type GraphModel, loadGraphModel } from '@tensorflow/tfjs-converter';
import { setBackend, type Tensor, tensor4d, tidy } from '@tensorflow/tfjs-core';
import { SHEET_CELL_SIZE } from '@/lib/detection/pixels/faceSheets';
import {
  containsPoint,
  getCenter,
  getFullRect,
  inflateRect,
  mapRect,
  type Size,
} from '@/lib/geometry/rect';
import type { Rect } from '@/lib/schemas/draft';
import { resampleRegion } from './canvas';
import { serveRequests } from './workerChannel';

interface ScoredFace {
  rect: Rect;
  score: number;
}

// Full-range BlazeFace has one anchor for each 4 px cell of its input.
const INPUT_SIZE = { width: 192, height: 192 };
const ANCHOR_STRIDE = 4;
const ANCHORS_PER_ROW = INPUT_SIZE.width / ANCHOR_STRIDE;
// A logit, a box and six landmarks.
const VALUES_PER_ANCHOR = 17;
const FACE_OUTPUT_NAME = 'Identity';
const MIN_SCORE = 0.65;
// A score moves by tenths with the framing, so a lower one gets a second look.
const MIN_CANDIDATE_SCORE = 0.25;
const MAX_RECHECK_COUNT = 8;

async function loadModel(): Promise<GraphModel> {
  setWasmPaths('/recognition/');
  await setBackend('wasm');
  return loadGraphModel('/recognition/facemesh-detection-full.json');
}

/** Squares of one sheet cell, of two by two cells, and of the whole image. */
function listWindows({ width, height }: Size): Rect[] {
  const longSide = Math.max(width, height);
  const windows = [{ x: 0, y: 0, w: longSide, h: longSide }];
  for (const side of [SHEET_CELL_SIZE, 2 * SHEET_CELL_SIZE]) {
    if (side >= longSide) break;
    for (let y = 0; y + side <= height; y += SHEET_CELL_SIZE) {
      for (let x = 0; x + side <= width; x += SHEET_CELL_SIZE) {
        windows.push({ x, y, w: side, h: side });
      }
    }
  }
  return windows;
}

function createInput(image: ImageBitmap, window: Rect): Tensor {
  const { width, height } = INPUT_SIZE;
  const rgba = resampleRegion(image, window, INPUT_SIZE);
  const rgb = new Float32Array(width * height * 3);
  for (let index = 0; index < rgb.length; index++) {
    rgb[index] = rgba[index + Math.floor(index / 3)] / 127.5 - 1;
  }
  return tensor4d(rgb, [1, height, width, 3]);
}

function detectInWindow(
  model: GraphModel,
  image: ImageBitmap,
  window: Rect,
): ScoredFace[] {
  const output = tidy(() =>
    (
      model.execute(createInput(image, window), FACE_OUTPUT_NAME) as Tensor
    ).dataSync(),
  );
  const faces: ScoredFace[] = [];
  for (let anchor = 0; anchor < ANCHORS_PER_ROW ** 2; anchor++) {
    const offset = anchor * VALUES_PER_ANCHOR;
    const score = 1 / (1 + Math.exp(-output[offset]));
    if (score < MIN_CANDIDATE_SCORE) continue;
    const [dx, dy, w, h] = output.subarray(offset + 1);
    const x = ((anchor % ANCHORS_PER_ROW) + 0.5) * ANCHOR_STRIDE + dx - w / 2;
    const y =
      (Math.floor(anchor / ANCHORS_PER_ROW) + 0.5) * ANCHOR_STRIDE + dy - h / 2;
    const rect = mapRect({ x, y, w, h }, getFullRect(INPUT_SIZE), window);
    faces.push({ rect, score });
  }
  return faces;
}

/** The best of each group of overlapping `faces`, best first. */
function suppressOverlaps(faces: ScoredFace[]): ScoredFace[] {
  const bestFaces: ScoredFace[] = [];
  for (const face of faces.sort((a, b) => b.score - a.score)) {
    const center = getCenter(face.rect);
    if (!bestFaces.some(({ rect }) => containsPoint(rect, center)))
      bestFaces.push(face);
  }
  return bestFaces;
}

function confirmFace(
  model: GraphModel,
  image: ImageBitmap,
  face: Rect,
): boolean {
  return detectInWindow(model, image, inflateRect(face, face.w, face.h)).some(
    ({ rect, score }) =>
      score >= MIN_SCORE && containsPoint(face, getCenter(rect)),
  );
}

const loadingModel = loadModel();

serveRequests(async (image): Promise<Rect[]> => {
  const model = await loadingModel;
  const candidates = suppressOverlaps(
    listWindows(image).flatMap((window) =>
      detectInWindow(model, image, window),
    ),
  );
  const sureFaces = candidates.filter(({ score }) => score >= MIN_SCORE);
  const confirmedFaces = candidates
    .slice(sureFaces.length, sureFaces.length + MAX_RECHECK_COUNT)
    .filter(({ rect }) => confirmFace(model, image, rect));
  return [...sureFaces, ...confirmedFaces].map(({ rect }) => rect);
});
