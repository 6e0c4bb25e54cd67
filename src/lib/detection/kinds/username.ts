import { createFindings, type Finding } from '../finding';
import { isCommonWord, isListed } from '../names/lexicon';
import { isCalendarWord } from '../text/dates';
import { defineField, findFieldValues } from '../text/labels';
import type { Page } from '../text/page';
import { findMatches, type TextMatch } from '../text/patterns';

const MARKED_PATTERNS = {
  mention:
    /(?<![\w@.])@(?=[\w.-]*[a-z_])\w[\w.-]{0,28}\w(?:[@:][\w-]+(?:\.[\w-]+)+)?(?![\w/]| ?\([{)])/gi,
  forumUser: /(?<![\w/])\/?u\/[\w-]{3,}/g,
  discriminator: /\b[a-z][\w.]+#\d{4}\b/gi,
  chatNickname: /(?:^|\d\]? )<[@+ ]?([\w.|^-]{3,30})(?=> \w)/gm,
  shellPrompt:
    /(?<![\w.@-])[a-z][\w.-]+(?=@[a-z][\w.@-]*(?:: ?[~/-]| [~/]| \S+ ?[%$\]]| MINGW))/gi,
  paymentAddress: /(?<![\w.@-])[a-z\d][\w.-]{3,}@[a-z]{3,}$/gm,
  remoteLogin: /\b(?:ssh|scp|sftp) (?:\S+ ){0,4}?([a-z][\w.-]+)(?=@)/g,
  homeDirectory: /(?:\/home\/|\/Users\/|\\Users\\)([\w.-]{2,})/g,
};
// Team chats mention people by their full name.
const FULL_NAME_MENTION_PATTERN =
  /(?<![\w@])@[A-ZÀ-Þ][a-zà-ž-]+ [A-ZÀ-Þ][A-Za-zà-ž'’-]+/g;
const NOT_USERNAME_PATTERN =
  /^(?:root|git|ubuntu|user|@(?:\d[\d.,]*[a-z]{0,2}|here|channel|everyone|all|media|import|param|returns?|override))$/i;

const USERNAME_FIELD = defineField(
  `user ?name, user(?=[:=]), handle, nick(?:name)?, screen name, gamertag,
   (?:login|insta|instagram|ig|snap|discord|telegram)(?=:),
   (?:signed|logged) in as`,
  /[a-z][\w.-]{2,29}(?![\w@:])/i,
);

/** Under an empty "Username" field is the next label, and after the word, prose. */
function isFieldValue({ text, before }: TextMatch): boolean {
  return (
    !isCalendarWord(text) &&
    (!isCommonWord(text) || /(?:[:=] ?| as )$/.test(before))
  );
}

function endsInSurname({ text }: TextMatch): boolean {
  const word = text.split(' ')[1];
  return !isCommonWord(word) || isListed('surnames', word.toLowerCase());
}

/** Usernames that a sign or a label marks as such. */
export function findMarkedUsernames(page: Page): Finding[] {
  const usernames = [
    ...Object.values(MARKED_PATTERNS).flatMap((pattern) =>
      findMatches(page, pattern),
    ),
    ...findMatches(page, FULL_NAME_MENTION_PATTERN).filter(endsInSurname),
    ...findFieldValues(page, USERNAME_FIELD).filter(isFieldValue),
  ].filter(({ text }) => !NOT_USERNAME_PATTERN.test(text));
  return createFindings('username', 0.84, usernames);
}
