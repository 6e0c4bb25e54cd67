import { execFileSync } from 'node:child_process';
import { getPlan } from '@/lib/plan/entitlement';

const WEEK_MS = 7 * 24 * 3600 * 1000;

test.each([
  [WEEK_MS, true],
  [WEEK_MS + 1, false],
  [-WEEK_MS - 1, false],
])('%i ms after the last check, isPro is %s', (ageMs, expected) => {
  const lastCheckedAt = '2027-01-10T00:00:00.000Z';
  const now = new Date(Date.parse(lastCheckedAt) + ageMs);
  expect(
    getPlan({ isPro: true, expiresAt: null, lastCheckedAt }, now).isPro,
  ).toBe(expected);
});

// A process reads its time zone once, so each zone gets a process of its own.
function readDayTurn(timeZone, instant) {
  const script = `
    const usage = require('./src/lib/plan/usage');
    const now = new Date('${instant}');
    const counter = usage.addBatch(null, now);
    const midnight = +now + usage.getMsUntilLocalMidnight(now);
    console.log(JSON.stringify({
      midnight: new Date(midnight),
      usedBefore: usage.getBatchesUsed(counter, new Date(midnight - 1)),
      usedAfter: usage.getBatchesUsed(counter, new Date(midnight)),
    }));`;
  const env = { ...process.env, TZ: timeZone };
  return JSON.parse(
    execFileSync(process.execPath, ['-r', 'tsx/cjs', '-e', script], {
      env,
      encoding: 'utf8',
    }),
  );
}

test.each([
  ['America/Sao_Paulo', '2027-01-08T22:00Z', '2027-01-09T03:00:00.000Z'],
  ['Asia/Kathmandu', '2027-01-08T12:00Z', '2027-01-08T18:15:00.000Z'],
  ['Pacific/Kiritimati', '2026-12-31T09:00Z', '2026-12-31T10:00:00.000Z'],
  ['America/New_York', '2027-03-14T06:00Z', '2027-03-15T04:00:00.000Z'],
])(
  'in %s the count resets at local midnight',
  (timeZone, instant, midnight) => {
    expect(readDayTurn(timeZone, instant)).toEqual({
      midnight,
      usedBefore: 1,
      usedAfter: 0,
    });
  },
);
