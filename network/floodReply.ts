import {z} from 'zod';

import {checkReply} from 'network/request';
import {daysBetween} from 'river/days';
import {tidyCell} from 'river/grid';
import {findForecastStart, timelineFromColumns} from 'river/timeline';
import {Failure} from 'types/failure';
import {isoDateSchema, latitudeSchema, MAX_FLOW, Point, Timeline} from 'types/river';
import {roundTo} from 'utils/numbers';

const MAX_DAYS = 400;

// The length is checked first, so an oversized reply is refused without reading its values.
const listOf = <Item extends z.ZodTypeAny>(item: Item) => z.custom(list => Array.isArray(list) && list.length <= MAX_DAYS).pipe(z.array(item));

const columnSchema = listOf(z.number().max(MAX_FLOW).nullable());

// The grid's first column is centred just west of −180.
export const cellLabelSchema = z.object({latitude: latitudeSchema, longitude: z.number().min(-181).max(181)});

const cellSchema = cellLabelSchema.extend({
  daily: z.object({
    time: listOf(isoDateSchema),
    river_discharge: columnSchema,
    river_discharge_median: columnSchema.nullish(),
    river_discharge_p25: columnSchema.nullish(),
    river_discharge_p75: columnSchema.nullish(),
  }),
});

export interface CellReply {
  cell: Point;
  /** Null when the cell has no discharge on any day. */
  timeline: Timeline | null;
}

// The API gives two decimals. Holding to that keeps a speck of float noise from becoming a divisor.
export const readFlow = (value: number | null): number | null => (value === null || value < 0 ? null : roundTo(value, 2));

const readCell = (body: unknown, requestedAt: number): CellReply => {
  const {latitude, longitude, daily} = checkReply(cellSchema, body);
  const start = daily.time[0];
  const rows = daily.time.map(date => daysBetween(start ?? date, date));
  const dayCount = (rows.at(-1) ?? 0) + 1;
  const isAscending = rows.every((row, index) => row > (rows[index - 1] ?? -1));
  if (!start || !isAscending || dayCount > MAX_DAYS || Object.values(daily).some(column => column && column.length !== rows.length)) {
    throw new Failure('garbled');
  }
  // A date that the reply skips becomes a missing day.
  const byDay = (values?: (number | null)[] | null) => {
    const column = new Array<number | null>(dayCount).fill(null);
    rows.forEach((row, index) => (column[row] = readFlow(values?.[index] ?? null)));
    return column;
  };
  const timeline = timelineFromColumns({
    start,
    forecastStart: findForecastStart(start, dayCount, requestedAt),
    discharge: byDay(daily.river_discharge),
    median: byDay(daily.river_discharge_median),
    p25: byDay(daily.river_discharge_p25),
    p75: byDay(daily.river_discharge_p75),
  });
  return {cell: tidyCell({lat: latitude, lon: longitude}), timeline: timeline.days.some(day => day.discharge !== null) ? timeline : null};
};

/** One cell comes as an object, and several as an array in request order. */
export const readCells = (body: unknown, cellCount: number, requestedAt: number): CellReply[] => {
  const cells: unknown[] = Array.isArray(body) ? body : [body];
  if (cells.length !== cellCount) {
    throw new Failure('garbled');
  }
  return cells.map(cell => readCell(cell, requestedAt));
};
