import { isCommonWord } from '../names/lexicon';

/** Splits at punctuation, and wherever case changes or digits start or end. */
export function splitIdentifier(text: string): string[] {
  return text.match(/[A-Z]?[a-z]+|[A-Z]+(?![a-z])|\d+/g) ?? [];
}

/** Whether `text` looks generated: many short fragments, few of them words. */
export function isRandomText(text: string): boolean {
  const fragments = splitIdentifier(text);
  const groupCount = text.match(/[a-z\d]+/gi)?.length ?? 0;
  const wordLength = fragments
    .filter((fragment) => fragment.length >= 3 && isCommonWord(fragment))
    .join('').length;
  return (
    fragments.length - groupCount >= Math.max(2, text.length / 8) &&
    wordLength < 0.4 * text.length
  );
}
