import {range} from 'd3-array';
import {millisecondsInDay} from 'date-fns/constants';

import {deriveContext} from 'river/context';
import {FORECAST_DAYS, HISTORY_DAYS, modelDay, shiftDay} from 'river/days';
import {tidyCell} from 'river/grid';
import {DAYS_IN_YEAR, packRanges, PAST_DATES, PAST_DAY_COUNT, PastFlows, rangeForDay, yearlyPeaks} from 'river/season';
import {timelineFromColumns} from 'river/timeline';
import {DayFlows, generateRiver, River, Script, scriptRiver} from 'standIn/rivers';
import {recordKey, SETTINGS_KEY} from 'store/keys';
import {encodeRecord} from 'store/records';
import {freshSeries} from 'store/series';
import {DEFAULT_SETTINGS} from 'store/state';
import {Marker, Season, Settings, Watchpoint} from 'types/records';
import {Point, Reading} from 'types/river';

/** `days(91, 100)` is 91 days at 100 m³/s. */
export const days = (count: number, flow: number | null): (number | null)[] => new Array<number | null>(count).fill(flow);

/** A history whose median is 100, so that its latest value is also its percent. */
export const endingAt = (latest: number): Script => ({history: [...days(91, 100), latest]});

const readRiver = (river: River, historyDays: number, fetchedAt: number): Reading => {
  const flows = range(-historyDays, FORECAST_DAYS).map(river);
  const column = (name: keyof DayFlows) => flows.map(day => day[name] && Number(day[name].toFixed(2)));
  const forecastStart = modelDay(fetchedAt);
  const timeline = timelineFromColumns({
    start: shiftDay(forecastStart, -historyDays),
    forecastStart,
    discharge: column('discharge'),
    median: column('median'),
    p25: column('p25'),
    p75: column('p75'),
  });
  return {fetchedAt, timeline, context: deriveContext(timeline)};
};

export const scriptedReading = (script: Script, fetchedAt: number): Reading => readRiver(scriptRiver(script), script.history.length, fetchedAt);

export const generatedReading = (size: number, seed: number, fetchedAt: number): Reading =>
  readRiver(generateRiver(size, seed, Math.floor(fetchedAt / millisecondsInDay)), HISTORY_DAYS, fetchedAt);

export const seasonFrom = (past: PastFlows, fetchedAt: number): Season => ({
  fetchedAt,
  yearlyPeaks: yearlyPeaks(past),
  packedRanges: packRanges(range(DAYS_IN_YEAR).map(day => rangeForDay(past, day))),
});

export const generatedSeason = (size: number, seed: number, fetchedAt: number): Season => {
  const river = generateRiver(size, seed, Date.parse(PAST_DATES.first) / millisecondsInDay);
  return seasonFrom({start: PAST_DATES.first, flows: range(PAST_DAY_COUNT).map(day => river(day).discharge)}, fetchedAt);
};

/** The same percentiles on every date, and no yearly peaks. */
export const flatSeason = ([p10, p25, p75, p90]: [number, number, number, number], fetchedAt: number): Season => ({
  fetchedAt,
  yearlyPeaks: [],
  packedRanges: packRanges(range(DAYS_IN_YEAR).map(() => ({p10, p25, p75, p90}))),
});

/** Cell centres far from the stand-in's towns, one for each sample watchpoint. */
export const sampleCell = (index: number): Point => tidyCell({lat: 55.025 + (Math.floor(index / 20) % 20) * 0.5, lon: 60.025 + (index % 20) * 0.5 + Math.floor(index / 400) * 10});

export const sampleMarker = (changes: Partial<Marker> = {}): Marker => ({
  pct: 150,
  direction: 'above',
  notify: true,
  lastSide: 'below',
  lastSideDate: null,
  lastNotifiedAt: null,
  pending: null,
  ...changes,
});

export const sampleWatchpoint = (index: number, changes: Partial<Watchpoint> = {}): Watchpoint => {
  const {lat, lon} = sampleCell(index);
  return {
    id: `w${index + 1}`,
    name: `Reach ${index + 1}`,
    placeLabel: `Sample town ${index + 1}`,
    placeLat: lat + 0.01,
    placeLon: lon,
    cellLat: lat,
    cellLon: lon,
    cellDistanceKm: 1.11,
    cellVersion: 0,
    riverCheck: {state: 'settled'},
    createdAt: index,
    compareSlot: null,
    marker: null,
    ...changes,
  };
};

export interface Sample extends Partial<Watchpoint> {
  reading?: Reading;
  /** By default the cell has no past years. With null, they have not been fetched. */
  season?: Season | null;
  note?: string;
}

/** Storage as it would be with these watchpoints saved. They get the ids w1, w2 and so on. */
export const sampleStorage = (samples: Sample[], settings?: Partial<Settings>): Record<string, string> => {
  const entries = samples.flatMap(
    ({reading = scriptedReading(endingAt(100), Date.now()), season = {fetchedAt: reading.fetchedAt, yearlyPeaks: [], packedRanges: ''}, note, ...changes}, index) => {
      const watchpoint = sampleWatchpoint(index, changes);
      const records = {watchpoint, series: freshSeries(reading), season, note: note === undefined ? undefined : {text: note, updatedAt: reading.fetchedAt}};
      return (['watchpoint', 'series', 'season', 'note'] as const).flatMap((kind): [string, string][] => {
        const record = records[kind];
        return record ? [[recordKey(kind, watchpoint), encodeRecord(kind, record)]] : [];
      });
    },
  );
  if (settings) {
    entries.push([SETTINGS_KEY, encodeRecord('settings', {...DEFAULT_SETTINGS, checksWorkedAt: Date.now(), ...settings})]);
  }
  return Object.fromEntries(entries);
};
