import {PairReading, readPair} from 'river/angles';
import {plainNumbers} from 'utils/digits';

// Any other text made of numbers alone may be coordinates, or the start of them.
const POSTCODE = /^(\d{4,7}|\d{2,5}-\d{3,4}|[2-9]\d\d( \d\d?)?)$/;
// A sign holds on to its number, unless it could be a hyphen. A word keeps its apostrophes, so that `Anna's` does not end in south.
const TOKEN = /(?:(?<![\p{L}\d])[+-])?(?:\d|(?<!\p{L})\.(?=\d))(?:[\d.]*\d)?|\p{L}[\p{L}\p{M}]*(?:'\p{L}+)*|\S/gu;
const PAIR_TOKEN = /^([NSEW°'",+-]|LAT|LON|[+-]?[\d.]*\d)$/;
// Among words, a whole number alone is part of a name: `Ten Mile 2`, `1° de Mayo`.
const COORDINATE_SIGNS = /\.\d|\b\d\d? , [+-]?\d{1,3}\b|\d ° [\dNSEW]|\bLAT [+-]?\d|[NS] \d+ (, )?[\dEW]|\d [NS] (, )?\d/;

/** One spelling for each mark, in capitals. The marks go first, since NFKC takes some of them apart. */
const plainNotation = (text: string): string =>
  plainNumbers(text)
    .replace(/(?<=\d ?)[º˚]/g, '°')
    .replace(/[‘’´`′ʹʼ]/g, "'")
    .replace(/[“”″ʺ]|''/g, '"')
    .normalize('NFKC')
    .replace(/[‐-―−]/g, '-')
    .replace(/[;/|、]/g, ',')
    .toUpperCase()
    .replace(/(?<![A-Z])(NORTH|SOUTH|EAST|WEST)(?![A-Z])/g, word => word.charAt(0))
    .replace(/(?<![A-Z])DEG(REES)?(?![A-Z])/g, '°')
    .replace(/\bLAT(ITUDE)?\b[.:= ]*/g, 'LAT ')
    .replace(/\b(LONG?|LNG|LONGITUDE)\b[.:= ]*/g, 'LON ')
    .replace(/\bLAT (, ?)?LON /g, '')
    .replace(/(?<=\d):(?=\d)/g, ' ');

/** With no point among them, `45,39` is one number and `45,39,7,09` is two. Three could be cut either way, and stay unreadable. */
const withDecimalPoints = (text: string): string =>
  text.replace(/\d+([.,]\d+)*/g, chain => (!chain.includes('.') && chain.split(',').length % 2 === 0 ? chain.replace(/(\d+),(\d+)/g, '$1.$2') : chain));

/** The stretches between words and brackets that hold a number, without the punctuation of the sentence around them. */
const numberRuns = (tokens: string[]): string[] =>
  tokens
    .map(token => (PAIR_TOKEN.test(token) ? token : '\n'))
    .join(' ')
    .split('\n')
    .map(run => run.replace(/^[ ,]+|(?<![ ,+-])[ ,+-]+$/g, '').replace(/^(["']) (.*) \1$/, '$2'))
    .filter(run => /\d/.test(run));

export type CoordinatesReading = (PairReading | {problem: 'several'}) & {hasWords: boolean};

/** Null for a text that is neither coordinates nor a part of them. */
export const readCoordinates = (typed: string): CoordinatesReading | null => {
  const text = withDecimalPoints(plainNotation(typed));
  const tokens = text.match(TOKEN) ?? [];
  const hasWords = tokens.some(token => /\p{L}/u.test(token) && !PAIR_TOKEN.test(token));
  const runs = numberRuns(tokens).filter(run => !hasWords || COORDINATE_SIGNS.test(run));
  if (runs.length === 0 || POSTCODE.test(text)) {
    return null;
  }
  const readings = runs.map(run => readPair(run.split(' '), hasWords));
  // Among words, a lone number is something else: `45.39, 7.1 (2.5 km upstream)`.
  const pairs = readings.filter(reading => !hasWords || 'point' in reading || reading.problem !== 'unfinished');
  const [reading = {problem: runs.length === 1 ? 'unfinished' : 'unclear'} as const, ...others] = pairs;
  return {...(others.length === 0 ? reading : {problem: pairs.every(pair => 'point' in pair) ? 'several' : 'unclear'}), hasWords};
};
