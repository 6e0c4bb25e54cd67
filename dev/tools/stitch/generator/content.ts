import { faker } from '@faker-js/faker/locale/en';

const pickInteger = (min: number, max: number): number =>
  faker.number.int({ min, max });

// Few variants, so that equal pictures recur in shots that do not overlap.
function renderPicture(height: number): string {
  const hue = pickInteger(0, 5) * 60;
  return `<div style="height:${height}px;border-radius:12px;margin:6px 0;background:
    radial-gradient(circle at 30% 35%,#ffd 16px,#0000 17px),
    linear-gradient(165deg,hsl(${hue} 60% 75%) 55%,hsl(${hue} 50% 35%) 56%)"></div>`;
}

function renderAvatarRow(body: string): string {
  const name = faker.person.fullName();
  return `<div class="row"><div class="avatar" style="background:hsl(${pickInteger(0, 359)} 50% 45%)">${name[0]}</div>
    <div style="flex:1"><b>${name}</b> <small>${pickInteger(2, 59)}m</small><br>${body}</div></div>`;
}

interface ItemContext {
  /** Counts up by one from item to item. */
  number: number;
  /** Often a repeat of an earlier sentence, or one that differs by a number. */
  sentence: string;
}

const ITEM_RENDERERS = {
  chat: ({ sentence }) =>
    `<div class="bubble ${faker.helpers.arrayElement(['sent', 'received'])}">${sentence}</div>`,
  'timed-chat': ({ sentence, number }) =>
    `<div class="bubble ${faker.helpers.arrayElement(['sent', 'received'])}">${sentence} <small>9:${10 + (number % 50)}</small></div>`,
  'code-chat': () =>
    `<div class="bubble received">Your sign-in code is ${faker.string.numeric(6)}. Do not share it.</div>`,
  inbox: ({ sentence }) => renderAvatarRow(sentence),
  feed: ({ sentence }) =>
    renderAvatarRow(
      `${sentence}${faker.datatype.boolean(0.4) ? renderPicture(160) : '<br>'}<small>Reply · Share · ${pickInteger(1, 999)} likes</small>`,
    ),
  shop: () =>
    `<div class="row">${faker.helpers
      .multiple(
        () =>
          `<div style="flex:1">${renderPicture(120)}<b>${faker.commerce.product()}</b><br><small>Free delivery</small><br>$${faker.commerce.price()}</div>`,
        { count: 2 },
      )
      .join('')}</div>`,
  article: () => `<p>${faker.lorem.paragraph()}</p>`,
  ledger: ({ number }) =>
    `<div class="row"><div class="avatar" style="background:#789">$</div>
      <div style="flex:1"><b>Monthly plan</b><br><small>Receipt no. ${number}</small></div>$9.00</div>`,
  sparse: ({ sentence }) =>
    `<p style="margin-bottom:${pickInteger(100, 220)}px">${sentence}</p>`,
} satisfies Record<string, (context: ItemContext) => string>;

export type ContentKind = keyof typeof ITEM_RENDERERS;
export const CONTENT_KINDS = Object.keys(ITEM_RENDERERS) as ContentKind[];

const ITEM_COUNT = 150;

/** The HTML of a long scrolling page. */
export function renderContent(kind: ContentKind): string {
  const stockSentences = faker.helpers.multiple(
    () => faker.company.catchPhrase(),
    { count: 12 },
  );
  const createSentence = (): string =>
    faker.helpers.arrayElement([
      faker.helpers.arrayElement(stockSentences),
      `If I am late, ring me on 555-01${faker.string.numeric(2)}`,
      faker.lorem.sentence({ min: 1, max: 5 }),
      faker.lorem.sentence({ min: 3, max: 16 }),
    ]);
  const firstNumber = faker.helpers.arrayElement([1, pickInteger(100, 9000)]);
  return Array.from({ length: ITEM_COUNT }, (_, index) =>
    ITEM_RENDERERS[kind]({
      number: firstNumber + index,
      sentence: createSentence(),
    }),
  ).join('');
}
