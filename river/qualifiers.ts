import {ABBREVIATIONS} from 'river/abbreviations';
import {PlaceParts, QUERY_LENGTH} from 'river/places';

// Each costs a request.
const MAX_SPLITS = 3;
// Anything shorter is read as an abbreviation, not as the start of a name.
const MIN_NAME_START = 3;

/** `Dover NH` as the town, and the region or country that narrows it. */
export interface QualifiedTown {
  town: string;
  qualifier: string;
}

const fold = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\p{M}.]/gu, '')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

const SHORT_FORMS = new Map(Object.entries(ABBREVIATIONS).map(([name, shortForms]) => [fold(name), shortForms.map(fold)]));
const KNOWN_NAMES = new Set([...SHORT_FORMS].flat(2));

/** Where the last name starts: a known one of several words, or else the last word. */
const lastNameAt = (words: string[]): number => {
  const known = words.findIndex((_, at) => at > 0 && KNOWN_NAMES.has(fold(words.slice(at).join(' '))));
  return known > 0 ? known : words.length - 1;
};

const splitAtWords = (words: string[], end = words.length): QualifiedTown[] => {
  const cut = lastNameAt(words.slice(0, end));
  return cut < 1 ? [] : [{town: words.slice(0, cut).join(' '), qualifier: words.slice(cut).join(' ')}, ...splitAtWords(words, cut)];
};

/** The ways to read a query as a town and its qualifier, the likeliest first. A comma leaves only one. */
export const splitQuery = (query: string): QualifiedTown[] => {
  const [town = '', ...rest] = query.split(',');
  const splits = rest.length > 0 ? [{town: town.trim(), qualifier: rest.join(',').trim()}] : splitAtWords(query.split(' '));
  return splits.filter(split => split.town.length >= QUERY_LENGTH.min).slice(0, MAX_SPLITS);
};

/** What is left of a qualifier once the place's own names are taken out. The last may be half typed. */
const unexplained = ({districts, region, country, countryCode}: PlaceParts, qualifier: string): string => {
  const names = [...districts, region, country, countryCode]
    .map(name => fold(name ?? ''))
    .flatMap(name => [name, ...(SHORT_FORMS.get(name) ?? [])])
    .sort((one, other) => other.length - one.length);
  const rest = names.reduce((left, name) => (name ? left.replace(` ${name} `, ' ') : left), ` ${fold(qualifier)} `).trim();
  return rest.length >= MIN_NAME_START && names.some(name => name.startsWith(rest)) ? '' : rest;
};

/** The best matches first, and otherwise the geocoder's order. */
export const rankByQualifier = (places: PlaceParts[], qualifier: string): {ranked: PlaceParts[]; hasMatch: boolean} => {
  const scored = places
    .map((place, index) => ({place, index, missed: unexplained(place, qualifier).length}))
    .sort((one, other) => one.missed - other.missed || one.index - other.index);
  return {ranked: scored.map(({place}) => place), hasMatch: scored[0]?.missed === 0};
};
