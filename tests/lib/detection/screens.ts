import { classifyRecognition } from '@/lib/detection/classify';
import { subtractRects } from '@/lib/geometry/coverage';

const CHARACTER_WIDTH = 20;
const CAP_HEIGHT = 30;
const DESCENT = 8;
export const LINE_PITCH = 55;
export const MARGIN = 200;

/** The ink of `text` where it is printed on the monospaced screen of `rows`. */
export function getInkRect(
  rows,
  text,
  row = rows.findIndex((line) => line.includes(text)),
  column = rows[row].indexOf(text),
) {
  const top = /^[acegmnopqrsuvwxyz.,:;_+=~-]+$/.test(text) ? CAP_HEIGHT / 4 : 0;
  const descent = /[gjpqy,;_@()]/.test(text) ? DESCENT : 0;
  return {
    x: MARGIN + column * CHARACTER_WIDTH,
    y: MARGIN + row * LINE_PITCH + top,
    w: text.length * CHARACTER_WIDTH,
    h: CAP_HEIGHT - top + descent,
  };
}

/** A recognition with one line for each of `rows`, however wide its gaps. */
export function createRecognition(rows, regions = {}) {
  const lines = rows.map((line, row) => ({
    words: [...line.matchAll(/\S+/g)].map(({ 0: text, index }) => ({
      text,
      rect: getInkRect(rows, text, row, index),
    })),
  }));
  return {
    width: 2400,
    height: 2400,
    lines,
    pictures: [],
    faces: [],
    codes: [],
    ...regions,
  };
}

export function classifyRows(
  rows,
  { knownNames = [], alwaysHide = [], ...regions } = {},
) {
  return classifyRecognition(createRecognition(rows, regions), {
    knownNames,
    alwaysHide,
  });
}

export function listTexts(rows, options) {
  return classifyRows(rows, options).map(({ text }) => text);
}

export function isCovered(rect, boxes) {
  return subtractRects(rect, boxes).length === 0;
}
