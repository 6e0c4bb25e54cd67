import type { TaskOptions } from '@/lib/async/task';
import type { Rect, SourceImage, Suggestion } from '@/lib/schemas/draft';

export interface RecognizedWord {
  text: string;
  rect: Rect;
}

/** Words in reading order. */
export interface RecognizedLine {
  words: RecognizedWord[];
}

/**
 * The platform's recognisers. `uri` names an upright PNG; boxes are in its
 * pixels. An engine that cannot run rejects and never resolves empty.
 */
export interface RecognitionEngine {
  recognizeText(uri: string): Promise<RecognizedLine[]>;
  detectFaces(uri: string): Promise<Rect[]>;
}

/** Everything recognised in one source, in its pixels, without padding. */
export interface Recognition {
  width: number;
  height: number;
  lines: RecognizedLine[];
  /** Photo-like regions, avatars included. */
  pictures: Rect[];
  /** A face inside an avatar has the whole avatar's box. */
  faces: Rect[];
  codes: Rect[];
}

export interface ScanOptions extends TaskOptions {
  image: Omit<SourceImage, 'copiedPath'>;
  /** Names found in the draft's other sources. */
  knownNames: string[];
  /** The user's "Always hide" phrases. */
  alwaysHide: string[];
}

export interface Scanner {
  /** Pending suggestions, with `rect` normalised against this one image. */
  scan(imagePath: string, options: ScanOptions): Promise<Suggestion[]>;
  /** Kept in memory only, and shared with `scan`. */
  recognizeSource(
    source: SourceImage,
    task?: TaskOptions,
  ): Promise<Recognition>;
  /** Drops every recognition held in memory. */
  clearCache(): void;
}
