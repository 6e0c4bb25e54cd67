import { groupByType } from '@/lib/drafts/visibleDetails';
import type {
  RedactionStyle,
  Suggestion,
  SuggestionType,
} from '@/lib/schemas/draft';
import { formatCount, formatList } from './counts';

type TypeNames = [label: string, singular: string, plural: string];

const TYPE_NAMES: Record<SuggestionType, TypeNames> = {
  face: ['Face', 'face', 'faces'],
  avatar: ['Avatar', 'avatar', 'avatars'],
  name: ['Name', 'name', 'names'],
  username: ['Username', 'username', 'usernames'],
  email: ['Email', 'email', 'emails'],
  phone: ['Phone', 'phone number', 'phone numbers'],
  card: ['Card', 'card detail', 'card details'],
  account: ['Bank account', 'bank account', 'bank accounts'],
  address: ['Address', 'address', 'addresses'],
  secret: ['Password or key', 'password or key', 'passwords or keys'],
  code: ['Code', 'code', 'codes'],
  id: ['ID number', 'ID number', 'ID numbers'],
  ip: ['IP address', 'IP address', 'IP addresses'],
  link: ['Link', 'personal link', 'personal links'],
  qr: ['QR code', 'QR code', 'QR codes'],
  keyword: ['Always hide', 'listed word', 'listed words'],
};

export const STYLE_OPTIONS: { value: RedactionStyle; label: string }[] = [
  { value: 'solid', label: 'Solid' },
  { value: 'blur', label: 'Blur' },
  { value: 'pixelate', label: 'Pixelate' },
];

export const SCAN_FAILURE_MESSAGE =
  "Couldn't scan this image; add areas manually.";

export const SCRIPT_SUPPORT_NOTE =
  'Blotshot reads Latin script only. Cover other writing with + Area.';

export function getTypeLabel(type: SuggestionType): string {
  return TYPE_NAMES[type][0];
}

/** "Email: ana@example.com", or "Face". */
export function describeSuggestion({ type, text }: Suggestion): string {
  return text ? `${getTypeLabel(type)}: ${text}` : getTypeLabel(type);
}

/** "2 names", for suggestions of one type. */
export function formatTypeCount(suggestions: Suggestion[]): string {
  const [, singular, plural] = TYPE_NAMES[suggestions[0].type];
  return formatCount(suggestions.length, singular, plural);
}

/** "1 email and 2 names are still visible". */
export function describeVisibleDetails(details: Suggestion[]): string {
  const counts = formatList(groupByType(details).map(formatTypeCount));
  return `${counts} ${details.length === 1 ? 'is' : 'are'} still visible`;
}
