import {isDueInFront, isStale} from 'river/freshness';

const HOUR = 3_600_000;
const NOW = Date.parse('2026-11-23T20:00:00Z');
const series = (fetchedAgo, failedAgo = null, now = NOW) => ({failedAloneAt: failedAgo && now - failedAgo, cache: {fetchedAt: now - fetchedAgo}});

test('data is stale over 36 h after its fetch, or when the fetch is well in the future', () => {
  expect([36 * HOUR, 36 * HOUR + 1, -60_000, -2 * HOUR].map(age => isStale(NOW - age, NOW))).toEqual([false, true, false, true]);
});

test('coming to the front refreshes what is over 12 h old or from an earlier UTC day, unless that cell has just failed', () => {
  const justAfterMidnight = Date.parse('2026-11-24T00:30:00Z');
  expect(isDueInFront(series(12 * HOUR), NOW)).toBe(false);
  expect(isDueInFront(series(13 * HOUR), NOW)).toBe(true);
  expect(isDueInFront(series(HOUR, null, justAfterMidnight), justAfterMidnight)).toBe(true);
  expect(isDueInFront(series(13 * HOUR, HOUR / 6), NOW)).toBe(false);
  expect(isDueInFront(series(13 * HOUR, HOUR / 4), NOW)).toBe(true);
  expect(isDueInFront({...series(HOUR), status: 'failed'}, NOW)).toBe(true);
  expect(isDueInFront(series(-72 * HOUR), NOW)).toBe(true);
  expect(isDueInFront(undefined, NOW)).toBe(true);
});
