import fc from 'fast-check';

import {decodeRecords, NewerFormat} from 'store/records';
import {freshSeries, unpackReading} from 'store/series';
import {flatSeason, generatedReading, sampleMarker, sampleStorage} from 'tests/sampleData';
import {anyReading, FETCHED_AT, spoiled} from 'tests/support/arbitraries';
import {PREFERENCES} from 'tests/support/words';
import {writeBrief} from 'wording/brief';

const good = sampleStorage([{reading: generatedReading(500, 1, FETCHED_AT), season: flatSeason([1, 2, 3, 4], FETCHED_AT), note: 'Gauge', marker: sampleMarker()}], {
  backgroundEnabled: true,
});

test('any series comes back from storage as it went in', () => {
  fc.assert(fc.property(anyReading, reading => void expect(unpackReading(JSON.parse(JSON.stringify(freshSeries(reading))).cache)).toEqual(reading)));
});

test('a series takes about 3 kB', () => {
  expect(good['river/series/w1'].length).toBeLessThan(3500);
});

test.each(Object.keys(good))('whatever %s holds, reading gives data or a named failure, and the other records survive', key => {
  const text = fc.oneof(
    spoiled(JSON.parse(good[key])).map(record => JSON.stringify(record)),
    fc.nat(good[key].length).map(length => good[key].slice(0, length)),
    fc.string(),
    fc.constant(null),
  );
  fc.assert(
    fc.property(text, damaged => {
      let decoded;
      try {
        decoded = decodeRecords(Object.entries({...good, [key]: damaged}));
      } catch (error) {
        return void expect([error instanceof NewerFormat, JSON.parse(damaged).format > JSON.parse(good[key]).format]).toEqual([true, true]);
      }
      const {watchpoints, series, seasons, notes, settings, damaged: reported} = decoded.data;
      const opened = {
        watchpoint: watchpoints.get('w1'),
        series: series.get('w1'),
        season: seasons.get('w1'),
        note: notes.get('w1'),
        settings: !reported.some(({kind}) => kind === 'settings') && settings,
      };
      // A changed version of the cell is a change of river, which leaves the old caches behind.
      if (opened.watchpoint?.cellVersion > 0) {
        return;
      }
      expect(Object.keys(opened).filter(kind => !opened[kind] && !key.includes(kind))).toEqual(opened.watchpoint ? [] : ['series', 'season']);
      expect(reported.length).toBe(['watchpoint', 'note', 'settings'].filter(kind => !opened[kind]).length);
      expect(decoded.orphans).toEqual([]);
      const reading = unpackReading(opened.series?.cache);
      if (reading && opened.watchpoint) {
        expect(
          writeBrief(
            {watchpoint: opened.watchpoint, reading, season: seasons.get('w1') ?? null, lastError: opened.series.lastError, now: FETCHED_AT, isSample: false},
            PREFERENCES,
          ),
        ).not.toMatch(/NaN|Infinity|undefined/);
      }
    }),
    {numRuns: 400},
  );
});

test('whatever the packed days hold, they unpack or count as no cache', () => {
  const {cache} = JSON.parse(good['river/series/w1']);
  const days = {start: '2026-11-22', forecastStart: '2026-11-23', discharge: [1, 2], median: [null, 2], p25: [null, 1], p75: [null, 3]};
  fc.assert(
    fc.property(spoiled(days), packed => {
      const reading = unpackReading({...cache, packedDays: JSON.stringify(packed)});
      expect(reading?.timeline.days.filter(day => !Number.isNaN(Date.parse(day.date))).length ?? 2).toBe(2);
    }),
    {numRuns: 600},
  );
});
