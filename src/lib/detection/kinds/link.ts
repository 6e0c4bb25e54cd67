import { createFindings, type Finding } from '../finding';
import { containsName, isDictionaryWord } from '../names/lexicon';
import type { Page } from '../text/page';
import {
  findMatches,
  joinAlternatives,
  type TextMatch,
} from '../text/patterns';
import { isRandomText, splitIdentifier } from '../text/randomness';
import { extendWrappedValue, isOpaqueTail } from '../text/wrapping';

const URL_PATTERN =
  /(?<![\w@./-])(?:https?: ?\/\/\s?(?:[\w.-]+\. )?)?(?:(?:[a-z\d][\w-]*\.\n?)+[a-z]{2,}|\w{4,}com)(?::\d+)?\n?[/?][^\s"<>]*/gi;

const PERSONAL_PATH_PATTERN = new RegExp(
  `/[@~]\\w|/${joinAlternatives(`
    in, u, users?, profiles?, people, members?, invite, invitation, join, j, share,
    s, d, reset, verify, confirm, ref, referral, pay, track`)}/[\\w+-]{2}`,
  'i',
);
const PERSONAL_QUERY_PATTERN =
  /[?&]\w*(?:token|key|code|pwd|auth|session|sig|invite|ref|user|email|id)=/i;
const PROFILE_HOST_PATTERN = new RegExp(
  `\\.me$|^(?:meet|chat|call)\\.|(?:^|\\.)${joinAlternatives(`
    facebook, instagram, twitter, x, tiktok, threads, github, gitlab, twitch,
    venmo, cash, calendly, linktr, patreon, discord, snapchat`)}\\.\\w+$`,
  'i',
);

/** A link is personal if it names someone or grants access to something. */
function isPersonalLink({ text }: TextMatch): boolean {
  const address = text.replace(/\s/g, '').replace(/^https?:\/\//i, '');
  const [host, ...segments] = address.split(/[/?&=#]/).filter(Boolean);
  if (segments.length === 0) return false;
  const isHandle = (segment: string): boolean =>
    /^\w{6,}$/.test(segment) &&
    !splitIdentifier(segment).every(isDictionaryWord);
  return (
    PROFILE_HOST_PATTERN.test(host) ||
    PERSONAL_PATH_PATTERN.test(address) ||
    PERSONAL_QUERY_PATTERN.test(address) ||
    (segments.length === 1 && isHandle(segments[0])) ||
    segments.slice(0, 2).some(containsName) ||
    segments.some(
      (segment) => isRandomText(segment) || /^\d{9,}$/.test(segment),
    )
  );
}

export function findLinks(page: Page): Finding[] {
  const links = findMatches(page, URL_PATTERN)
    .map((match) =>
      extendWrappedValue(
        match,
        (head, tail) => /[-?=&]$/.test(head) || isOpaqueTail(head, tail),
      ),
    )
    .filter(isPersonalLink);
  return createFindings('link', 0.8, links);
}
