import {Place, Point} from 'types/river';
import {firstCharacters, fitsIn, tidyLine} from 'utils/text';

export const QUERY_LENGTH = {min: 2, max: 100};
export const MAX_NAME_LENGTH = 40;

export interface PlaceParts extends Point {
  id: string;
  name: string;
  /** From the widest to the narrowest, with gaps where a level is missing. */
  districts: (string | undefined)[];
  region?: string;
  country?: string;
  countryCode?: string;
}

const joinParts = (parts: (string | undefined)[]): string => [...new Set(parts.map(part => tidyLine(part ?? '')).filter(Boolean))].join(', ');

const labelWith = ({name, region, country}: PlaceParts, ...districts: (string | undefined)[]): string => joinParts([name, ...districts, region, country]);

/** The widest district that no twin shares. Failing that, all in which some twin differs. */
const labelAmong = (place: PlaceParts, twins: PlaceParts[]): string => {
  const telling = place.districts
    .map((district, level) => ({district, unlike: twins.filter(twin => twin.districts[level] !== district).length}))
    .filter(({district, unlike}) => unlike > 0 && labelWith(place, district) !== labelWith(place));
  const own = telling.find(({unlike}) => unlike === twins.length);
  return labelWith(place, ...(own ? [own] : telling.reverse()).map(({district}) => district));
};

/** Results that would share a label also get a district that tells them apart. */
export const labelPlaces = (results: PlaceParts[]): Place[] =>
  results.map(place => {
    const twins = results.filter(other => other !== place && labelWith(other) === labelWith(place));
    return {id: place.id, lat: place.lat, lon: place.lon, label: labelAmong(place, twins)};
  });

export const suggestName = (label: string): string => {
  if (fitsIn(label, MAX_NAME_LENGTH)) {
    return label;
  }
  const lastBreak = label.lastIndexOf(', ');
  return lastBreak > 0 ? suggestName(label.slice(0, lastBreak)) : firstCharacters(label, MAX_NAME_LENGTH).trim();
};
