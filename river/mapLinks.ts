import {CoordinatesReading, readCoordinates} from 'river/coordinates';

// A scheme, or a host as people copy it without one. Half a link counts too.
const LINK = /(?<![a-z\d.-])(?:(?:https?|geo):|[a-z]+:\/\/|(?:www|maps)\.|[a-z\d.-]+\.(?:com|org)\b|[a-z\d.-]+\.[a-z]{2,3}\/)(?:, (?=[+-]?\d)|\S)*/gi;
// Other maps use the same field names with the longitude first.
const KNOWN_MAP = /^(geo:|(https?:\/\/)?([a-z\d-]+\.)*(google(\.[a-z]{2,3}){1,2}|apple\.com|maps\.apple|openstreetmap\.[a-z]{2,3}|osm\.org)[/?#])/i;

const NUMBER = String.raw`([+-]?[\d.]*\d)`;
const field = (names: string, value = '(?:loc:)?([^&#(]+)') => `[?&#](?:${names})=${value}`;

/** Where a link may hold its point, the surest first. */
const PINS = [
  // A Google link lists the places that were looked at earlier, and the open one last.
  `^.*!3d${NUMBER}!4d${NUMBER}`,
  `^(?=.*${field('mlat', NUMBER)}).*${field('mlon', NUMBER)}`,
  field('q|query|coordinate'),
  field('daddr|destination'),
  '/maps/(?:place|search)/([^/?]+)',
  field('ll'),
  // `geo:0,0?q=…` is how an address with no coordinates is written.
  String.raw`^geo:(?!0(?:\.0+)?,0(?:\.0+)?\?.*q=)${NUMBER}, ?${NUMBER}`,
].map(source => new RegExp(source, 'i'));

const CENTRES = [
  `@${NUMBER}, ?${NUMBER}`,
  field('map', String.raw`[\d.]+/${NUMBER}/${NUMBER}`),
  `^(?=.*${field('lat', NUMBER)}).*${field('lon', NUMBER)}`,
  field('center|sll|viewpoint'),
].map(source => new RegExp(source, 'i'));

const decodeEscapes = (escapes: string): string => {
  try {
    return decodeURIComponent(escapes);
  } catch {
    // A link that was cut off can end in half a character.
    return escapes;
  }
};

/** A field that holds a name or an address is passed over. In a link, a comma is never a decimal sign. */
const firstPoint = (link: string, patterns: RegExp[]): CoordinatesReading | undefined =>
  patterns
    .map(pattern => readCoordinates((pattern.exec(link) ?? []).slice(1).join(',').replace(/\+/g, ' ').replace(/,/g, ', ')))
    .filter(reading => reading !== null)
    .find(reading => !reading.hasWords && ('point' in reading || reading.problem !== 'unfinished'));

export const splitOffLinks = (text: string): {links: string[]; rest: string} => ({links: text.match(LINK) ?? [], rest: text.replace(LINK, '').trim()});

/** Reads the link's own text, and never opens it. Null if it holds no coordinates. */
export const readMapLink = (written: string): (CoordinatesReading & {isMapCentre: boolean}) | null => {
  if (!KNOWN_MAP.test(written)) {
    return null;
  }
  const link = written.replace(/(%[\da-f]{2})+/gi, decodeEscapes);
  const pin = firstPoint(link, PINS);
  const reading = pin ?? firstPoint(link, CENTRES);
  return reading ? {...reading, isMapCentre: !pin} : null;
};
