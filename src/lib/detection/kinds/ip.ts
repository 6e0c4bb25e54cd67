import isIP from 'validator/lib/isIP';
import { createFindings, type Finding } from '../finding';
import { defineField, findFieldValues, getLabelText } from '../text/labels';
import type { Page } from '../text/page';
import { findMatches, type TextMatch } from '../text/patterns';

// Engines read the dotted or slashed zero of terminal fonts as O, @ or ©.
const IPV4_PATTERN =
  /(?<![\w.])\d[\dO@©]{0,2}(?: ?\. ?[\dO@©]{1,3}){3}(?!\w|\.\d)/g;
const IPV6_PATTERN =
  /(?<![\w:])[\da-fOl@]{4,5}(?:: ?:?[\da-fOl@]{1,5}){2,7}(?![\w:])/gi;
/** Loopback, masks and public resolvers identify nobody. */
const SHARED_ADDRESS_PATTERN =
  /^(?:0\.|127\.|255\.|8\.8\.|1\.1\.1\.1$|1\.0\.0\.)/;

// Beside its label, an address is still one when a full stop was not read.
const ADDRESS_FIELD = defineField(
  'ip(?:v4)?(?: address)?',
  /\d{2,6}(?:[. ]\d{1,6}){1,3}/,
);

function isIpv4Address(match: TextMatch): boolean {
  return (
    isIP(match.text.replace(/[O@©]/g, '0').replace(/ /g, ''), 4) &&
    !/(?:version|build|firmware|release|\bv|chrome\/)\W*$/i.test(
      getLabelText(match),
    )
  );
}

function isIpv6Address({ text }: TextMatch): boolean {
  return (
    /\d/.test(text) && (text.includes('::') || text.split(':').length >= 5)
  );
}

export function findIpAddresses(page: Page): Finding[] {
  const addresses = [
    ...findMatches(page, IPV4_PATTERN).filter(isIpv4Address),
    ...findMatches(page, IPV6_PATTERN).filter(isIpv6Address),
    ...findFieldValues(page, ADDRESS_FIELD),
  ].filter(({ text }) => !SHARED_ADDRESS_PATTERN.test(text));
  return createFindings('ip', 0.78, addresses);
}
