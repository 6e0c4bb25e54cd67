import type { RecognizedWord } from '@/lib/services/scanner';
import { getMedian } from '../statistics';

export interface TextMetrics {
  baseline: number;
  capHeight: number;
}

// Typical of interface typefaces, in cap heights.
const X_HEIGHT = 0.75;
const DESCENT = 0.27;

function getWordMetrics({ text, rect }: RecognizedWord): TextMetrics {
  const ascent = /^[acegmnopqrsuvwxyz.,:;_+=~-]+$/.test(text) ? X_HEIGHT : 1;
  const descent = /[gjpqyç,;_@()[\]{}|]/.test(text) ? DESCENT : 0;
  const capHeight = rect.h / (ascent + descent);
  return { baseline: rect.y + ascent * capHeight, capHeight };
}

/** Estimated from the ink boxes of `words`, since ML Kit reports no baseline. */
export function getTextMetrics(words: RecognizedWord[]): TextMetrics {
  const legibleWords = words.filter(({ text }) => /[a-z\d]{2}/i.test(text));
  const metrics = (legibleWords.length > 0 ? legibleWords : words).map(
    getWordMetrics,
  );
  return {
    baseline: getMedian(metrics.map(({ baseline }) => baseline)),
    capHeight: getMedian(metrics.map(({ capHeight }) => capHeight)),
  };
}

function getProportionalWidth(text: string): number {
  let width = 0;
  for (const character of text) {
    if ("iljI.,:;'’|!".includes(character)) width += 0.45;
    else if ('ftr()[]/-"'.includes(character)) width += 0.65;
    else if ('mwMW@'.includes(character)) width += 1.5;
    else width += character >= 'A' && character <= 'Z' ? 1.15 : 1;
  }
  return width;
}

/**
 * The interval of x in which character `index` of `word` starts, whether the
 * typeface is monospaced or proportional.
 */
export function getCharacterInterval(
  { text, rect }: RecognizedWord,
  index: number,
): { min: number; max: number } {
  const ratios = [
    index / text.length,
    getProportionalWidth(text.slice(0, index)) / getProportionalWidth(text),
  ];
  return {
    min: rect.x + rect.w * Math.min(...ratios),
    max: rect.x + rect.w * Math.max(...ratios),
  };
}
