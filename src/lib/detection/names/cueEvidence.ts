import { getNextLine } from '../text/paragraphs';
import { joinAlternatives } from '../text/patterns';
import {
  getTextAfter,
  getTextBefore,
  isAtLineEnd,
  isAtLineStart,
  type TextSpan,
} from '../text/spans';

const MAX_CUE_LENGTH = 24;

function createPrefixPattern(cues: string): RegExp {
  return new RegExp(`(?:^|[^a-z])${joinAlternatives(cues)}[,:.!]?\\s?$`, 'i');
}

function createSuffixPattern(cues: string): RegExp {
  return new RegExp(`^\\s${joinAlternatives(cues)}\\b`);
}

/** Words in front of a name, with the weight of their evidence. */
const PREFIX_CUES: [RegExp, number][] = [
  [
    createPrefixPattern(
      'mrs?, ms, mx, miss, dr, prof, sir, mme, herr, frau, sra?, aunt, auntie, uncle',
    ),
    0.55,
  ],
  [
    createPrefixPattern(`
      hi, hiya, hey, hello, dear, hola, hallo, bonjour, ciao, thanks, thank\\syou, thx,
      cheers, congrats, congratulations, welcome(?:\\sback)?, morning, afternoon,
      evening, birthday, bye, sorry, regards, sincerely, best(?=,), love(?=,),
      name\\sis, named, cc, attn, ~`),
    0.35,
  ],
  [
    createPrefixPattern(`
      (?!sort|power)\\w+(?:ed|en|t)\\sby, (?:from|to)(?=:), with, w/,
      (?:reply|repli|assign|talk|spoke|speak|sent|thank|hi|hello|kudos)\\w*\\sto,
      tell, told, ask, asked, call, called, text, ping, message, meet, met,
      invited?, added, copy, paid, pay, saw, remind, contact, i['’]m, i\\sam,
      it['’]s, this\\sis, friend, brother, sister, son, daughter, wife, husband,
      colleague, boss, driver, coach`),
    0.25,
  ],
  [
    createPrefixPattern(
      'in, at, near, the, an?, your, my, our, on, via, using, visit(?:ed)?',
    ),
    -0.2,
  ],
];

const SUFFIX_CUES: [RegExp, number][] = [
  // An email address or a handle.
  [/^,? ?[<(]?[\w.+-]*@\w/, 0.4],
  [
    createSuffixPattern(`
      said, says, wrote, writes, replied, commented, liked, likes, reacted, joined,
      left, added, invited, mentioned, shared, sent, posted, reposted, retweeted,
      followed, started, accepted, approved, requested, assigned, opened, merged,
      committed, edited, changed, paid, owes, called, asked, told, wants, thinks,
      knows?, tagged, is\\s(?:typing|out|off|away|on|here|arriving|coming),
      and\\s(?:[I|]\\s\\w+|\\d+\\sothers?)`),
    0.3,
  ],
  [
    /^['’]s (?:i?phone|ipad|i?mac|airpods|pixel|galaxy|laptop|pc\b|birthday)/i,
    0.35,
  ],
  // An age.
  [/^, [2-7]\d\n/, 0.3],
  // Models and versions.
  [/^ v?\d+(?:\.\d|[A-Za-z]{2,}\b(?<![ap]m|mo|min|hr))/, -0.2],
  [/^['’]s\b|^,? (?:can|could|do|did|are|will|have) you\b/, 0.2],
];

/** The text before `span`, with the previous line if that runs on into it. */
function getPrecedingText(span: TextSpan): string {
  const { above } = span.line;
  const runsOn =
    above &&
    (above.text.endsWith(',') ||
      (getNextLine(above) === span.line && / [a-z]+$/.test(above.text)));
  const text = `${runsOn ? above.text : ''}\n${getTextBefore(span)}`;
  return text.slice(-MAX_CUE_LENGTH);
}

/** How strongly the words around `span` say that it names a person. */
export function scoreCues(span: TextSpan): number {
  const before = getPrecedingText(span);
  const after = getTextAfter(span);
  const nextText = span.start > 0 ? (getNextLine(span.line)?.text ?? '') : '';
  const prefixScore =
    PREFIX_CUES.find(([pattern]) => pattern.test(before))?.[1] ?? 0;
  const suffixScore =
    SUFFIX_CUES.find(([pattern]) =>
      pattern.test(`${after}\n${nextText}`),
    )?.[1] ?? 0;
  const isSpeaker =
    isAtLineStart(span) &&
    /^: (?!\S*\d\S*$)\D/.test(after) &&
    !isAtLineEnd(span);
  return prefixScore + suffixScore + (isSpeaker ? 0.25 : 0);
}

/** Only a proper noun is capitalised after a lower-case word. */
export function isMidSentence(span: TextSpan): boolean {
  return /(?:^|\s)(?:[a-z']{2,},?|Is|Was|Has|Did|Does|Can|Could|If|When|And|But)\s$/.test(
    getPrecedingText(span),
  );
}

export function isSentenceSubject(span: TextSpan): boolean {
  return /^ (?!as |this )(?:[a-z]+(?:ed|s)|had|will|can|just|and|gave|made|took|got|went|came) /.test(
    getTextAfter(span),
  );
}
