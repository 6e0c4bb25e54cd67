import { defineField, findFieldValues } from '../text/labels';
import type { Page } from '../text/page';
import { doSpansOverlap, isAtLineEnd, type TextSpan } from '../text/spans';

const NAME_FIELD = defineField(
  `name on (?:card|account), (?<!\\w )name,
   (?:full|first|last|given|family|middle|display|legal|your|contact|account) name,
   surname, ^(?:first|last)$, (?!sort|group|filter|order|power)\\w+ed by,
   member, requester, courier, nombre, nome?, (?:account |card ?|policy ?)holder,
   (?:passenger|patient|guest|customer|recipient|beneficiary|employee|student)(?: name)?,
   sender, payee, payer, owner, author, assignee, reporter, reviewers?, organi[sz]er,
   host, driver, doctor, manager, tenant, travell?er, partner, spouse, mother, father,
   emergency contact, (?:bill|ship|deliver)(?:ed)? to`,
  /[^\s\d][^\n\d:,<(]+/,
);

/** Returns a test of whether a span is the value of a label such as "Passenger". */
export function createNameFieldTest(page: Page): (span: TextSpan) => boolean {
  const values = findFieldValues(page, NAME_FIELD);
  return (span) =>
    values.some(
      ({ spans: [value], before }) =>
        doSpansOverlap(value, span) &&
        span.start - value.start <= 3 &&
        (/: ?$/.test(before) || isAtLineEnd(span) || value.end - span.end <= 1),
    );
}
