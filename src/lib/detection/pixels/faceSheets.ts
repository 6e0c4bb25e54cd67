import {
  containsPoint,
  getArea,
  getCenter,
  getElongation,
  getFitScale,
  inflateRect,
  intersectRects,
  mapRect,
  type Size,
} from '@/lib/geometry/rect';
import type { Rect } from '@/lib/schemas/draft';

/** `picture`, in source pixels, is drawn at `target` on its sheet. */
interface SheetCell {
  picture: Rect;
  target: Rect;
}

/** An image of enlarged pictures, so that one engine call checks them all. */
export interface FaceSheet extends Size {
  cells: SheetCell[];
}

// Makes a face in an avatar about the 100 px that ML Kit asks for.
export const SHEET_CELL_SIZE = 256;
const CELL_MARGIN = 24;
const COLUMN_COUNT = 4;
const CELLS_PER_SHEET = 24;
const LARGE_SHEET_SIZE = 3 * SHEET_CELL_SIZE;
const MAX_AVATAR_SIDE = 480;

function isLarge({ w, h }: Rect): boolean {
  'worklet';
  return Math.max(w, h) > MAX_AVATAR_SIDE;
}

function planSheet(pictures: Rect[], cellSize: number): FaceSheet {
  'worklet';
  const side = cellSize - 2 * CELL_MARGIN;
  const cells = pictures.map((picture, index) => {
    const scale = getFitScale(
      { width: picture.w, height: picture.h },
      { width: side, height: side },
    );
    const w = picture.w * scale;
    const h = picture.h * scale;
    const x = ((index % COLUMN_COUNT) + 0.5) * cellSize - w / 2;
    const y = (Math.floor(index / COLUMN_COUNT) + 0.5) * cellSize - h / 2;
    return { picture, target: { x, y, w, h } };
  });
  return {
    width: Math.min(pictures.length, COLUMN_COUNT) * cellSize,
    height: Math.ceil(pictures.length / COLUMN_COUNT) * cellSize,
    cells,
  };
}

/** Small pictures share sheets. A large one may hold a crowd, and has its own. */
export function planFaceSheets(pictures: Rect[]): FaceSheet[] {
  'worklet';
  const sheets = pictures
    .filter(isLarge)
    .map((picture) => planSheet([picture], LARGE_SHEET_SIZE));
  const smallPictures = pictures.filter((picture) => !isLarge(picture));
  for (let start = 0; start < smallPictures.length; start += CELLS_PER_SHEET) {
    const batch = smallPictures.slice(start, start + CELLS_PER_SHEET);
    sheets.push(planSheet(batch, SHEET_CELL_SIZE));
  }
  return sheets;
}

export function isAvatarShaped(picture: Rect): boolean {
  return !isLarge(picture) && getElongation(picture) <= 1.5;
}

/** The source box of a `face` found on `sheet`: its head, or its whole avatar. */
export function locateFace(sheet: FaceSheet, face: Rect): Rect | null {
  const cell = sheet.cells.find(({ target }) =>
    containsPoint(target, getCenter(face)),
  );
  if (!cell || getArea(face) > 1.5 * getArea(cell.target)) return null;
  if (isAvatarShaped(cell.picture)) return cell.picture;
  // Engines box the features from brow to chin, which leaves hair and ears.
  const head = inflateRect(face, 0.15 * face.w, 0.25 * face.h);
  head.y -= 0.15 * face.h;
  return intersectRects(mapRect(head, cell.target, cell.picture), cell.picture);
}
