import {screen} from '@testing-library/react-native';
import {range, rollup} from 'd3-array';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

import {deriveContext} from 'river/context';
import {findForecastPeak} from 'river/outlook';
import {suggestName} from 'river/places';
import {dayOn, timelineFromColumns} from 'river/timeline';
import {sampleWatchpoint} from 'tests/sampleData';
import {phone, START} from 'tests/support/phone';
import {dragTo, press, review, tap, textOf} from 'tests/support/user';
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
    expect(findForecastPeak(reading, '2026-11-23')).toMatchObject({flow: 492.17, date: '2026-11-24'});
    expect(dayOn(reading.timeline, '2026-11-29')).toMatchObject({median: 362.92, p25: 332.05, p75: 416.87});
    expect(dayOn(reading.timeline, '2026-12-22')).toMatchObject({median: 157.12, p25: 102.28, p75: 227.32});
  });

  test('through the screens: the null coast at Kemaman, then the river one cell inland', async () => {
    await phone.launch();
    await review('Kemaman');
    serve('flood/kemaman-coast-92past-30fc-all-null.json');
    await press('Fetch river cell');
    const [river] = await screen.findAllByTestId('nearby-flow');
    expect(textOf('cell-card')).toContain('4.225, 103.425 From the place 1.6 km No modeled river here');
    serve('flood/kemaman-92past-30fc-stats.json');
    await tap(river);
    await press('Save');
    expect(textOf(await screen.findByTestId('context-card'))).toContain(
      'High relative Latest 469 m³/s 22 Nov Median 121 m³/s last 92 days Of median 387% 1 day +134% 3 days +140%',
    );
    await dragTo(1);
    expect(textOf('ribbon-readout')).toMatch(/157 m³\/s.*102–227/);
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

  test('every flood reply is read and makes a clean brief, but for the one that is null and the one that is too long', async () => {
    const unread = {};
    for (const name of readdirSync(join(FOLDER, 'flood'))) {
      const cells = await fetchRecorded(name, [JSON.parse(recorded(`flood/${name}`))].flat().length).catch(error => [{failure: error.kind}]);
      for (const {reading, failure = 'no river'} of cells) {
        if (reading) {
          expect(writeBrief({watchpoint: sampleWatchpoint(0), reading, lastError: null, now: START, isSample: false})).not.toMatch(/NaN|Infinity|undefined|null/);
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
