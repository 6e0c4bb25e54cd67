// Letters and punctuation that Unicode normalisation does not decompose.
const REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  '’': "'",
  '‘': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
};

/** Lower-cases `text` and removes its accents. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .replace(
      /[^ -~]/g,
      (character) =>
        REPLACEMENTS[character] ??
        character.normalize('NFD').replace(/[\u0300-\u036f]/g, ''),
    );
}

export function hasAccents(text: string): boolean {
  return /[À-ɏ]/.test(text);
}
