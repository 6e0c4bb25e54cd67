import { readFileSync } from 'node:fs';
import { classifyRecognition } from '@/lib/detection/classify';
import type { Recognition } from '@/lib/services/scanner';

// Prints the time that classifying each recognition on standard input takes.
const recognitions: Recognition[] = JSON.parse(readFileSync(0, 'utf8'));
const durations = recognitions.map((recognition) => {
  const startTime = performance.now();
  classifyRecognition(recognition, { knownNames: [], alwaysHide: [] });
  return performance.now() - startTime;
});
console.log(JSON.stringify(durations));
