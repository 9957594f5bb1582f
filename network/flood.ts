import {mean} from 'd3-array';

import {CellReply, readCells} from 'network/floodReply';
import {FLOOD_URL} from 'network/hosts';
import {CELL_COST, spendQuota} from 'network/quota';
import {getJson} from 'network/request';
import {deriveContext} from 'river/context';
import {FORECAST_DAYS, HISTORY_DAYS} from 'river/days';
import {cellsAround} from 'river/grid';
import {CellMean, Point, Reading} from 'types/river';

// No `timezone` is sent: east of UTC it shifts the values by a day.
const FULL_WINDOW = {daily: 'river_discharge,river_discharge_median,river_discharge_p25,river_discharge_p75', past_days: HISTORY_DAYS, forecast_days: FORECAST_DAYS};
const HISTORY_ONLY = {daily: 'river_discharge', past_days: HISTORY_DAYS, forecast_days: 0};

export interface CellReading {
  cell: Point;
  /** Null when no river is modeled there. */
  reading: Reading | null;
}

const requestCells = async (points: Point[], window: typeof FULL_WINDOW, cellCost: number, signal?: AbortSignal): Promise<CellReply[]> => {
  const requestedAt = Date.now();
  const coordinates = {latitude: points.map(point => point.lat).join(), longitude: points.map(point => point.lon).join()};
  const body = await getJson(FLOOD_URL, {...coordinates, ...window}, signal);
  spendQuota(points.length * cellCost);
  return readCells(body, points.length, requestedAt);
};

/** The nearest cell to each point, in order. */
export const fetchCells = async (points: Point[], signal?: AbortSignal): Promise<CellReading[]> => {
  const replies = await requestCells(points, FULL_WINDOW, CELL_COST.full, signal);
  const fetchedAt = Date.now();
  return replies.map(({cell, timeline}) => ({cell, reading: timeline && {fetchedAt, timeline, context: deriveContext(timeline)}}));
};

export const fetchMeansAround = async (centre: Point): Promise<CellMean[]> => {
  const replies = await requestCells(cellsAround(centre), HISTORY_ONLY, CELL_COST.dischargeOnly);
  return replies.map(({cell, timeline}) => ({cell, meanFlow: mean(timeline?.days ?? [], day => day.discharge) ?? null}));
};
