import {mean} from 'd3-array';

import {readCells} from 'network/floodReply';
import {throughGate, Turn} from 'network/gate';
import {FLOOD_URL} from 'network/hosts';
import {readPastYears} from 'network/pastYearsReply';
import {costOf} from 'network/quota';
import {getJson} from 'network/request';
import {deriveContext} from 'river/context';
import {FORECAST_DAYS, HISTORY_DAYS} from 'river/days';
import {cellsAround, distanceKm, isFarCell} from 'river/grid';
import {PAST_DATES, PAST_DAY_COUNT, PastFlows} from 'river/season';
import {Failure} from 'types/failure';
import {CellMean, Point, Reading} from 'types/river';

interface Query {
  daily: string[];
  dayCount: number;
  dates: Record<string, string | number>;
  timeLimitMs?: number;
}

// No `timezone` is sent: east of UTC it shifts the values by a day.
const recentDays = (daily: string[], forecastDays: number): Query => ({
  daily,
  dayCount: HISTORY_DAYS + forecastDays,
  dates: {past_days: HISTORY_DAYS, forecast_days: forecastDays},
});

const FULL_WINDOW = recentDays(['river_discharge', 'river_discharge_median', 'river_discharge_p25', 'river_discharge_p75'], FORECAST_DAYS);
const HISTORY_ONLY = recentDays(['river_discharge'], 0);
const PAST_YEARS: Query = {daily: ['river_discharge'], dayCount: PAST_DAY_COUNT, dates: {start_date: PAST_DATES.first, end_date: PAST_DATES.last}, timeLimitMs: 30_000};

export interface CellReading {
  cell: Point;
  /** Null when no river is modeled there. */
  reading: Reading | null;
}

const ask = (points: Point[], {daily, dayCount, dates, timeLimitMs}: Query, turn: Turn): Promise<{body: unknown; requestedAt: number}> =>
  throughGate(costOf(points.length, daily.length, dayCount), turn, async signal => {
    const requestedAt = Date.now();
    const coordinates = {latitude: points.map(point => point.lat).join(), longitude: points.map(point => point.lon).join()};
    return {body: await getJson(FLOOD_URL, {...coordinates, daily: daily.join(), ...dates}, signal, timeLimitMs), requestedAt};
  });

/** A reply belongs to the cell that was asked for. One that names a distant cell may be another river's. */
const checkLabel = (asked: Point, named: Point): void => {
  if (isFarCell(distanceKm(asked, named))) {
    throw new Failure('garbled');
  }
};

/** The nearest cell to each point, in order. */
export const fetchCells = async (points: Point[], turn: Turn): Promise<CellReading[]> => {
  const {body, requestedAt} = await ask(points, FULL_WINDOW, turn);
  const fetchedAt = Date.now();
  return readCells(body, points.length, requestedAt).map(({cell, timeline}) => ({cell, reading: timeline && {fetchedAt, timeline, context: deriveContext(timeline)}}));
};

export const fetchKnownCells = async (cells: Point[], turn: Turn): Promise<CellReading[]> => {
  const readings = await fetchCells(cells, turn);
  readings.forEach(({cell}, index) => checkLabel(cells[index] ?? cell, cell));
  return readings;
};

export const fetchMeansAround = async (centre: Point): Promise<CellMean[]> => {
  const cells = cellsAround(centre);
  if (cells.length === 0) {
    return [];
  }
  const {body, requestedAt} = await ask(cells, HISTORY_ONLY, {priority: 'now'});
  return readCells(body, cells.length, requestedAt).map(({cell, timeline}) => ({cell, meanFlow: mean(timeline?.days ?? [], day => day.discharge) ?? null}));
};

export const fetchPastYears = async (asked: Point): Promise<PastFlows> => {
  const {cell, past} = readPastYears((await ask([asked], PAST_YEARS, {priority: 'season'})).body);
  checkLabel(asked, cell);
  return past;
};
