import { getBounds } from '@/lib/geometry/rect';
import type { RecognizedWord } from '@/lib/services/scanner';
import { getMedian } from '@/lib/statistics';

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
  // ML Kit gives every word the height of its line, whatever its own letters.
  const bounds = getBounds(words.map(({ rect }) => rect));
  if (words.every(({ rect }) => rect.h >= 0.93 * bounds.h)) {
    return getWordMetrics({
      text: words.map(({ text }) => text).join(''),
      rect: bounds,
    });
  }
  const legibleWords = words.filter(({ text }) => /[a-z\d]{2}/i.test(text));
  // Weighted by length, so that a small "8:05 PM" does not outvote a name.
  const metrics = (legibleWords.length > 0 ? legibleWords : words).flatMap(
    (word) =>
      Array<TextMetrics>(Math.ceil(word.text.length / 2)).fill(
        getWordMetrics(word),
      ),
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
