const standInUrl = process.env.EXPO_PUBLIC_STAND_IN_URL;

/** One setting does both jobs, so generated figures can never appear unlabelled or be stored beside real ones. */
export const IS_SAMPLE = Boolean(standInUrl);

export const GEOCODING_URL = `${standInUrl || 'https://geocoding-api.open-meteo.com'}/v1/search`;
export const FLOOD_URL = `${standInUrl || 'https://flood-api.open-meteo.com'}/v1/flood`;
