import type { Finding } from '../finding';
import {
  getSpanText,
  isAtLineEnd,
  isAtLineStart,
  type TextSpan,
} from '../text/spans';
import { createPersonDirectory, normalizeHandle } from './people';

export interface PersonFinding extends Finding {
  personKey: string | null;
}

function getText({ spans }: Finding): string {
  return spans.map(getSpanText).join(' ');
}

/** Whether `handle` is printed right after `name`, or alone under it. */
function isHandleOf(handle: TextSpan, name: TextSpan): boolean {
  if (handle.line === name.line) {
    return (
      handle.start > name.end &&
      /^[ (·•-]+$/.test(name.line.text.slice(name.end, handle.start))
    );
  }
  return (
    handle.line.above === name.line &&
    isAtLineStart(name) &&
    isAtLineStart(handle) &&
    isAtLineEnd(handle)
  );
}

/** Gives the names and handles of one person the same key. */
export function assignPersonKeys(
  findings: Finding[],
  knownNames: string[],
): PersonFinding[] {
  const names = findings.filter(({ type }) => type === 'name');
  const directory = createPersonDirectory([
    ...knownNames,
    ...names.map(getText),
  ]);
  const ownerNames = new Map<string, string>();
  for (const handle of findings.filter(({ type }) => type === 'username')) {
    const owner = names.find(({ spans }) =>
      isHandleOf(handle.spans[0], spans[0]),
    );
    if (owner) ownerNames.set(normalizeHandle(getText(handle)), getText(owner));
  }
  const getPersonKey = (finding: Finding): string | null => {
    const text = getText(finding);
    if (finding.type === 'name') return directory.getNameKey(text);
    if (finding.type !== 'username') return null;
    const ownerName = ownerNames.get(normalizeHandle(text));
    return ownerName
      ? directory.getNameKey(ownerName)
      : directory.getHandleKey(text);
  };
  return findings.map((finding) => ({
    ...finding,
    personKey: getPersonKey(finding),
  }));
}
