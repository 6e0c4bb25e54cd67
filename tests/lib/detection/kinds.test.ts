import * as fc from 'fast-check';
import { classifyRows, getInkRect, isCovered, listTexts } from './screens';

/** `screen` has "|" between rows, and braces around each part of its one value. */
function expectOneDetection(type, screen) {
  const rows = screen.replace(/[{}]/g, '').split('|');
  const parts = screen
    .split('|')
    .flatMap((line, row) =>
      line.includes('{')
        ? getInkRect(rows, /{(.*)}/.exec(line)[1], row, line.indexOf('{'))
        : [],
    );
  const detections = classifyRows(rows);
  expect(detections.map((detection) => detection.type)).toEqual([type]);
  expect(detections[0].boxes).toHaveLength(parts.length);
  expect(parts.filter((part) => !isCovered(part, detections[0].boxes))).toEqual(
    [],
  );
}

test.each([
  ['email', 'Write to {jane.doe+shop@example.co.uk}.'],
  ['email', '{jane@example. com}'],
  ['email', '{jane.doe@exam...}'],
  ['phone', '{415.555.0132}'],
  ['phone', 'Call {+44 (0)20 7946 0958} today'],
  ['phone', '{(415) 555-0132}'],
  ['phone', '{555-0132}'],
  ['phone', '{06.12.34.56.78}'],
  ['phone', '{22 34 56 78}'],
  ['phone', 'text me on {415 555 0132} 10:42'],
  ['username', '({@janedoe})'],
  ['username', '{@jd}'],
  ['username', '{u/throwaway22}'],
  ['username', '{@jane@social.example}'],
  ['username', '{jdoe}@laptop:~$ ls'],
  ['username', 'open /home/{jdoe}/notes'],
  ['username', '{mossy_gnome} · 3h'],
  ['username', '{tinyfern} This is lovely|2d 14 likes Reply'],
  ['username', 'opened last week by {tinyfern}'],
  ['name', '{J. Smith}'],
  ['name', '{Anna van der Berg}'],
  ['name', '~{Marco}'],
  ['name', '{Priya}'],
  ['name', '{MARIA LOPEZ}'],
  ['name', '{NAKAMURA/HARUKA}'],
  ['name', '{Feldman, Ethan}'],
  ['name', "{Zoë O'Reilly-Núñez}"],
  ['name', 'Thanks {Mark}, that works'],
  ['name', 'I had lunch with {Vorlanda} today'],
  ['card', '{4242 4242 4242 4242}'],
  ['card', '{3782 822463 10005}'],
  ['card', 'Visa ending in {4242}'],
  ['account', '{GB82 WEST 1234 5698 7654 32}'],
  ['account', 'Sort code {20-45-77}'],
  ['address', 'We are at {12 Alder Road, Bristol BS6 5TR} now'],
  ['address', '{Lindenstraße 14, 10115 Berlin}'],
  ['secret', 'the password is {sunflower42}'],
  ['secret', '{q7Zr2LmX9vTb4KcN8wYd3HsP}'],
  ['secret', 'redis://app:{hunter2x}@db.example.com'],
  ['code', '{482913} is your verification code'],
  ['id', '{078-05-1120}'],
  ['id', 'My passport number is {X1234567}'],
  ['ip', 'from {203.0.113.7} port 22'],
  ['ip', '{2001:db8::8a2e:370:7334}'],
  ['link', '{https://example.com/invite/Zk29xQ}'],
  ['link', '{linkedin.com/in/jdoe}'],
])('finds the %s in "%s"', expectOneDetection);

test.each([
  ['email', 'Send it to {jane.doe@exam}|{ple.com} please'],
  ['email', 'Send it to {jane.doe@}|{example.com} please'],
  ['email', 'Send it to {jane.doe}|{@example.com} please'],
  ['email', 'Send it to {jane.doe@example.}|{com} please'],
  ['email', '{jane.doe@example.co}|{m}'],
  ['email', '{jane.elizabeth.d}|{oe@example.com}'],
  ['phone', 'Ring me on {+44 20 7946}|{0958} after six'],
  ['card', 'Use my card {4242 4242}|{4242 4242}'],
  ['secret', 'API_KEY={q7Zr2LmX9vTb}|{4KcN8wYd3HsP5gFa6JeU}|{x1Rt}'],
  ['link', '{https://example.com/reset?}|{token=Zk29xQ81mm}'],
  ['address', '{418 Birchwood Terrace}|{Apt 4}|{Portland, OR 97214}'],
  ['name', 'I am going with {Maria}|{Lopez} on the train'],
])('covers every line of the wrapped %s in "%s"', expectOneDetection);

test.each([
  ['email', 'Email:{jane@example.com}'],
  ['phone', 'Tel:{4155550132}'],
  ['phone', 'Phone={+14155550132}'],
  ['secret', 'DB_PASSWORD={correcthorse}'],
  ['secret', 'Password          {maple7harbor}'],
  ['secret', 'Password|{maple7harbor}'],
  ['account', 'Account number          {31926819}'],
  ['username', 'Username|{tinyfern}'],
  ['name', 'Passenger|{Vorlanda}'],
])('covers the whole labelled %s in "%s"', expectOneDetection);

test.each([
  '2026-03-14',
  '14.03.2026',
  '2026-03-14 09:41:07',
  'react@18.2.0',
  'icon@2x.png',
  '$1,204.50',
  '1234567.89',
  '10 20 30 40',
  'Privacy Policy',
  'ACCOUNT SETTINGS',
  'Mark as read',
  'Will do, thanks',
  'Joined April 2019',
  'New York',
  'Google Maps',
  'Order number 78123456',
  'Version 10.15.7.2',
  '127.0.0.1',
  'Error code 5003',
  'Password must have eight characters',
  'https://example.com/docs/install',
  "import x from '@scope/package'",
])('suggests nothing in "%s"', (text) => {
  expect(classifyRows([text])).toEqual([]);
});

test('keeps the phone numbers of a list apart', () => {
  const rows = ['+1 415 555 0132', '+1 415 555 0133'];
  expect(listTexts(rows)).toEqual(rows);
});

test('finds two phone numbers that only a space separates', () => {
  expect(listTexts(['415-555-0132 415-555-0133'])).toEqual([
    '415-555-0132',
    '415-555-0133',
  ]);
});

test('takes every cell under a table heading as its kind', () => {
  const rows = [
    'Username       Role       Quota',
    'tinyfern       Admin      4 GB',
    'oldkettle      Editor     2 GB',
    'bluemarble     Viewer     1 GB',
  ];
  expect(listTexts(rows)).toEqual(['tinyfern', 'oldkettle', 'bluemarble']);
});

test.each([
  ['Password: maple7harbor', '••••••••'],
  ['Your code is 482913', '••••••••'],
  ['4000 0566 5566 5556', '•••• 5556'],
  ['https://example.com/a?token=q7Zr2LmX9vTb4KcN', '•••• 4KcN'],
])('masks the stored text of "%s"', (text, expected) => {
  expect(listTexts([text])).toEqual([expected]);
});

test('suggests an "Always hide" phrase as a keyword', () => {
  expect(
    classifyRows(['About project falcon'], { alwaysHide: ['Project Falcon'] }),
  ).toMatchObject([{ type: 'keyword', text: 'project falcon' }]);
});

test('keeps a password masked when it holds an "Always hide" phrase', () => {
  expect(
    listTexts(['Password: maple7harbor'], { alwaysHide: ['maple'] }),
  ).toEqual(['••••••••']);
});

test('gives valid boxes and confidences for arbitrary text', () => {
  const fragment = fc.constantFrom(
    ...'Anna van J. de @ . - : / ( + 4242 07 password code Name é 名 \ud83d\ude00 com x_y'.split(
      ' ',
    ),
    ' ',
    '     ',
  );
  fc.assert(
    fc.property(
      fc.array(fc.string({ unit: fragment, maxLength: 14 }), { maxLength: 5 }),
      (rows) => {
        for (const { boxes, confidence } of classifyRows(rows)) {
          expect(
            boxes
              .flatMap(Object.values)
              .every((value) => Number.isInteger(value) && value >= 0),
          ).toBe(true);
          expect(confidence > 0 && confidence <= 1).toBe(true);
        }
      },
    ),
    { seed: 1, numRuns: 1500 },
  );
});
