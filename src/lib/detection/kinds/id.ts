import { createFindings, type Finding } from '../finding';
import { defineField, findFieldValues } from '../text/labels';
import type { Page } from '../text/page';
import {
  findMatches,
  joinAlternatives,
  type TextMatch,
} from '../text/patterns';

const FORMAT_PATTERNS = {
  usSocialSecurity: /(?<![\w-])\d{3}-\d\d-\d{4}(?![\w-])/g,
  ukNationalInsurance: /\b[A-Z]{2} ?\d\d ?\d\d ?\d\d ?[A-D]\b/g,
  brazilianTaxpayer: /\b\d{3}\.\d{3}\.\d{3}-\d\d\b/g,
  indianTaxpayer: /\b[A-Z]{5}\d{4}[A-Z]\b/g,
  macAddress: /(?<![\w:])[\da-fO]{2}(?::[\da-fO]{2,3}){5}(?![\w:])/gi,
};

const NUMBERED_DOCUMENT = joinAlternatives(`
  id, identity, identification, national, personal, tax, insurance, policy,
  member(?:ship)?, customer, client, patient, employee, staff, student,
  subscriber, licen[cs]e, document, loyalty, medical record, health, user,
  account, device, serial, registration, travell?er, voter, badge, visa`);
const NAMED_DOCUMENT = joinAlternatives(`
  passport, social security, national insurance, driv(?:er['’]?s?|ing) licen[cs]e,
  frequent fl[yi]er, id card, (?:licen[cs]e |number )?plate, ssn, nhs, nino, mrn,
  medicare, imei\\d?, iccid, vin, tin, ein, dni, nie, nif, cpf, bsn, pesel,
  aadhaar, pan, pnr, serial, booking(?: ref(?:erence)?| code)?, record locator`);

const ID_FIELD = defineField(
  `^id(?=:), ${NUMBERED_DOCUMENT}[ _](?:id|number|no|nr|#), ${NAMED_DOCUMENT}(?:\\s(?:number|no|nr|id))?`,
  /(?:[A-Z]{1,4}[ -])?(?=[A-Za-z$-]*\d)[A-Za-z$\d]+(?:[./-][A-Za-z\d]+| (?:[A-Z]*\d[A-Z\d]*|[A-Z]{1,3})\b)*/,
);
const BIRTH_DATE_FIELD = defineField(
  'date of birth, birth ?date, dob',
  /\d{1,4}[./-]\d\d?[./-]\d{1,4}|\w+ \w+,? ?\d{4}/,
);

function isIdentifier({ text }: TextMatch): boolean {
  const isDate = /^(?:\d{4}-\d\d-\d\d|\d\d?[./]\d\d?[./]\d{2,4})\b/.test(text);
  // "$" is otherwise a misread "S".
  const isPrice = /^\$(?:\d{1,5}$|.*\.)/.test(text);
  return text.length >= 5 && !isDate && !isPrice;
}

export function findIdNumbers(page: Page): Finding[] {
  const formatted = Object.values(FORMAT_PATTERNS).flatMap((pattern) =>
    findMatches(page, pattern),
  );
  return [
    ...createFindings(
      'id',
      0.93,
      findFieldValues(page, ID_FIELD).filter(isIdentifier),
    ),
    ...createFindings('id', 0.85, formatted),
    ...createFindings('id', 0.75, findFieldValues(page, BIRTH_DATE_FIELD)),
  ];
}
