import { foldText } from '../text/folding';
import { isListed } from './lexicon';
import { NAME_PARTICLES, STOP_WORDS } from './vocabulary';

const MIN_FUZZY_LENGTH = 5;

/** The folded words of `name`, first name first, without initials or particles. */
export function getNameWords(name: string): string[] {
  return foldText(name)
    .split(/[/,]/)
    .reverse()
    .flatMap((part) => part.match(/[a-z][a-z'-]+/g) ?? [])
    .filter(
      (word, index) =>
        !STOP_WORDS.has(word) && (index === 0 || !NAME_PARTICLES.has(word)),
    );
}

export function normalizeHandle(handle: string): string {
  return foldText(handle).replace(/^(?:@|\/?u\/)/, '');
}

/** Whether two folded words are equal but for one misread character. */
export function areSimilarWords(a: string, b: string): boolean {
  if (a === b) return true;
  const [shorter, longer] = a.length <= b.length ? [a, b] : [b, a];
  const extraLength = longer.length - shorter.length;
  if (longer.length < MIN_FUZZY_LENGTH || extraLength > 1) return false;
  let index = 0;
  while (shorter[index] === longer[index]) index++;
  return shorter.slice(index + 1 - extraLength) === longer.slice(index + 1);
}

export interface PersonDirectory {
  getNameKey(name: string): string;
  /** The key of the person whose name is in `handle`, else the handle itself. */
  getHandleKey(handle: string): string;
}

/**
 * A person's key is their first name, so that it is the same in a source that
 * lacks the surname. Later people with that first name get their full name.
 */
export function createPersonDirectory(names: string[]): PersonDirectory {
  const people: { words: string[]; key: string }[] = [];
  const findPersonBy = (
    words: string[],
    isSame: (a: string, b: string) => boolean,
  ) =>
    people.find((person) =>
      words.every((word) => person.words.some((known) => isSame(known, word))),
    );
  const findPerson = (words: string[]) =>
    findPersonBy(words, (a, b) => a === b) ??
    findPersonBy(
      words,
      (a, b) =>
        a === b ||
        (areSimilarWords(a, b) &&
          !(isListed('givenNames', a) && isListed('givenNames', b))),
    );

  const wordLists = names.map(getNameWords);
  const fullNames = wordLists.filter((words) => words.length > 1);
  const singleNames = wordLists.filter((words) => words.length === 1);
  for (const words of [...fullNames, ...singleNames]) {
    if (findPerson(words)) continue;
    const isKeyTaken = people.some(({ key }) => key === words[0]);
    people.push({ words, key: isKeyTaken ? words.join(' ') : words[0] });
  }

  return {
    getNameKey(name) {
      const words = getNameWords(name);
      return (
        (words.length > 0 ? findPerson(words)?.key : undefined) ??
        foldText(name)
      );
    },
    getHandleKey(handle) {
      const key = normalizeHandle(handle);
      const countWords = ({ words }: { words: string[] }): number =>
        words.filter((word) =>
          word.length >= 4
            ? key.includes(word)
            : key.split(/[^a-z]/).includes(word),
        ).length;
      const [owner] = people
        .filter((person) => countWords(person) > 0)
        .sort((a, b) => countWords(b) - countWords(a));
      return owner?.key ?? key;
    },
  };
}
