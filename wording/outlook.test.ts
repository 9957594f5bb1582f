import {days, endingAt, scriptedReading} from 'tests/sampleData';
import {describeOutlook, describeOutlookBriefly} from 'wording/outlook';
import {describeDivider} from 'wording/readout';

const NOW = Date.parse('2026-11-23T14:05:00Z');
const rise = [100, 120, 300, 200, ...days(26, 110)];

test('a steady river whose forecast triples says so, on the card and in the list', () => {
  const reading = scriptedReading({...endingAt(100), median: rise}, NOW);
  expect(describeOutlook(reading, '2026-11-23')).toEqual({
    standsOut: true,
    text: 'Higher flow is forecast, which the band does not show. The highest forecast median is 300 m³/s on 25 Nov (300% of the recent median).',
  });
  expect(describeOutlookBriefly(reading, '2026-11-23')).toBe('Forecast median 300% on 25 Nov');
});

test('a low river whose forecast triples stands out on the card, though it would not be high relative', () => {
  const reading = scriptedReading({history: [...days(80, 100), ...days(12, 30)], median: days(30, 90)}, NOW);
  expect(describeOutlook(reading, '2026-11-23').standsOut).toBe(true);
  expect(describeOutlookBriefly(reading, '2026-11-23')).toBeNull();
});

test('a list row gives no outlook when the band is already high relative', () => {
  expect(describeOutlookBriefly(scriptedReading({...endingAt(160), median: rise}, NOW), '2026-11-23')).toBeNull();
});

test('a dry bed that is forecast to flow has an outlook in m³/s', () => {
  expect(describeOutlookBriefly(scriptedReading({history: days(92, 0), median: rise}, NOW), '2026-11-23')).toBe('Forecast median 300 m³/s on 25 Nov');
});

test('days that have passed are left out', () => {
  const reading = scriptedReading({...endingAt(100), median: rise}, NOW);
  expect(describeOutlook(reading, '2026-11-26').text).toContain('200 m³/s on 26 Nov');
  expect(describeOutlook(reading, '2026-12-23').text).toBe('This forecast ended on 22 Dec, so there is no outlook.');
});

test('a missing forecast is unavailable, not zero', () => {
  expect(describeOutlook(scriptedReading({...endingAt(100), median: []}, NOW), '2026-11-23').text).toBe('The forecast median is unavailable.');
});

test('the divider reads Today only while that is true', () => {
  expect(['2026-11-23', '2026-11-24', '2026-11-20'].map(today => describeDivider('2026-11-23', today))).toEqual(['Today', 'Forecast from 23 Nov', 'Forecast from 23 Nov']);
});
