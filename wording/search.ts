import {QualifiedTown} from 'river/qualifiers';
import {MAX_SPOT_LENGTH, readSpot, Spot, SpotProblem} from 'river/spot';
import {Point} from 'types/river';
import {tidyLine} from 'utils/text';
import {querySchema} from 'wording/inputs';

const EXAMPLE = '45.3912,\u00a0\u2212122.2361';

export const SEARCH_HINT = 'A town on the river, coordinates or a map link. Rivers and bridges are not listed by name.';

export const NO_PLACES = 'No places found, try a nearby town or landmark.';

export const TRY_COORDINATES = 'For any other spot, copy its coordinates or link from a map and paste them above.';

const SPOT_PROBLEMS: Record<SpotProblem, string> = {
  unfinished: `Coordinates need a latitude and a longitude, such as ${EXAMPLE}.`,
  unclear: `These numbers do not read as one latitude and one longitude. Write them like ${EXAMPLE}.`,
  several: 'This text holds more than one spot. Keep only the one you want.',
  one_direction: 'Give both directions (N or S, and E or W), or neither.',
  same_axis: 'One coordinate must be N or S, and the other E or W.',
  sign_and_direction: 'Use a sign or a direction (N, S, E, W), not both.',
  minutes_range: 'Minutes and seconds must be under 60.',
  latitude_range: 'Latitude comes first and is at most 90.',
  longitude_range: 'Longitude is at most 180.',
  link_without_point: 'This link has no coordinates that the app can read, and it is not opened. Copy the coordinates from the map instead.',
};

export const ASSUMPTIONS: Record<NonNullable<Spot['assumed']>, string> = {
  map_centre: 'No pin could be read from this link, so this is the centre of its map.',
  words_ignored: 'Only the coordinates were read, not the words around them.',
};

/** In words, so that a lost minus sign is noticed. */
export const describeHemispheres = ({lat, lon}: Point): string => `${lat < 0 ? 'South' : 'North'} of the equator, ${lon < 0 ? 'west' : 'east'} of Greenwich`;

export const describeWidening = (query: string, {town, qualifier, hasMatch}: QualifiedTown & {hasMatch: boolean}): string => {
  const order = hasMatch ? `, with those in “${qualifier}” first` : `, though none matches “${qualifier}”`;
  return `Nothing matched “${query}”. Showing results for “${town}”${qualifier === '' ? '' : order}.`;
};

interface SearchText {
  /** The only text that goes to the geocoder. */
  query?: string;
  spot?: Spot;
  /** Why there is neither. */
  message?: string;
  /** More typing may be all that it needs. */
  isUnfinished?: boolean;
}

export const readSearchText = (text: string): SearchText => {
  const line = tidyLine(text);
  const reading = line.length > MAX_SPOT_LENGTH ? null : readSpot(line);
  if (reading) {
    return 'point' in reading ? {spot: reading} : {message: SPOT_PROBLEMS[reading.problem], isUnfinished: reading.problem === 'unfinished'};
  }
  const {data: query, error} = querySchema.safeParse(line);
  return {query, message: error?.issues[0]?.message, isUnfinished: line === ''};
};
