import { text } from 'node:stream/consumers';
import { scoreResults } from './scoring';

// Scores the output of `npm run -s scan`, read from standard input.
void text(process.stdin).then((output) => {
  const results = output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  const { errors, ...figures } = scoreResults(results);
  console.log(errors.join('\n'));
  console.table(figures);
});
