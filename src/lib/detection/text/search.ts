import { foldText } from './folding';
import { type Paragraph, sliceParagraph } from './paragraphs';
import type { TextSpan } from './spans';

/** Folded text without white space, and each character's index in `text`. */
function indexText(text: string): { folded: string; indices: number[] } {
  let folded = '';
  const indices: number[] = [];
  for (let index = 0; index < text.length; index++) {
    folded += foldText(text[index]).trim();
    while (indices.length < folded.length) indices.push(index);
  }
  return { folded, indices };
}

function countSpaces(text: string): number {
  return text.trim().split(/ +/).length - 1;
}

/**
 * Every occurrence of the plain text `query`, whatever its case, accents and
 * line breaks. Engines drop and add spaces, so those are ignored too, unless
 * the match would then start inside a word: "ann" is not in "can not".
 */
export function searchParagraphs(
  paragraphs: Paragraph[],
  query: string,
): TextSpan[][] {
  const needle = indexText(query).folded;
  if (needle === '') return [];
  return paragraphs.flatMap((paragraph) => {
    const { text } = paragraph;
    const { folded, indices } = indexText(text);
    const matches: TextSpan[][] = [];
    let index = folded.indexOf(needle);
    while (index >= 0) {
      const start = indices[index];
      const end = indices[index + needle.length - 1] + 1;
      const isAccidental =
        countSpaces(text.slice(start, end)) > countSpaces(query) &&
        /\p{L}/u.test(text.charAt(start - 1) + text.charAt(end));
      if (!isAccidental) matches.push(sliceParagraph(paragraph, start, end));
      index = folded.indexOf(
        needle,
        index + (isAccidental ? 1 : needle.length),
      );
    }
    return matches;
  });
}
