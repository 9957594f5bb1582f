import {days, endingAt, sampleWatchpoint, scriptedReading} from 'tests/sampleData';
import {writeBrief} from 'wording/brief';
import {fullTimeText} from 'wording/display';
import {LIMITATIONS} from 'wording/limitations';

const NOW = Date.parse('2026-11-23T14:05:00Z');
const DAY = 86_400_000;
const median = [...days(6, 130), 200, ...days(22, 90), 50];
const brief = (changes = {}) =>
  writeBrief({watchpoint: sampleWatchpoint(0), reading: scriptedReading({...endingAt(120), median}, NOW), lastError: null, now: NOW, isSample: false, ...changes});

test('it opens with the disclaimer, and gives everything that a reader needs to check it', () => {
  expect(brief().split('\n')).toEqual([
    'River flow brief: modeled, not an official warning.',
    'Reach 1',
    'Model cell 55.025, 60.025 (1.1 km from Sample town 1).',
    '',
    'Recent flow',
    '• Latest value: 120 m³/s on 22 Nov 2026, 120% of median.',
    '• Recent median: 100 m³/s.',
    '• Band: Rising (an evidence prompt).',
    'On 22 Nov 2026 modeled flow was 120% of its recent median. It rose 20% in the last day and rose 20% over three days. Rising means up 15% or more over three days.',
    '',
    'Forecast',
    'Higher flow is forecast, which the band does not show. The highest forecast median is 200 m³/s on 29 Nov 2026 (200% of the recent median).',
    '• Day 7 (29 Nov 2026): forecast median 200 m³/s, p25–p75 160–240 m³/s.',
    '• Day 30 (22 Dec 2026): forecast median 50.0 m³/s, p25–p75 40.0–60.0 m³/s.',
    expect.stringContaining('one run in four is higher'),
    '',
    'Source',
    'GloFAS via Open-Meteo (https://open-meteo.com/), Copernicus Emergency Management Service, CC BY 4.0.',
    `Fetched ${fullTimeText(NOW)}. Model days are UTC.`,
    '',
    'Limitations',
    LIMITATIONS,
  ]);
});

test('an old, failed cache says so, and says which day has passed', () => {
  const text = brief({now: NOW + 8 * DAY, lastError: 'timeout'});
  expect(text).toContain('Refresh failed. Open-Meteo took too long to answer.');
  expect(text).toContain('This data is stale');
  expect(text).toContain('The latest value is 9 days old.');
  expect(text).toContain('Day 7 (29 Nov 2026, already passed)');
  expect(text).toContain('Day 30 (22 Dec 2026):');
});

test('it carries the cautions of the card, and a name as plain text', () => {
  const text = brief({watchpoint: sampleWatchpoint(0, {name: '<b>$& %s</b>', cellDistanceKm: 7.2, largerNearby: {meanFlow: 11640, distanceKm: 4.1}})});
  expect(text).toContain('\n<b>$& %s</b>\n');
  expect(text).toContain('• Cell may represent a different river.');
  expect(text).toContain('• A much larger flow is modeled nearby: about 11,640 m³/s on average, 4.1 km from the place.');
});

test('a missing median or range is called unavailable', () => {
  expect(brief({reading: scriptedReading({...endingAt(120), median: days(7, 90), spread: null}, NOW)})).toContain(
    'forecast median 90.0 m³/s, p25–p75 unavailable.\n• Day 30 (22 Dec 2026): forecast median unavailable, p25–p75 unavailable.',
  );
});
