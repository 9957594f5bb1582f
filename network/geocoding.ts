import {z} from 'zod';

import {GEOCODING_URL} from 'network/hosts';
import {checkReply, getJson} from 'network/request';
import {labelPlaces, PlaceParts} from 'river/places';
import {QualifiedTown, rankByQualifier, splitQuery} from 'river/qualifiers';
import {Place} from 'types/river';
import {hasPiledMarks, isBlank} from 'utils/text';

const MAX_SHOWN = 10;
const MAX_NAMESAKES = 100;
// In UTF-16 units. The longest names in real use are shorter.
const MAX_PART_SIZE = 200;

const isShowable = (text: string): boolean => text.length <= MAX_PART_SIZE && !hasPiledMarks(text) && !isBlank(text);

/** A label does without a part that cannot be shown. */
const partSchema = z
  .string()
  .nullish()
  .transform(part => (part && isShowable(part) ? part : undefined));

// The API leaves out every empty or zero field, a latitude or longitude of 0 included.
const resultSchema = z.object({
  id: z.number().optional(),
  name: z.string().refine(isShowable),
  admin1: partSchema,
  admin2: partSchema,
  admin3: partSchema,
  admin4: partSchema,
  country: partSchema,
  country_code: partSchema,
  latitude: z.number().min(-90).max(90).default(0),
  longitude: z.number().min(-180).max(180).default(0),
});

const replySchema = z.object({results: z.array(resultSchema).default([]), error: z.literal(false).optional()});

export const readPlaces = (body: unknown): PlaceParts[] =>
  checkReply(replySchema, body)
    .results.slice(0, MAX_NAMESAKES)
    .map((result, index) => ({
      id: String(result.id ?? index),
      name: result.name,
      districts: [result.admin2, result.admin3, result.admin4],
      region: result.admin1,
      country: result.country ?? result.country_code,
      countryCode: result.country_code,
      lat: result.latitude,
      lon: result.longitude,
    }));

const requestPlaces = async (name: string, count: number, signal?: AbortSignal): Promise<PlaceParts[]> =>
  readPlaces(await getJson(GEOCODING_URL, {name, count, language: 'en', format: 'json'}, signal));

const shown = (results: PlaceParts[]): Place[] => labelPlaces(results.slice(0, MAX_SHOWN));

export interface PlaceSearch {
  places: Place[];
  /** Set when the query found nothing, and these are the results for its town alone. */
  widened: (QualifiedTown & {hasMatch: boolean}) | null;
}

/** The API misses abbreviations and a qualifier with no comma, and may apply one only to its first ten results. So the matching is done here. */
const searchTownAlone = async (query: string, signal?: AbortSignal): Promise<PlaceSearch> => {
  let unmatched: PlaceSearch | undefined;
  for (const split of splitQuery(query)) {
    const {ranked, hasMatch} = rankByQualifier(await requestPlaces(split.town, MAX_NAMESAKES, signal), split.qualifier);
    const search = {places: shown(ranked), widened: {...split, hasMatch}};
    if (hasMatch) {
      return search;
    }
    unmatched ??= ranked.length > 0 ? search : undefined;
  }
  return unmatched ?? {places: [], widened: null};
};

export const searchPlaces = async (query: string, signal?: AbortSignal): Promise<PlaceSearch> => {
  const results = await requestPlaces(query, MAX_SHOWN, signal);
  return results.length > 0 ? {places: shown(results), widened: null} : searchTownAlone(query, signal);
};
