import type { Rect } from '@/lib/schemas/draft';

/** An image outside the drafts directory: picked, pasted or shared in. */
export interface IncomingImage {
  uri: string;
  /** Shown in error messages only; never stored. */
  name: string | null;
}

export type PickResult =
  | { status: 'picked'; images: IncomingImage[] }
  | { status: 'cancelled' }
  | { status: 'denied' };

export interface ImagePicker {
  /** Some pickers ignore `limit`, so the caller enforces it again. */
  pickImages(limit: number): Promise<PickResult>;
  /** The selection made while Android had destroyed the activity, once. */
  takePendingImages(): Promise<IncomingImage[]>;
}

export interface IncomingShares {
  /**
   * Also delivers the share that launched the app. `images` is empty when a
   * share held no readable image. Returns the unsubscriber.
   */
  subscribe(listener: (images: IncomingImage[]) => void): () => void;
}

/** Upright pixels, held by the platform's decoder until `release`. */
export interface DecodedImage {
  width: number;
  height: number;
  /** Writes the image, or `region` of it, to `path` in the drafts directory. */
  savePng(path: string, region?: Rect): Promise<void>;
  release(): void;
}

export interface ImageDecoder {
  readBytes(uri: string): Promise<Uint8Array>;
  /** Rejects when the platform cannot decode the file. */
  decodeImage(uri: string): Promise<DecodedImage>;
  /** Deletes the app's temporary copy at `uri`. Never deletes an original. */
  discardTemporaryCopy(uri: string): Promise<void>;
}

export interface PhotoLibrary {
  saveImages(uris: string[]): Promise<'saved' | 'denied'>;
}

export interface ShareSheet {
  /** Resolves alike whether the user sent the image or cancelled. */
  shareImage(uri: string): Promise<void>;
}

export interface ImageClipboard {
  /** Null when the clipboard holds no image or the user refused the paste. */
  readImage(): Promise<IncomingImage | null>;
  writeImage(uri: string): Promise<void>;
}
