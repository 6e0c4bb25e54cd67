import type { Recognition, ScanOptions } from '@/lib/services/scanner';
import { describeFinding } from './describeFinding';
import { type Detection, type Finding, mergeOverlaps } from './finding';
import { findAccounts } from './kinds/account';
import { findAddresses } from './kinds/address';
import { findBareUsernames } from './kinds/bareUsername';
import { findCards } from './kinds/card';
import { findOneTimeCodes } from './kinds/code';
import { findEmails } from './kinds/email';
import { findIdNumbers } from './kinds/id';
import { findIpAddresses } from './kinds/ip';
import { findLinks } from './kinds/link';
import { findNames } from './kinds/name';
import { findPhones } from './kinds/phone';
import { detectPictures } from './kinds/picture';
import { findSecrets } from './kinds/secret';
import { findMarkedUsernames } from './kinds/username';
import { assignPersonKeys } from './names/personKeys';
import { clipBoxes } from './text/boxes';
import { createPage, type Page } from './text/page';
import { searchParagraphs } from './text/search';

type ClassifyOptions = Pick<ScanOptions, 'knownNames' | 'alwaysHide'>;

/** Where two rules match the same text, the earlier one gives the type. */
const PATTERN_RULES = [
  findLinks,
  findEmails,
  findAccounts,
  findCards,
  findIdNumbers,
  findSecrets,
  findIpAddresses,
  findAddresses,
  findOneTimeCodes,
  findPhones,
  findMarkedUsernames,
];

function findKeywords({ paragraphs }: Page, phrases: string[]): Finding[] {
  return phrases
    .flatMap((phrase) => searchParagraphs(paragraphs, phrase))
    .map((spans) => ({ type: 'keyword', spans, confidence: 1 }));
}

function findTextDetails(
  page: Page,
  { knownNames, alwaysHide }: ClassifyOptions,
): Finding[] {
  const findings = mergeOverlaps(
    PATTERN_RULES.flatMap((findKind) => findKind(page)),
  );
  findings.push(...findNames(page, findings, knownNames));
  findings.push(...findBareUsernames(page, findings));
  // Keywords come last, so that one inside a password leaves it masked.
  return mergeOverlaps([...findings, ...findKeywords(page, alwaysHide)]);
}

/** The personal details in `recognition`, from top to bottom. */
export function classifyRecognition(
  recognition: Recognition,
  options: ClassifyOptions,
): Detection[] {
  const page = createPage(recognition);
  const findings = assignPersonKeys(
    findTextDetails(page, options),
    options.knownNames,
  );
  return [...findings.map(describeFinding), ...detectPictures(page, findings)]
    .map((detection) => ({
      ...detection,
      boxes: clipBoxes(detection.boxes, page),
    }))
    .filter(({ boxes }) => boxes.length > 0)
    .sort((a, b) => a.boxes[0].y - b.boxes[0].y || a.boxes[0].x - b.boxes[0].x);
}
