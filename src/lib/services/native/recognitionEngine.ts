/* eslint-disable @typescript-eslint/no-require-imports -- ML Kit loads lazily. */
import type FaceDetection from '@react-native-ml-kit/face-detection';
import type {
  default as TextRecognition,
  Frame,
  TextBlock,
} from '@react-native-ml-kit/text-recognition';
import { File } from 'expo-file-system';
import { createSerialQueue } from '@/lib/async/serialQueue';
import { applyTimeout } from '@/lib/async/task';
import type { Rect } from '@/lib/schemas/draft';
import type { RecognitionEngine, RecognizedLine } from '@/lib/services/scanner';

type Detector<Result> = (uri: string) => Promise<Result>;

// Keeps one stalled native call from blocking every later scan.
const DETECTOR_TIMEOUT_MS = 30_000;
// A fraction of the image width. The default, 0.1, is larger than an avatar.
const MIN_FACE_SIZE = 0.02;

function toRect({ left, top, width, height }: Frame): Rect {
  return { x: left, y: top, w: width, h: height };
}

function toRecognizedLines(block: TextBlock): RecognizedLine[] {
  return block.lines.map((line) => ({
    words: line.elements.flatMap((element) => {
      // Android may omit a frame. The enclosing frame still covers the word.
      const frame = element.frame ?? line.frame ?? block.frame;
      return frame ? [{ text: element.text, rect: toRect(frame) }] : [];
    }),
  }));
}

async function recognizeText(uri: string): Promise<RecognizedLine[]> {
  const recognizer: typeof TextRecognition =
    require('@react-native-ml-kit/text-recognition').default;
  const { blocks } = await recognizer.recognize(uri);
  return blocks
    .flatMap(toRecognizedLines)
    .filter(({ words }) => words.length > 0);
}

async function detectFaces(uri: string): Promise<Rect[]> {
  const detector: typeof FaceDetection =
    require('@react-native-ml-kit/face-detection').default;
  const faces = await detector.detect(uri, {
    performanceMode: 'accurate',
    minFaceSize: MIN_FACE_SIZE,
  });
  return faces.map(({ frame }) => toRect(frame));
}

/** The wrappers download http URIs, and on iOS never check that a file loaded. */
function assertLocalFile(uri: string): void {
  if (!uri.startsWith('file://') || !new File(uri).exists) {
    throw new Error(`Expected an existing local file, received uri=${uri}`);
  }
}

/** Each native call allocates its own detector and bitmap, so none overlap. */
function serializeDetector<Result>(detect: Detector<Result>): Detector<Result> {
  const enqueue = createSerialQueue();
  return (uri) =>
    enqueue(() => {
      assertLocalFile(uri);
      return applyTimeout(detect(uri), DETECTOR_TIMEOUT_MS);
    });
}

/** ML Kit loads on the first scan, so a fault in it cannot prevent launch. */
export function createRecognitionEngine(): RecognitionEngine {
  return {
    recognizeText: serializeDetector(recognizeText),
    detectFaces: serializeDetector(detectFaces),
  };
}
