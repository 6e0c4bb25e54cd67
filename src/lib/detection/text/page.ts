import type { Recognition } from '@/lib/services/scanner';
import { layOutLines, type TextLine } from './layout';
import { groupParagraphs, type Paragraph } from './paragraphs';

/** A recognition with its text laid out: the input of every rule. */
export interface Page extends Recognition {
  lines: TextLine[];
  paragraphs: Paragraph[];
}

export function createPage(recognition: Recognition): Page {
  const lines = layOutLines(recognition.lines);
  return { ...recognition, lines, paragraphs: groupParagraphs(lines) };
}
