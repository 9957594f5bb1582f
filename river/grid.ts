import {distance} from '@turf/distance';
import {cross} from 'd3-array';

import {reaches} from 'river/thresholds';
import {Point} from 'types/river';
import {roundTo} from 'utils/numbers';

const GRID_STEP = 0.05;
const GRID_LATITUDES = {south: -60, north: 90};
const STEPS_AROUND = [-2, -1, 0, 1, 2];
export const FAR_CELL_KM = 5;

/** Drops float32 noise, and wraps at the date line, since the API refuses a longitude beyond ±180. */
export const tidyCell = ({lat, lon}: Point): Point => ({lat: roundTo(lat, 3), lon: roundTo(Math.abs(lon) > 180 ? lon - Math.sign(lon) * 360 : lon, 3)});

export const isSameCell = (a: Point, b: Point): boolean => a.lat === b.lat && a.lon === b.lon;

/** Whether the place lies in the cell's square, give or take the rounding of its label. */
export const isNearestCell = (place: Point, cell: Point): boolean => {
  const east = Math.abs(place.lon - cell.lon);
  return Math.max(Math.abs(place.lat - cell.lat), Math.min(east, 360 - east)) <= GRID_STEP / 2 + 0.001;
};

export const distanceKm = (from: Point, to: Point): number => distance([from.lon, from.lat], [to.lon, to.lat]);

export const isFarCell = (km: number): boolean => !reaches(FAR_CELL_KM, km);

/** The 5×5 cells around a centre, less any off the grid: one bad coordinate fails a whole request. */
export const cellsAround = (centre: Point): Point[] =>
  cross(STEPS_AROUND, STEPS_AROUND, (north, east) => tidyCell({lat: centre.lat + north * GRID_STEP, lon: centre.lon + east * GRID_STEP})).filter(
    ({lat}) => lat > GRID_LATITUDES.south && lat < GRID_LATITUDES.north,
  );
