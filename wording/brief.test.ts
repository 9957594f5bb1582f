import {days, endingAt, flatSeason, sampleWatchpoint, scriptedReading} from 'tests/sampleData';
import {NOW, PREFERENCES} from 'tests/support/words';
import {writeBrief} from 'wording/brief';
import {LIMITATIONS} from 'wording/limitations';
import {notationFor} from 'wording/notation';

const DAY = 86_400_000;
const median = [...days(6, 130), 200, ...days(22, 90), 50];
const FACTS = {watchpoint: sampleWatchpoint(0), reading: scriptedReading({...endingAt(120), median}, NOW), season: null, lastError: null, now: NOW, isSample: false};
const brief = changes => writeBrief({...FACTS, ...changes}, PREFERENCES);

test('it opens with the disclaimer and the headline, and gives everything that a reader needs to check it', () => {
  expect(brief({season: flatSeason([40, 60, 90, 150], NOW)}).split('\n')).toEqual([
    'River flow brief: modeled, not an official warning.',
    '',
    'Reach 1',
    '120 m³/s on Sun 22 Nov 2026, 120% of its recent median.',
    'Rising (an evidence prompt).',
    'Above usual for 22 Nov (60.0–90.0 m³/s). High for the season, but its recent median is high too.',
    'Forecast to rise to about 200 m³/s on Sun 29 Nov 2026, then fall.',
    '',
    'Figures',
    '• Model cell 55.025, 60.025, 1.1 km from Sample town 1.',
    '• Recent median: 100 m³/s (92 days to 22 Nov 2026).',
    '• On 22 Nov 2026 flow rose 20% from the day before, and was 20% higher than three days earlier. Rising means at least 15% higher than three days earlier.',
    '• Day 7 (29 Nov 2026): forecast median 200 m³/s, p25–p75 160–240 m³/s.',
    '• Day 30 (22 Dec 2026): forecast median 50.0 m³/s, p25–p75 40.0–60.0 m³/s.',
    expect.stringContaining('one in four is higher'),
    expect.stringContaining('Usual does not mean safe'),
    '',
    'Source',
    'GloFAS via Open-Meteo (https://open-meteo.com/), Copernicus Emergency Management Service, CC BY 4.0.',
    `Fetched ${notationFor({...PREFERENCES, isLasting: true}).time(NOW)}. Written on 23 Nov 2026. Days are UTC.`,
    '',
    'Limitations',
    LIMITATIONS,
  ]);
});

test('an old, failed cache says so in words that stay true, and says which day has passed', () => {
  const text = brief({now: NOW + 8 * DAY, lastError: 'offline'});
  expect(text).toContain('Refresh failed. There was no connection.');
  expect(text).toContain('This data is stale: it was fetched over 36 hours ago.');
  expect(text).toContain('The latest value is 9 days old.');
  expect(text).toContain('Day 7 (29 Nov 2026, already passed)');
  expect(text).toContain('Day 30 (22 Dec 2026):');
  expect(text).toContain('Not yet compared with past years.');
});

test('with the clock set back, it does not claim to know the data’s age', () => {
  expect(brief({now: NOW - DAY})).toContain('This data is stale: its fetch time is ahead of this device’s clock.');
});

test('it carries the cautions of the card, and a name as plain text', () => {
  const text = brief({watchpoint: sampleWatchpoint(0, {name: '<b>$& %s</b>', cellDistanceKm: 7.2})});
  expect(text).toContain('\n<b>$& %s</b>\n');
  expect(text).toContain('• Cell may represent a different river.');
});

test('a missing median or range is called unavailable', () => {
  expect(brief({reading: scriptedReading({...endingAt(120), median: days(7, 90), spread: null}, NOW)})).toContain(
    'forecast median 90.0 m³/s, p25–p75 unavailable.\n• Day 30 (22 Dec 2026): forecast median unavailable, p25–p75 unavailable.',
  );
});
