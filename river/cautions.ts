import {overdueDays} from 'river/freshness';
import {isFarCell} from 'river/grid';
import {reaches, RIVER_FROM} from 'river/thresholds';
import {IsoDate, Reading} from 'types/river';

export type Caution = {kind: 'overdue'; days: number} | {kind: 'far_cell'} | {kind: 'small_flow'};

/** The same on Review, on Detail and in the brief. */
export const findCautions = (cellDistanceKm: number, reading: Reading | null, today: IsoDate): Caution[] => {
  const days = reading && overdueDays(reading, today);
  const median = reading?.context.baselineMedian ?? null;
  const cautions: (Caution | false)[] = [
    days !== null && {kind: 'overdue', days},
    isFarCell(cellDistanceKm) && {kind: 'far_cell'},
    median !== null && !reaches(median, RIVER_FROM) && {kind: 'small_flow'},
  ];
  return cautions.filter(caution => caution !== false);
};
