import {Point} from 'types/river';

export type PairProblem = 'unfinished' | 'unclear' | 'one_direction' | 'same_axis' | 'sign_and_direction' | 'minutes_range' | 'latitude_range' | 'longitude_range';

export type PairReading = {point: Point} | {problem: PairProblem};

interface Angle {
  /** Degrees, then minutes and seconds if given. */
  parts: number[];
  sign?: string;
  direction?: string;
  axis?: string;
  hasUnits: boolean;
  /** It has decimals, units or a direction, so it is no house number or count. */
  isDistinct: boolean;
}

const NUMBER = String.raw`(\d*\.\d+|\d+)`;
const ANGLE = new RegExp(`^(?:(LAT|LON) )?(?:([NSEW]) )?([+-])?${NUMBER}(?: °)?(?: ${NUMBER}(?: ')?(?: ${NUMBER}(?: ")?)?)?(?: ([NSEW]))?$`);
const AXIS_OF: Record<string, string> = {N: 'LAT', S: 'LAT', E: 'LON', W: 'LON'};
// Two angles with a name, a direction and three units each, and a comma.
const MAX_TOKENS = 17;

const readAngle = (tokens: string[]): Angle | null => {
  const text = tokens.join(' ');
  const [, axisName, before, sign, degrees, minutes, seconds, after] = ANGLE.exec(text) ?? [];
  const numbers = [degrees, minutes, seconds].filter(number => number !== undefined);
  const direction = before ?? after;
  const axis = direction ? AXIS_OF[direction] : axisName;
  const isWellFormed = numbers.length > 0 && !(before && after) && !numbers.slice(0, -1).some(number => number.includes('.')) && (axisName ?? axis) === axis;
  return isWellFormed ? {parts: numbers.map(Number), sign, direction, axis, hasUnits: text.includes('°'), isDistinct: /[.°A-Z]/.test(text)} : null;
};

const degreesOf = ({parts: [degrees = 0, minutes = 0, seconds = 0], sign, direction}: Angle): number =>
  (sign === '-' || direction === 'S' || direction === 'W' ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600) || 0;

const hasValidMinutes = ({parts}: Angle): boolean => parts.slice(1).every(part => part < 60);

const readAngles = (first: Angle, second: Angle): PairReading => {
  const [lat, lon] = first.axis === 'LON' ? [degreesOf(second), degreesOf(first)] : [degreesOf(first), degreesOf(second)];
  const checks: [PairProblem, boolean][] = [
    ['one_direction', !first.axis !== !second.axis],
    ['same_axis', first.axis !== undefined && first.axis === second.axis],
    ['sign_and_direction', [first, second].some(({sign, direction}) => sign && direction)],
    ['minutes_range', ![first, second].every(hasValidMinutes)],
    ['latitude_range', Math.abs(lat) > 90],
    ['longitude_range', Math.abs(lon) > 180],
  ];
  const [problem] = checks.find(([, fails]) => fails) ?? [];
  return problem ? {problem} : {point: {lat, lon}};
};

// Bare numbers belong together only when both angles have as many: `2 45.39, 7.1` is not 2°45.39'.
const areAlike = (first: Angle, second: Angle): boolean => first.parts.length === second.parts.length || (first.hasUnits && second.hasUnits);

/** Tries every way to cut the tokens into two angles, and gives a point only if exactly one way makes sense. */
export const readPair = (tokens: string[], isAmongWords: boolean): PairReading => {
  if (tokens.length > MAX_TOKENS) {
    return {problem: 'unclear'};
  }
  const lone = readAngle(tokens);
  if (lone && hasValidMinutes(lone)) {
    return {problem: 'unfinished'};
  }
  const readings = tokens.flatMap((token, cut) => {
    const first = readAngle(tokens.slice(0, cut));
    const second = readAngle(tokens.slice(token === ',' ? cut + 1 : cut));
    return first && second && areAlike(first, second) && (!isAmongWords || (first.isDistinct && second.isDistinct)) ? [readAngles(first, second)] : [];
  });
  const points = readings.filter(reading => 'point' in reading);
  return (points.length > 1 ? undefined : (points[0] ?? readings[0])) ?? {problem: 'unclear'};
};
