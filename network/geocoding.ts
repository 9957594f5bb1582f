import {z} from 'zod';

import {GEOCODING_URL} from 'network/hosts';
import {checkReply, getJson} from 'network/request';
import {labelPlaces, rephraseQuery} from 'river/places';
import {Place} from 'types/river';

const MAX_RESULTS = 10;

// The API leaves out every empty or zero field, a latitude or longitude of 0 included.
const resultSchema = z.object({
  id: z.number().optional(),
  name: z.string().trim().min(1).max(500),
  admin1: z.string().nullish(),
  admin2: z.string().nullish(),
  country: z.string().nullish(),
  country_code: z.string().nullish(),
  latitude: z.number().min(-90).max(90).default(0),
  longitude: z.number().min(-180).max(180).default(0),
});

const replySchema = z.object({results: z.array(resultSchema).default([]), error: z.literal(false).optional()});

export const readPlaces = (body: unknown): Place[] =>
  labelPlaces(
    checkReply(replySchema, body)
      .results.slice(0, MAX_RESULTS)
      .map((result, index) => ({
        id: String(result.id ?? index),
        name: result.name,
        district: result.admin2 ?? undefined,
        region: result.admin1 ?? undefined,
        country: result.country ?? result.country_code ?? undefined,
        lat: result.latitude,
        lon: result.longitude,
      })),
  );

const requestPlaces = async (name: string, signal?: AbortSignal): Promise<Place[]> =>
  readPlaces(await getJson(GEOCODING_URL, {name, count: MAX_RESULTS, language: 'en', format: 'json'}, signal));

export interface PlaceSearch {
  places: Place[];
  /** Set when the query found nothing and this was searched in its place. */
  rephrased: string | null;
}

export const searchPlaces = async (query: string, signal?: AbortSignal): Promise<PlaceSearch> => {
  const places = await requestPlaces(query, signal);
  const rephrased = places.length === 0 ? rephraseQuery(query) : null;
  return {places: rephrased === null ? places : await requestPlaces(rephrased, signal), rephrased};
};
