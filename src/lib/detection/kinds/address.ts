import { createFindings, type Finding } from '../finding';
import { isPlace } from '../names/lexicon';
import { defineField, findFieldValues } from '../text/labels';
import type { TextLine } from '../text/layout';
import type { Page } from '../text/page';
import { getNextLine } from '../text/paragraphs';
import { findMatches, joinAlternatives } from '../text/patterns';
import { getTextAfter, type TextSpan } from '../text/spans';

const ENGLISH_STREET_TYPES = `
  Street, St, Road, Rd, Avenue, Ave, Boulevard, Blvd, Lane, Ln, Drive, Dr, Court,
  Ct, Place, Pl, Square, Sq, Terrace, Way, Close, Crescent, Cres, Parade, Parkway,
  Pkwy, Highway, Hwy, Circle, Cir, Trail, Gardens, Grove, Mews, Row, Walk, Alley,
  Plaza, Quay, Wharf, Rise, Hill, Loop, Heights, Esplanade, Broadway, Pike`;
const ENGLISH_TYPE = joinAlternatives(
  `${ENGLISH_STREET_TYPES}, ${ENGLISH_STREET_TYPES.toUpperCase()}`,
);
const LEADING_TYPE = joinAlternatives(String.raw`
  [Rr]u[ea], [Aa]venue, [Bb]oulevard, [Cc]hemin, [Aa]ll[ée]e, [Ii]mpasse, [Qq]uai,
  [Cc]alle, C/, Carrer, Carrera, Avenida, Avda\.?, Av\.?, Paseo, Plaza, Camino,
  Viale, Via, Piazza, Corso, Travessa, Pra[cçg]a, [Uu]l\., Ulica, Strada, Jalan, Jl\.`);
const FUSED_TYPE = joinAlternatives(String.raw`
  [Ss]tra(?:ß|\w\w?)e, [Ss]tr\.?, [Ww]eg, [Pp]latz, [Aa]llee, [Gg]asse, damm,
  ufer, straat, laan, gracht, plein, kade, gatan, gata, v[äa]gen, gade, vej, veien, katu`);

const CAPITALIZED_WORD = String.raw`[A-ZÀ-Þ][A-Za-zÀ-ž'’-]+`;
const PLACE_NAME = String.raw`${CAPITALIZED_WORD}(?: ${CAPITALIZED_WORD}){0,2}`;
const STREET_NAME = String.raw`(?:(?:d[aeiou]\w{0,3}|l[aeo]s?)\s|[dl]['’]){0,2}${CAPITALIZED_WORD}`;
const HOUSE_NUMBER = String.raw`(?<![\w:.$€£])\d{1,5}[A-Za-z]?(?:[/-]\d{1,4})?\b(?! [KMGT]B\b)`;
const UNIT = String.raw`(?:(?:Apt|APT|Apartment|Suite|Ste|Unit|Flat|Floor|Room|Building)\.?\s?#?|#)[A-Z]?\d\w*`;
const UK_OR_CANADIAN_POSTCODE = String.raw`\b(?:[A-Z]{1,2}\d[A-Z\d]?\s\d[A-Z]{2}|[A-Z]\d[A-Z] ?\d[A-Z]\d)\b`;
const POSTCODE = joinAlternatives(String.raw`
  \b[A-Z]{1,2}[\dOIS][A-Z\d]?\s?\d[A-Z]{2}\b, \b[A-Z]\d[A-Z\d] ?[A-Z\d]{3,4}\b,
  \b\d{4,6}(?:-\d{3,4}| ?[A-Z]{2})?\b(?![-/:.]\d), \b\d\d-\d{3}\b, \b\d{3} \d\d\b(?! \d)`);

const STREET_PATTERNS = [
  String.raw`(?:${UNIT},?\s)?${HOUSE_NUMBER},?(?: |\n(?<=[a-z] \d+\n))(?:(?:${CAPITALIZED_WORD}\.?|[NSEW]\.?|\d+(?:st|nd|rd|th))\s){1,4}${ENGLISH_TYPE}\b(?: [NS]?[NSEW]\b)?`,
  String.raw`${HOUSE_NUMBER} (?:(?!the |a |of |on |min)[a-z]+ ){1,2}(?:street|st|road|rd|avenue|ave|lane|terrace|crescent|blvd)\b`,
  String.raw`${HOUSE_NUMBER}(?: bis)?,? ${LEADING_TYPE}\s${STREET_NAME}(?: ${STREET_NAME}){0,2}`,
  String.raw`\b${LEADING_TYPE}(?:\s${STREET_NAME}){1,4},?\s${HOUSE_NUMBER}`,
  String.raw`(?:\b[A-Z][a-z]+er? )?${CAPITALIZED_WORD} ?${FUSED_TYPE} ${HOUSE_NUMBER}`,
  String.raw`\b${UNIT},\s${HOUSE_NUMBER} ${PLACE_NAME}`,
  String.raw`\bP\.? ?O\.? Box \d+`,
].map((source) => new RegExp(source, 'g'));
const LOCALITY_PATTERN = new RegExp(
  String.raw`(?:${HOUSE_NUMBER} ${PLACE_NAME},?\s)?(?:${PLACE_NAME},? (?:[A-Z]{2} \d{5}|(?:NSW|VIC|QLD|TAS|ACT) \d{4})\b|(?:${PLACE_NAME},? )?${UK_OR_CANADIAN_POSTCODE})`,
  'g',
);
const REMAINDER_PATTERN = new RegExp(
  String.raw`^(?:\.?,? ?(?:${UNIT}|(?:${PLACE_NAME} )?${POSTCODE}(?: ${PLACE_NAME})?)|\.?, ?${PLACE_NAME}(?![\w'’]| [a-z]{2,} [a-z]))*`,
);
const LONE_POSTCODE_PATTERN = new RegExp(`^${POSTCODE}$`);
const UNIT_OR_POSTCODE_PATTERN = new RegExp(`${UNIT}|${POSTCODE}`);

const ADDRESS_FIELD = defineField(
  `(?<!(?:ip|ipv.|mac|mail|web|wallet|server) )address(?: line)?, street, adresse,
   (?:deliver|ship)(?:ing|ping)? to, direcci[oó]n`,
  /(?!Address)(?=.*\b\d{1,5}[A-Za-z]?\b)(?=.*[A-Z][A-Za-z]{3})[^\n@:]+ [^\n@:]+(?=\n|$)/,
);
const POSTCODE_FIELD = defineField(
  'zip(?: code)?, post(?:al)? ?code',
  new RegExp(POSTCODE),
);

function measureRemainder(text: string): number {
  return REMAINDER_PATTERN.exec(text)![0].length;
}

/** How many leading characters of `line` continue the address above it. */
function measureContinuation(line: TextLine, isSentenceOpen: boolean): number {
  const postcodeEnd = /^\d[A-Z]{2}\b/.exec(line.text);
  if (postcodeEnd) return postcodeEnd[0].length;
  const length = Math.max(measureRemainder(`, ${line.text}`) - 2, 0);
  const text = line.text.slice(0, length);
  const isTownAbovePostcode =
    text === line.text &&
    LONE_POSTCODE_PATTERN.test(getNextLine(line)?.text ?? '');
  const isAddressPart =
    isSentenceOpen ||
    isTownAbovePostcode ||
    UNIT_OR_POSTCODE_PATTERN.test(text) ||
    text.split(', ').some(isPlace);
  const isPhoneStart = /^[ -]?\d/.test(line.text.slice(length));
  return isAddressPart && !isPhoneStart ? length : 0;
}

/** Adds the unit, town, postcode and country that follow a street. */
function extendAddress(spans: TextSpan[]): TextSpan[] {
  const last = spans[spans.length - 1];
  const extended = {
    ...last,
    end: last.end + measureRemainder(getTextAfter(last)),
  };
  const result = [...spans.slice(0, -1), extended];
  const rest = getTextAfter(extended);
  const line = getNextLine(last.line);
  if (!line || !/^[.,]*$/.test(rest)) return result;
  const end = measureContinuation(line, rest.endsWith(','));
  return end > 0 ? extendAddress([...result, { line, start: 0, end }]) : result;
}

export function findAddresses(page: Page): Finding[] {
  const streets = [
    ...STREET_PATTERNS.flatMap((pattern) => findMatches(page, pattern)),
    ...findFieldValues(page, ADDRESS_FIELD),
  ];
  const localities = [
    ...findMatches(page, LOCALITY_PATTERN),
    ...findFieldValues(page, POSTCODE_FIELD),
  ];
  return [
    ...createFindings('address', 0.9, streets),
    ...createFindings('address', 0.7, localities),
  ].map((finding) => ({ ...finding, spans: extendAddress(finding.spans) }));
}
