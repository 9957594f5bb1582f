import fc from 'fast-check';

import {findOutlook} from 'river/outlook';
import {forecastOf} from 'river/timeline';
import {days, scriptedReading} from 'tests/sampleData';
import {notation, NOW, TODAY} from 'tests/support/words';
import {describeOutlook, describeOutlookBriefly} from 'wording/outlook';
import {describeDivider} from 'wording/readout';

const forecast = (latest, median, changes) => scriptedReading({history: days(92, latest), median: median.flat(), ...changes}, NOW);
const say = (reading, today = TODAY) => describeOutlook(findOutlook(reading, today), today, notation).text;
const RISE = [100, 120, 300, 200, days(26, 110)];

test.each([
  [100, [80, 70, 300, days(27, 120)], 'Forecast to rise to about 300 m³/s on Wed 25 Nov, then fall.'],
  [100, [days(20, 100), days(10, 110)], 'Forecast to rise to about 110 m³/s on Sun 13 Dec (much less certain).'],
  [100, [98, 95, 80, days(27, 50)], 'Forecast to be near this level until 24 Nov, then fall to about 50.0 m³/s by 26 Nov.'],
  [100, [88, 104, 95, 80, days(25, 50), 30], 'After a dip, forecast to be near this level until 25 Nov, then fall to about 30.0 m³/s by 22 Dec, which is much less certain.'],
  [100, [days(30, 90)], 'Forecast to fall to about 90.0 m³/s by 23 Nov.'],
  [5, [2, days(29, 0)], 'Forecast to fall to zero by 24 Nov.'],
  [0.02, [days(30, 0.03)], 'Forecast to be near this level through 22 Dec; the later weeks are much less certain.'],
  [0, [days(30, 0)], 'Forecast to be dry through 22 Dec; the later weeks are much less certain.'],
  [100, [104, null, 104], 'Forecast to be near this level through 25 Nov. Some days have no forecast.'],
  [100, [], 'The forecast is unavailable.'],
])('from %d, forecast %# says: %s', (latest, median, sentence) => expect(say(forecast(latest, median))).toBe(sentence));

test('a p75 far above the rest is added, within 14 days only', () => {
  const withHighOn = day => {
    const reading = forecast(100, [days(30, 104)]);
    forecastOf(reading.timeline)[day - 1].p75 = 260;
    return say(reading);
  };
  expect(withHighOn(5)).toMatch(/^Forecast to be near this level.* One forecast in four reaches 260 m³\/s or more on Fri 27 Nov\.$/);
  expect(withHighOn(16)).not.toContain('one in four');
  expect(withHighOn(16)).not.toContain('260');
});

test('days that have passed are left out, and the sentence says so', () => {
  expect(say(forecast(100, RISE), '2026-11-26')).toBe('Of the days still to come: forecast to rise to about 200 m³/s on Thu 26 Nov, then fall.');
  expect(say(forecast(100, RISE), '2026-12-23')).toBe('This forecast ended on 22 Dec.');
});

test('each claim about the forecast is true of every day that it covers', () => {
  const medians = fc.array(fc.constantFrom(0, 40, 90, 91, 100, 109, 110, 300), {minLength: 1, maxLength: 30});
  fc.assert(
    fc.property(medians, fc.nat(3), (median, daysOld) => {
      const today = `2026-11-${23 + daysOld}`;
      const coming = forecastOf(forecast(100, median).timeline).filter(day => day.date >= today && day.median !== null);
      fc.pre(coming.length > 0);
      const text = say(forecast(100, median), today);
      const flows = coming.map(day => day.median);
      const dayNamed = words => coming.findIndex(({date}) => new RegExp(`${words} (\\w{3} )?${notation.day(date)}\\b`).test(text));
      const figure = Number(/about ([\d.]+)/.exec(text)?.[1] ?? 0);
      const isNear = flow => flow > 90 && flow < 110;

      expect(text.includes('to rise')).toBe(Math.max(...flows) >= 110);
      if (text.includes('to rise')) {
        expect([figure, flows[dayNamed('on')]]).toEqual(Array(2).fill(Math.max(...flows)));
        expect(text.includes('then fall')).toBe(flows.slice(dayNamed('on')).some(flow => flow <= figure * 0.9));
      } else if (text.includes('fall to')) {
        expect([figure, flows[dayNamed('by')]]).toEqual(Array(2).fill(Math.min(...flows)));
      }
      if (text.includes('near this level')) {
        const covered = flows.slice(0, dayNamed('(until|through)') + 1);
        expect([isNear(covered.at(-1)), covered.every(isNear)]).toEqual([true, !/a dip/.test(text)]);
      }
    }),
    {numRuns: 600},
  );
});

test('a row mentions the forecast only when it would be high relative and the band is not', () => {
  const briefly = reading => describeOutlookBriefly(reading, TODAY, notation);
  expect(briefly(forecast(100, RISE))).toBe('Forecast to reach about 300% on Wed 25 Nov');
  expect(briefly(forecast(0, RISE))).toBe('Forecast to reach about 300 m³/s on Wed 25 Nov');
  expect(briefly(forecast(100, RISE, {history: [...days(91, 100), 160]}))).toBeNull();
  expect(briefly(forecast(100, [days(30, 149)]))).toBeNull();
});

test('the divider reads Today only while that is true', () => {
  expect([TODAY, '2026-11-24', '2026-11-20'].map(today => describeDivider(TODAY, today, notation))).toEqual(['Today', 'Forecast from 23 Nov', 'Forecast from 23 Nov']);
});
