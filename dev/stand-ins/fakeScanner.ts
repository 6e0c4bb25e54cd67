import { denormalizeRect, roundRectOutward } from '@/lib/geometry/rect';
import type { Suggestion } from '@/lib/schemas/draft';
import type { Scanner, ScanOptions } from '@/lib/services/scanner';
import type { Switches } from './switches';

const FIXED_DETAILS = [
  { type: 'name', text: 'Ilsa Prewitt', confidence: 0.6, personKey: 'ilsa' },
  {
    type: 'email',
    text: 'ilsa@example.com',
    confidence: 0.95,
    personKey: null,
  },
  { type: 'name', text: 'Ilsa Prewitt', confidence: 0.5, personKey: 'ilsa' },
  { type: 'phone', text: '415 555 0132', confidence: 0.9, personKey: null },
  { type: 'face', text: null, confidence: 0.8, personKey: 'marek' },
] as const;

/** One row for each detail, starting at 10%, 25%, 40%, 55% and 70% of the height. */
function buildFixedSuggestions({ image }: ScanOptions): Suggestion[] {
  return FIXED_DETAILS.map((detail, index) => {
    const rect = { x: 0.1, y: 0.1 + index * 0.15, w: 0.5, h: 0.05 };
    const { assetId } = image;
    return {
      ...detail,
      id: `${assetId}-${index}`,
      rect,
      parts: [
        { assetId, rect: roundRectOutward(denormalizeRect(rect, image)) },
      ],
      status: 'pending',
    };
  });
}

/** Follows the `scanner` switch: real, fixed results, failure or no answer. */
export function createSwitchedScanner(
  realScanner: Scanner,
  switches: Switches,
): Scanner {
  async function runSwitched<Result>(
    runReal: () => Promise<Result>,
    fixedResult: Result,
  ): Promise<Result> {
    switch (switches.getState().scanner) {
      case 'real':
        return runReal();
      case 'fixed':
        return fixedResult;
      case 'fail':
        throw new Error('Fake scanner error: scanner=fail');
      case 'stall':
        return new Promise(() => {});
    }
  }

  return {
    scan: (imagePath, options) =>
      runSwitched(
        () => realScanner.scan(imagePath, options),
        buildFixedSuggestions(options),
      ),
    recognizeSource: (source, task) =>
      runSwitched(() => realScanner.recognizeSource(source, task), {
        width: source.width,
        height: source.height,
        lines: [],
        pictures: [],
        faces: [],
        codes: [],
      }),
    clearCache: () => realScanner.clearCache(),
  };
}
