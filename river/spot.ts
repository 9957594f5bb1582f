import {PairProblem} from 'river/angles';
import {readCoordinates} from 'river/coordinates';
import {readMapLink, splitOffLinks} from 'river/mapLinks';
import {Point} from 'types/river';
import {plainNumbers} from 'utils/digits';

export const MAX_SPOT_LENGTH = 2000;
// A message often gives one spot twice, rounded in the text and in full in the link.
const SAME_SPOT_DEGREES = 0.001;

export type SpotProblem = PairProblem | 'several' | 'link_without_point';

export interface Spot {
  point: Point;
  /** What had to be assumed, which the user is told. */
  assumed: 'map_centre' | 'words_ignored' | null;
}

export type SpotReading = Spot | {problem: SpotProblem};

const isSameSpot = (one: Point, other: Point): boolean => Math.max(Math.abs(one.lat - other.lat), Math.abs(one.lon - other.lon)) <= SAME_SPOT_DEGREES;

/** Reads coordinates or a map link from one tidy line. Null means that it holds no part of either, and only then may it leave the device. */
export const readSpot = (line: string): SpotReading | null => {
  const {links, rest} = splitOffLinks(plainNumbers(line));
  const linked = links.map(readMapLink).filter(reading => reading !== null);
  const typed = readCoordinates(rest);
  const spots: Spot[] = [
    ...linked.flatMap(reading => ('point' in reading ? [{point: reading.point, assumed: reading.isMapCentre ? ('map_centre' as const) : null}] : [])),
    ...(typed && 'point' in typed ? [{point: typed.point, assumed: typed.hasWords ? ('words_ignored' as const) : null}] : []),
  ];
  const [spot] = spots;
  if (spot) {
    return spots.every(other => isSameSpot(spot.point, other.point)) ? spot : {problem: 'several'};
  }
  const failed = links.length > 0 ? (linked[0] ?? ({problem: 'link_without_point'} as const)) : typed;
  return failed && 'problem' in failed ? {problem: failed.problem} : null;
};
