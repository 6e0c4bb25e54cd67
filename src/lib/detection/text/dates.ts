import { joinAlternatives } from './patterns';

const MONTH = joinAlternatives(`
  jan(?:uary)?, feb(?:ruary)?, mar(?:ch)?, apr(?:il)?, may, june?, july?,
  aug(?:ust)?, sep(?:t|tember)?, oct(?:ober)?, nov(?:ember)?, dec(?:ember)?`);
const DAY = joinAlternatives(`
  mon(?:day)?, tue(?:s|sday)?, wed(?:nesday)?, thu(?:rs|rsday)?, fri(?:day)?,
  sat(?:urday)?, sun(?:day)?, today, yesterday`);
const TIMESTAMP = joinAlternatives(String.raw`
  \d\d?:\d\d(?: ?[ap]m)?, \d\d? ?(?:[smhdwy]|mo|mins?|hrs?|wks?|yrs?),
  (?:\d+|an?) \w+\.? ago, just now, ${DAY}, ${MONTH} \d\d?, \d\d? ${MONTH},
  \d{1,4}[/-]\d\d?[/-]\d{2,4}`);

const CALENDAR_WORD_PATTERN = new RegExp(`^(?:${MONTH}|${DAY})$`, 'i');
const LEADING_TIMESTAMP_PATTERN = new RegExp(
  `^\\W*(?:\\w \\W*)?${TIMESTAMP}\\b`,
  'i',
);

const TRAILING_TIMESTAMP_PATTERN = new RegExp(
  `\\b${TIMESTAMP}(?:,? \\d{4})?\\W+$`,
  'i',
);
const LONE_TIMESTAMP_PATTERN = new RegExp(
  `^.{0,10}\\b${TIMESTAMP}\\b.{0,8}$`,
  'i',
);

export function isCalendarWord(word: string): boolean {
  return CALENDAR_WORD_PATTERN.test(word);
}

/** Whether `text` opens with a time, a date or an age such as "3h". */
export function startsWithTimestamp(text: string): boolean {
  return LEADING_TIMESTAMP_PATTERN.test(text);
}

export function endsWithTimestamp(text: string): boolean {
  return TRAILING_TIMESTAMP_PATTERN.test(text);
}

/** Whether `text` is little more than a timestamp. */
export function isTimestamp(text: string): boolean {
  return LONE_TIMESTAMP_PATTERN.test(text);
}
