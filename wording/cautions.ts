import {overdueDays} from 'river/freshness';
import {isFarCell} from 'river/grid';
import {reaches, RIVER_FROM} from 'river/thresholds';
import {Watchpoint} from 'types/records';
import {IsoDate, Reading} from 'types/river';
import {distanceText, flowText} from 'wording/display';

export const describeOverdue = (reading: Reading, today: IsoDate): string | null => {
  const age = overdueDays(reading, today);
  return age === null ? null : `The latest value is ${age} days old.`;
};

/** The same cautions, in the same words, on Review, Detail and in the brief. */
export const listCautions = ({cellDistanceKm, largerNearby}: Pick<Watchpoint, 'cellDistanceKm' | 'largerNearby'>, reading: Reading | null, today: IsoDate): string[] => {
  const median = reading?.context.baselineMedian ?? null;
  return [
    reading && describeOverdue(reading, today),
    largerNearby && `A much larger flow is modeled nearby: about ${flowText(largerNearby.meanFlow)} on average, ${distanceText(largerNearby.distanceKm)} from the place.`,
    isFarCell(cellDistanceKm) && 'Cell may represent a different river.',
    median !== null && !reaches(median, RIVER_FROM) && `The recent median is under ${RIVER_FROM} m³/s. This may be a minor stream, and percentages swing easily.`,
  ].filter(caution => typeof caution === 'string');
};
