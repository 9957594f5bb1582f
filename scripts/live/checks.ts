import {max} from 'd3-array';

import {fetchCells, fetchKnownCells, fetchMeansAround, fetchPastYears} from 'network/flood';
import {searchPlaces} from 'network/geocoding';
import {meanFlow} from 'river/context';
import {FORECAST_DAYS, HISTORY_DAYS, modelDay, shiftDay} from 'river/days';
import {cellsAround, distanceKm, isSameCell} from 'river/grid';
import {PAST_DATES, PAST_DAY_COUNT, PAST_YEARS, yearlyPeaks} from 'river/season';
import {forecastOf, hasRange, hasValue, historyOf} from 'river/timeline';
import {Point} from 'types/river';
import {cellCoordinates, distanceText} from 'wording/display';

const BONN = {lat: 50.73743, lon: 7.09821};
const BONN_CELL = {lat: 50.725, lon: 7.075};
const OTHER_CELLS = [
  {lat: 35.125, lon: -90.075},
  {lat: 4.225, lon: 103.375},
];
const NOW = {priority: 'now'} as const;

/** What the app assumes, whether the reply agrees, and what the reply had. */
export type Finding = [assumption: string, agrees: boolean, found: string | number | null | undefined];

const areSameCells = (asked: Point[], replies: {cell: Point}[]) => replies.every(({cell}, index) => isSameCell(cell, asked[index] ?? cell));

/** Each makes one request, through the app's own client. */
export const CHECKS: Record<string, () => Promise<Finding[]>> = {
  async Search() {
    const [first] = (await searchPlaces('Bonn')).places;
    return [
      ['Bonn comes first, with its region and country', /^Bonn, .+, Germany$/.test(first?.label ?? ''), first?.label],
      ['It lies where Bonn does', first !== undefined && distanceKm(first, BONN) < 5, first && cellCoordinates(first)],
    ];
  },

  async 'One cell'() {
    const [{cell = BONN, reading = null} = {}] = await fetchCells([BONN], NOW);
    const timeline = reading?.timeline ?? {forecastStart: '', days: []};
    const [history, forecast] = [historyOf(timeline), forecastOf(timeline)];
    const today = modelDay(Date.now());
    return [
      ['The reply is for the plain nearest cell of the 0.05° grid', isSameCell(cell, BONN_CELL), `${cellCoordinates(cell)}, ${distanceText(distanceKm(cell, BONN))} away`],
      [
        `It has ${HISTORY_DAYS} days of history and ${FORECAST_DAYS} of forecast`,
        history.length === HISTORY_DAYS && forecast.length === FORECAST_DAYS,
        `${history.length} and ${forecast.length}`,
      ],
      ['The forecast starts today, in UTC', timeline.forecastStart === today, timeline.forecastStart],
      ['The latest value is yesterday’s', reading?.context.latestDate === shiftDay(today, -1), reading?.context.latestDate],
      [
        'Each forecast day has a median and a p25–p75 range',
        forecast.length > 0 && forecast.every(day => hasValue(day) && hasRange(day)),
        `${forecast.filter(hasRange).length} ranges`,
      ],
    ];
  },

  async 'Several cells'() {
    const cells = [BONN_CELL, ...OTHER_CELLS];
    const replies = await fetchKnownCells(cells, NOW);
    return [
      ['They come in the order asked, each under its own centre', areSameCells(cells, replies), replies.map(({cell}) => cellCoordinates(cell)).join('; ')],
      ['Each has discharge', replies.every(({reading}) => reading), replies.map(({reading}) => reading && meanFlow(reading.timeline)?.toFixed(2)).join('; ')],
    ];
  },

  async 'Look-around'() {
    const means = await fetchMeansAround(BONN_CELL);
    const largest = max(means, cell => cell.meanFlow);
    return [
      ['The 25 cells come back under their own centres', areSameCells(cellsAround(BONN_CELL), means), means.length],
      ['The Rhine is among them, at over 300 m³/s', (largest ?? 0) > 300, largest?.toFixed(0)],
    ];
  },

  async 'Past years'() {
    const past = await fetchPastYears(BONN_CELL);
    const years = yearlyPeaks(past).length;
    return [
      [
        `They run from ${PAST_DATES.first} to ${PAST_DATES.last}`,
        past.start === PAST_DATES.first && past.flows.length === PAST_DAY_COUNT,
        `${past.flows.length} days from ${past.start}`,
      ],
      ['Every year has values', years === PAST_YEARS.last - PAST_YEARS.first + 1, `${years} years`],
    ];
  },
};
