import {Place, Point} from 'types/river';
import {firstCharacters, fitsIn, tidyLine} from 'utils/text';

export const QUERY_LENGTH = {min: 2, max: 100};
export const MAX_NAME_LENGTH = 40;

export interface PlaceParts extends Point {
  id: string;
  name: string;
  district?: string;
  region?: string;
  country?: string;
}

const joinParts = (parts: (string | undefined)[]): string => [...new Set(parts.map(part => tidyLine(part ?? '')).filter(Boolean))].join(', ');

/** Results that would share a label also get their district. */
export const labelPlaces = (results: PlaceParts[]): Place[] => {
  const plainLabels = results.map(({name, region, country}) => joinParts([name, region, country]));
  return results.map(({id, lat, lon, name, district, region, country}, index) => {
    const hasTwin = plainLabels.filter(label => label === plainLabels[index]).length > 1;
    return {id, lat, lon, label: joinParts([name, hasTwin ? district : undefined, region, country])};
  });
};

export const suggestName = (label: string): string => {
  if (fitsIn(label, MAX_NAME_LENGTH)) {
    return label;
  }
  const lastBreak = label.lastIndexOf(', ');
  return lastBreak > 0 ? suggestName(label.slice(0, lastBreak)) : firstCharacters(label, MAX_NAME_LENGTH).trim();
};

/** A second try for a query that found nothing. The API wants a comma before a region, and misses some abbreviations. */
export const rephraseQuery = (query: string): string | null => {
  const [beforeComma = ''] = query.split(',');
  const rephrased = query.includes(',') ? beforeComma.trim() : query.replace(/ (\S+)$/, (_, lastWord: string) => (lastWord.length <= 2 ? '' : `, ${lastWord}`));
  return rephrased !== query && rephrased.length >= QUERY_LENGTH.min ? rephrased : null;
};
