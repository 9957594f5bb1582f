import fc from 'fast-check';

import {findMovement} from 'river/movement';
import {days, scriptedReading} from 'tests/sampleData';
import {notation, NOW, read, TODAY} from 'tests/support/words';
import {explainBand} from 'wording/bands';
import {describeMarkerLevel} from 'wording/marker';
import {describeMovement} from 'wording/movement';

const explain = (reading, today = TODAY) => explainBand(reading, today, notation);

test.each([
  [[days(89, 0), 50, 0, 0], 'Flow was zero on 22 Nov, after 50.0 m³/s on 20 Nov.'],
  [[days(89, 0), 50, 20, 0], 'On 22 Nov flow fell to zero from 20.0 m³/s the day before.'],
  [[days(88, 0.09), 0.09, 0.16, 0.12, 0.09], 'On 22 Nov flow fell 25% from the day before, and was the same as three days earlier.'],
  [[days(86, 100), 130, days(5, null)], 'On 17 Nov flow rose 30% from the day before, and was 30% higher than three days earlier.'],
  [[days(91, 100), 0.3], 'On 22 Nov flow fell over 99% from the day before, and was over 99% lower than three days earlier.'],
  [[days(92, 0)], 'Flow stayed at zero from 19 Nov to 22 Nov.'],
  [[days(92, 7)], 'Flow did not change from 19 Nov to 22 Nov.'],
  [[days(90, 7), null, 7], 'On 22 Nov flow was the same as three days earlier. The 1-day change could not be measured, because a day is missing.'],
])('history %# is told as: %s', (history, sentence) => expect(explain(read(...history))).toContain(sentence));

test('a dry bed names the days on which it was mostly dry', () => {
  const afterTwoWetWeeks = read(days(78, 0), days(14, 30));
  expect(explain(afterTwoWetWeeks)).toContain('Dry on most of the last 92 days');
  expect(explain(afterTwoWetWeeks, '2026-12-28')).toContain('Dry on most of the 92 days to 22 Nov');
  expect(explain(read(days(70, null), days(22, 0)))).toContain('Dry on most of the 22 days with a value');
});

const recentDays = fc.array(fc.constantFrom(null, 0, 0, 0.01, 0.09, 20, 20, 20.05, 50), {minLength: 4, maxLength: 4});

test('each claim about movement is true of every day that it covers', () => {
  fc.assert(
    fc.property(recentDays, fc.constantFrom(0, 20), ([three, two, one, last], usual) => {
      const latest = last ?? 5;
      const text = describeMovement(findMovement(read(days(88, usual), three, two, one, latest)), notation);
      const claims = [
        [/stayed at zero/, [three, two, one, latest].every(flow => flow === 0)],
        [/did not change/, [three, two, one].every(flow => flow === latest)],
        [/fell to zero/, latest === 0 && one > 0],
        [/flow rose/, one !== null && latest > one],
        [/flow fell/, one !== null && latest < one],
        [/same as the day before/, one === latest],
        [/same as three days/, three === latest],
        [/higher than three|up from zero three/, three !== null && latest > three],
        [/lower than three/, three !== null && latest < three],
        [/(fell|was) 100% (from|lower)/, false],
        [/is missing|are missing/, one === null || three === null],
      ];
      expect(claims.filter(([words, isTrue]) => words.test(text) && !isTrue).map(([words]) => `${words} in ${text}`)).toEqual([]);
    }),
    {numRuns: 1000},
  );
});

test('149.6% has not reached 150%', () => {
  expect(describeMarkerLevel({pct: 150, direction: 'above'}, read(days(91, 100), 149.6).context, notation)).toContain('149.6% on 22 Nov, has not reached 150%.');
});

test('“has not reached” is true of the value, and of the figures beside it', () => {
  const level = fc.record({pct: fc.integer({min: 50, max: 500}), direction: fc.constantFrom('above', 'below')});
  fc.assert(
    fc.property(level, fc.integer({min: -120, max: 120}), (marker, hundredths) => {
      const {context} = scriptedReading({history: [...days(91, 100), marker.pct + hundredths / 100]}, NOW);
      const text = describeMarkerLevel(marker, context, notation);
      const isShort = figure => (marker.direction === 'above' ? figure < marker.pct : figure > marker.pct);
      const shown = Number(/value, ([\d.]+)%/.exec(text)[1]);
      expect([isShort(context.latest), isShort(shown)]).toEqual(Array(2).fill(text.includes('has not reached')));
    }),
    {numRuns: 500},
  );
});
