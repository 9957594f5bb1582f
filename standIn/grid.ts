import {Point} from 'types/river';

// Written from the provider's grid and not from the app's code, so that a mistake in one shows against the other.
const STEP = 0.05;
const ORIGIN = {lat: -59.975, lon: -180.025};
const COLUMNS = 7200;
const ROWS = 3000;

export interface GridCell {
  column: number;
  row: number;
}

/** The plain nearest cell, or null off the grid. The provider holds the eastern edge rather than wrapping it. */
export const snap = ({lat, lon}: Point): GridCell | null => {
  const row = Math.round((lat - ORIGIN.lat) / STEP);
  return row < 0 || row >= ROWS ? null : {row, column: Math.min(Math.round((lon - ORIGIN.lon) / STEP), COLUMNS - 1)};
};

/** With the float32 noise that real replies carry. */
export const centreOf = ({column, row}: GridCell): Point => {
  const along = (origin: number, index: number) => Number(Math.fround(Math.fround(origin) + Math.fround(index * Math.fround(STEP))).toPrecision(8));
  return {lat: along(ORIGIN.lat, row), lon: along(ORIGIN.lon, column)};
};

export const offset = (from: GridCell, to: GridCell): {east: number; north: number} => ({
  east: ((to.column - from.column + COLUMNS * 1.5) % COLUMNS) - COLUMNS / 2,
  north: to.row - from.row,
});

export const cellKey = ({column, row}: GridCell): string => `${column}/${row}`;
