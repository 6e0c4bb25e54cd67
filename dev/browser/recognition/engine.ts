import type { RecognitionEngine } from '@/lib/services/scanner';
import { createWorkerClient } from './workerChannel';

/** Tesseract and BlazeFace, in the workers that `writeBrowserAssets` builds. */
export function createBrowserEngine(): RecognitionEngine {
  return {
    recognizeText: createWorkerClient('/recognition/textWorker.js'),
    detectFaces: createWorkerClient('/recognition/faceWorker.js'),
  };
}
