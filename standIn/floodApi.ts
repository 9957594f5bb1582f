import {range} from 'd3-array';
import {millisecondsInDay} from 'date-fns/constants';

import {cellKey, centreOf, GridCell, offset, snap} from 'standIn/grid';
import {FAR_CELL, FAR_CELL_TOWN, TOWNS} from 'standIn/places';
import {json, refusal, Reply} from 'standIn/reply';
import {DayFlows, generateRiver, NO_VALUES, noise, River, withPastRank} from 'standIn/rivers';
import {Point} from 'types/river';

const VARIABLES: Record<string, keyof DayFlows> = {river_discharge: 'discharge', river_discharge_median: 'median', river_discharge_p25: 'p25', river_discharge_p75: 'p75'};
const TERRAIN_REACH = 4;

export interface World {
  now: number;
  /** Rivers that a test has set, by cell. */
  scripted: Map<string, River>;
}

export const cellFor = (point: Point): GridCell | null => snap(point.lat === FAR_CELL_TOWN.latitude && point.lon === FAR_CELL_TOWN.longitude ? FAR_CELL : point);

const riverIn = (cell: GridCell, today: number): River => {
  const seed = noise(cell.column, cell.row);
  for (const [index, {latitude, longitude, terrain, pastRank}] of TOWNS.entries()) {
    const {east, north} = offset(snap({lat: latitude, lon: longitude}) ?? cell, cell);
    if (Math.abs(east) <= TERRAIN_REACH && Math.abs(north) <= TERRAIN_REACH) {
      const size = terrain?.(east, north);
      // Cells near one town share its weather.
      const river = generateRiver(size ?? 0.05 + seed * 0.5, index + 1, today);
      return size === null ? () => NO_VALUES : size && pastRank !== undefined ? withPastRank(river, pastRank) : river;
    }
  }
  return generateRiver(10 ** (seed * 4), seed * 1000, today);
};

const readNumbers = (text: string | null) => (text ? text.split(',').map(Number) : []);

const dayNumber = (instant: number) => Math.floor(instant / millisecondsInDay);

/** Counted from today. */
const readDays = (params: URLSearchParams, today: number): number[] => {
  const [start, end] = ['start_date', 'end_date'].map(name => dayNumber(Date.parse(params.get(name) ?? '')) - today);
  return params.has('start_date') ? range(start ?? 0, (end ?? 0) + 1) : range(-Number(params.get('past_days') ?? 0), Number(params.get('forecast_days') ?? 92));
};

const readRequest = (params: URLSearchParams, today = 0) => ({
  latitudes: readNumbers(params.get('latitude')),
  longitudes: readNumbers(params.get('longitude')),
  variables: params.get('daily')?.split(',') ?? [],
  days: readDays(params, today),
});

/** How many calls the provider counts this request as. */
export const costOf = (params: URLSearchParams): number => {
  const {latitudes, variables, days} = readRequest(params);
  return latitudes.length * Math.max(1, (variables.length / 10) * (days.length / 14));
};

export const answerFlood = (params: URLSearchParams, {now, scripted}: World): Reply => {
  const today = dayNumber(now);
  const {latitudes, longitudes, variables, days} = readRequest(params, today);
  const points = latitudes.map((lat, index) => ({lat, lon: longitudes[index] ?? NaN}));
  if (points.length === 0 || latitudes.length !== longitudes.length || !points.every(({lat, lon}) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) {
    return refusal(400, 'Latitude must be in range of -90 to 90°, and longitude of -180 to 180°.');
  }
  if (!variables.every(variable => variable in VARIABLES)) {
    return refusal(400, 'Unknown daily variable.');
  }
  if (params.has('start_date') && (params.has('past_days') || params.has('forecast_days'))) {
    return refusal(400, 'Dates cannot be combined with past_days or forecast_days.');
  }
  const cells = points.flatMap(point => cellFor(point) ?? []);
  if (cells.length < points.length) {
    return refusal(400, 'No data is available for this location');
  }
  const time = days.map(day => new Date((today + day) * millisecondsInDay).toISOString().slice(0, 10));
  const replies = cells.map((cell, index) => {
    const flows = days.map(scripted.get(cellKey(cell)) ?? riverIn(cell, today));
    const column = (variable: string) => flows.map(day => day[VARIABLES[variable] ?? 'discharge']).map(flow => flow && Number(flow.toFixed(2)));
    const {lat, lon} = centreOf(cell);
    return {
      latitude: lat,
      longitude: lon,
      utc_offset_seconds: 0,
      timezone: 'GMT',
      ...(index > 0 && {location_id: index}),
      daily: {time, ...Object.fromEntries(variables.map(variable => [variable, column(variable)]))},
    };
  });
  return json(replies.length === 1 ? replies[0] : replies);
};
