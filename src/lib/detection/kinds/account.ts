import isIBAN from 'validator/lib/isIBAN';
import { createFindings, type Finding } from '../finding';
import { defineField, findFieldValues } from '../text/labels';
import type { Page } from '../text/page';
import { countDigits, findMatches } from '../text/patterns';

// The check digits follow letters, so engines often read them as letters.
const IBAN_PATTERN =
  /\b[A-Z]{2}[\dOIlSB]{2,3}\s?[A-Z\d]{4}(?:\s?(?=[A-Z]{0,3}\d)[A-Z\d]{4,5}){2,6}(?:\s?\d[A-Z\d]{0,2})?\b/g;
const MIN_IBAN_DIGIT_COUNT = 9;
const WALLET_PATTERN = /\b(?:[0O]x[\da-fA-FOl]{38,42}|bc[1l][a-z\d]{25,60})\b/g;

const ACCOUNT_FIELD = defineField(
  `(?:account|acct|acc|a/c|routing|transit)(?: number| no| nr)?, sort code, iban,
   bsb, aba, clabe, konto(?:nummer)?`,
  /(?:[A-Z]{2,4} ?)?\d(?:[ .-]?\d){5,29}\b/,
);
const BANK_CODE_FIELD = defineField(
  '(?:bic|swift|ifsc)(?: code)?',
  /[A-Z]{4}[A-Z\d]{4,7}\b/,
);

export function findAccounts(page: Page): Finding[] {
  const ibans = findMatches(page, IBAN_PATTERN).filter(
    ({ text }) => countDigits(text) >= MIN_IBAN_DIGIT_COUNT,
  );
  const validIbans = ibans.filter(({ text }) => isIBAN(text));
  return [
    ...createFindings('account', 0.98, validIbans),
    ...createFindings('account', 0.9, [
      ...ibans,
      ...findMatches(page, WALLET_PATTERN),
    ]),
    ...createFindings('account', 0.9, findFieldValues(page, ACCOUNT_FIELD)),
    ...createFindings('account', 0.5, findFieldValues(page, BANK_CODE_FIELD)),
  ];
}
