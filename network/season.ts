import {range} from 'd3-array';

import {fetchPastYears} from 'network/flood';
import {DAYS_IN_YEAR, packRanges, PAST_DATES, PastFlows, rangeForDay, yearlyPeaks} from 'river/season';
import {kindOfFailure} from 'types/failure';
import {Season} from 'types/records';
import {Point} from 'types/river';

const DAYS_A_TASK = 30;

const letTheScreenDraw = () => new Promise(resolve => setTimeout(resolve));

const noYearsIfNoRiver = (error: unknown): PastFlows => {
  if (kindOfFailure(error) !== 'no_river') {
    throw error;
  }
  return {start: PAST_DATES.first, flows: []};
};

/** A cell with no past years gives a season too, an empty one, so that it is not asked for again. */
export const fetchSeason = async (cell: Point): Promise<Season> => {
  const past = await fetchPastYears(cell).catch(noYearsIfNoRiver);
  const ranges = [];
  for (const day of range(DAYS_IN_YEAR)) {
    if (day % DAYS_A_TASK === 0) {
      await letTheScreenDraw();
    }
    ranges.push(rangeForDay(past, day));
  }
  return {fetchedAt: Date.now(), yearlyPeaks: yearlyPeaks(past), packedRanges: packRanges(ranges)};
};
