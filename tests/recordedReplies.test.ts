import {screen} from '@testing-library/react-native';
import {range, rollup} from 'd3-array';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

import {deriveContext} from 'river/context';
import {daysBetween, shiftDay} from 'river/days';
import {highestComing} from 'river/outlook';
import {suggestName} from 'river/places';
import {findFlowChange} from 'river/riverCheck';
import {usualOn, PAST_DAY_COUNT} from 'river/season';
import {standingOf} from 'river/standing';
import {dayOn, timelineFromColumns} from 'river/timeline';
import {sampleCell, sampleWatchpoint, scriptedReading, seasonFrom} from 'tests/sampleData';
import {phone, START} from 'tests/support/phone';
import {dragTo, openDetail, press, review, seasonText, tap, textOf} from 'tests/support/user';
import {notation, PREFERENCES} from 'tests/support/words';
import {explainBand} from 'wording/bands';
import {writeBrief} from 'wording/brief';

// Real replies, recorded by other people and not part of this project. `.ci/run` sets this when it finds them.
const FOLDER = process.env.RECORDED_REPLIES;

const recorded = name => readFileSync(join(FOLDER, name), 'utf8');
const serve = (name, scope) => phone.standIn.misbehave({status: 200, body: recorded(name)}, {times: 1, ...scope});

const fetchRecorded = async (name, cellCount = 1) => {
  await phone.boot();
  serve(`flood/${name}`);
  return phone.module('network/flood').fetchCells(
    range(cellCount).map(() => ({lat: 4, lon: 103})),
    {priority: 'now'},
  );
};

const searchRecorded = async name => {
  await phone.boot();
  serve(`geocoding/${name}`);
  return (await phone.module('network/geocoding').searchPlaces('Anywhere')).places;
};

(FOLDER ? describe : describe.skip)('recorded replies', () => {
  test('the Kemaman rise gives its known figures', async () => {
    const [{cell, reading}] = await fetchRecorded('kemaman-92past-30fc-stats.json');
    expect(cell).toEqual({lat: 4.225, lon: 103.375});
    expect(reading.context).toMatchObject({latest: 468.89, latestDate: '2026-11-22', baselineMedian: expect.closeTo(121.04, 1), band: 'high_relative'});
    expect(highestComing(reading.timeline, '2026-11-23')).toMatchObject({flow: 492.17, date: '2026-11-24'});
    expect(dayOn(reading.timeline, '2026-11-29')).toMatchObject({median: 362.92, p25: 332.05, p75: 416.87});
    expect(dayOn(reading.timeline, '2026-12-22')).toMatchObject({median: 157.12, p25: 102.28, p75: 227.32});
  });

  test('through the screens: the null coast at Kemaman, then the river one cell inland', async () => {
    await phone.launch();
    await review('Kemaman');
    serve('flood/kemaman-coast-92past-30fc-all-null.json');
    await press('Fetch river cell');
    const [river] = await screen.findAllByTestId('nearby-flow');
    expect(textOf('cell-card')).toMatch(/No modeled river here.*4\.225, 103\.425 · 1\.6 km/);
    serve('flood/kemaman-92past-30fc-stats.json');
    await tap(river);
    await press('Save');
    expect(textOf(await screen.findByTestId('context-card'))).toContain(
      'High relative Latest 469 m³/s 22 Nov Recent median 121 m³/s last 92 days Of median 387% 1 day +134% 3 days +140%',
    );
    expect(textOf('headline')).toMatch(
      /^469 m³\/s.*387% of its recent median.*After a dip, forecast to be near this level until 26 Nov, then fall to about 135 m³\/s by 19 Dec, which is much less certain\.$/,
    );
    await dragTo(1);
    expect(textOf('ribbon-readout')).toMatch(/157 m³\/s.*102–227/);
  });

  test('the two Kemaman recordings, two days and a revision apart, are the same river, and its neighbour is not', async () => {
    const [earlier, later, neighbour] = [
      await fetchRecorded('kemaman-31past-30fc-two-days-earlier.json'),
      await fetchRecorded('kemaman-92past-30fc-stats.json'),
      await fetchRecorded('kemaman-offchannel-61past-7fc.excerpt.json'),
    ].map(([{reading}]) => reading.timeline);
    expect([findFlowChange(earlier, later), findFlowChange(later, neighbour)?.state]).toEqual([null, 'flow_changed']);
  });

  test('the 320 windows of a stream that dries fall into their known bands', () => {
    const {time, river_discharge: flows} = JSON.parse(recorded('flood/izmir-ephemeral-13-months.excerpt.json')).daily;
    const contexts = range(flows.length - 91).map(from =>
      deriveContext(timelineFromColumns({start: time[from], forecastStart: '2030-01-01', discharge: flows.slice(from, from + 92), median: [], p25: [], p75: []})),
    );
    expect(contexts.filter(context => context.baselineMedian === 0)).toHaveLength(190);
    const counts = rollup(
      contexts,
      group => group.length,
      context => context.band,
    );
    expect(Object.fromEntries(counts)).toEqual({steady: 246, changing: 46, rising: 6, high_relative: 22});
  });

  test('no window of the stream that dries is said to stay at zero, or not to change, across a day that differs', () => {
    const flows = JSON.parse(recorded('flood/izmir-ephemeral-13-months.excerpt.json')).daily.river_discharge;
    const windows = range(flows.length - 91).map(from => flows.slice(from, from + 92));
    const saysConstant = history => /stayed at zero|did not change/.test(explainBand(scriptedReading({history}, START), '2026-11-23', notation));
    expect(windows.map(saysConstant)).toEqual(windows.map(history => new Set(history.slice(-4)).size === 1));
  });

  describe('Sabará', () => {
    const START_DATE = '1997-01-01';
    const sabara = () =>
      recorded('years/sabara-1997-2026.csv')
        .trim()
        .split('\n')
        .slice(1)
        .map(line => Number(line.split(',')[1]));
    const season = () => seasonFrom({start: START_DATE, flows: sabara().slice(0, PAST_DAY_COUNT)}, 0);

    test.each([
      ['2023-01-09', [0.8, 1.4, 10.27, 19.17], /^32\.3 m³\/s.*High relative.*712%.* Much above usual for 9 Jan \(1\.40–10\.3 m³\/s\)\. Over the yearly peak of 23 of 26 years\./],
      ['2024-02-29', [0.95, 1.25, 4.83, 9.74], /^3\.16 m³\/s.*Changing.* Usual for 29 Feb \(1\.25–4\.83 m³\/s\)\. Forecast/],
      ['2024-08-15', [0.36, 0.52, 0.81, 0.95], /^0\.46 m³\/s.*Steady.* Below usual for 15 Aug \(0\.52–0\.81 m³\/s\)\. Forecast/],
      ['2025-11-30', [0.8, 1.29, 4.07, 5.92], /^0\.56 m³\/s.*High relative.*165%.* Much below usual for 30 Nov \(1\.29–4\.07 m³\/s\)\. High against its recent median, but not/],
      ['2026-03-12', [1.12, 1.34, 5.49, 10.39], /^7\.93 m³\/s.*High relative.*183%.* Above usual for 12 Mar \(1\.34–5\.49 m³\/s\)\. Forecast/],
      ['2026-03-27', [1.03, 1.25, 3.78, 5.57], /^7\.09 m³\/s.*Changing.*99%.* Much above usual for 27 Mar \(1\.25–3\.78 m³\/s\)\. High for the season, but its/],
    ])('on %s has its known percentiles, and Detail gives its standing', async (date, percentiles, headline) => {
      expect(Object.values(usualOn(season(), date))).toEqual(percentiles);
      phone.elapsed = Date.parse(`${shiftDay(date, 1)}T12:00Z`) - START;
      const history = sabara().slice(0, daysBetween(START_DATE, date) + 1);
      phone.standIn.script(sampleCell(0), {history});
      phone.store([{reading: scriptedReading({history: history.slice(-92)}, Date.now()), season: null}]);
      await phone.launch();
      await openDetail();
      await seasonText();
      expect(textOf('headline')).toMatch(headline);
    });

    test('its 1,216 days since 2022 fall into their known standings', () => {
      const past = season();
      const counts = rollup(
        sabara().slice(PAST_DAY_COUNT).entries(),
        group => group.length,
        ([row, flow]) => standingOf(flow, usualOn(past, shiftDay('2023-01-01', row))),
      );
      expect(Object.fromEntries(counts)).toEqual({much_above: 46, above: 86, usual: 497, below: 425, much_below: 162});
    });
  });

  test('every flood reply is read and makes a clean brief, but for the one that is null and the one that is too long', async () => {
    const unread = {};
    for (const name of readdirSync(join(FOLDER, 'flood'))) {
      const cells = await fetchRecorded(name, [JSON.parse(recorded(`flood/${name}`))].flat().length).catch(error => [{failure: error.kind}]);
      for (const {reading, failure = 'no river'} of cells) {
        if (reading) {
          expect(writeBrief({watchpoint: sampleWatchpoint(0), reading, season: null, lastError: null, now: START, isSample: false}, PREFERENCES)).not.toMatch(
            /NaN|Infinity|undefined|null/,
          );
        } else {
          unread[name] = failure;
        }
      }
    }
    expect(unread).toEqual({'izmir-ephemeral-13-months.excerpt.json': 'garbled', 'kemaman-coast-92past-30fc-all-null.json': 'no river'});
  });

  test('every search reply is read, with names that fit', async () => {
    for (const name of readdirSync(join(FOLDER, 'geocoding'))) {
      const places = await searchRecorded(name);
      expect(places).toHaveLength(Math.min(10, JSON.parse(recorded(`geocoding/${name}`)).results?.length ?? 0));
      expect(places.filter(({label}) => suggestName(label).length > 40 || /undefined|, ,/.test(label))).toEqual([]);
    }
    expect((await searchRecorded('anchorage-duplicate-labels.json')).slice(3).map(place => place.label)).toEqual([
      'Anchorage, Anne Arundel, Maryland, United States',
      'Anchorage, Talbot, Maryland, United States',
    ]);
  });
});
