import type { Rect, SuggestionType } from '@/lib/schemas/draft';
import type { Recognition, ScanOptions } from '@/lib/services/scanner';
import type { Detection } from './finding';
import { clipBoxes, getTextBox, padRect } from './text/boxes';
import { layOutLines } from './text/layout';
import { groupParagraphs } from './text/paragraphs';
import { searchParagraphs } from './text/search';
import { getSpanText, type TextSpan } from './text/spans';

const PATTERNS: [SuggestionType, RegExp, number][] = [
  ['email', /[^\s@]+@[^\s@]+\.[^\s@]{2,}/g, 0.95],
  ['phone', /[+(]?\d(?:[ ()-]{0,2}\d){6,14}/g, 0.85],
  ['username', /(?<!\S)@\S{2,30}/g, 0.8],
  ['name', /\p{Lu}\p{L}+(?: \p{Lu}\p{L}+)+/gu, 0.6],
];

export function classifyRecognition(
  recognition: Recognition,
  { alwaysHide }: Pick<ScanOptions, 'knownNames' | 'alwaysHide'>,
): Detection[] {
  const lines = layOutLines(recognition.lines);
  const describeText = (
    type: SuggestionType,
    spans: TextSpan[],
    confidence: number,
  ): Detection => ({
    type,
    boxes: clipBoxes(spans.map(getTextBox), recognition),
    text: spans.map(getSpanText).join(' '),
    confidence,
    personKey: null,
  });
  const describeRegion = (type: SuggestionType, rect: Rect): Detection => ({
    type,
    boxes: clipBoxes([padRect(rect)], recognition),
    text: null,
    confidence: 0.9,
    personKey: null,
  });
  return [
    ...PATTERNS.flatMap(([type, pattern, confidence]) =>
      lines.flatMap((line) =>
        [...line.text.matchAll(pattern)].map(({ 0: text, index: start }) =>
          describeText(
            type,
            [{ line, start, end: start + text.length }],
            confidence,
          ),
        ),
      ),
    ),
    ...alwaysHide
      .flatMap((phrase) => searchParagraphs(groupParagraphs(lines), phrase))
      .map((spans) => describeText('keyword', spans, 1)),
    ...recognition.faces.map((rect) => describeRegion('face', rect)),
    ...recognition.codes.map((rect) => describeRegion('qr', rect)),
  ];
}
