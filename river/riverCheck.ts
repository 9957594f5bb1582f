import {medianFlow, knownHistory} from 'river/context';
import {MIN_BASELINE_DAYS, reaches, RIVER_FROM} from 'river/thresholds';
import {RiverCheck, RiverQuestion} from 'types/records';
import {Timeline} from 'types/river';

const ANOTHER_RIVER_FACTOR = 3;

export const openQuestion = (check: RiverCheck): RiverQuestion | null => (check.state === 'larger_nearby' || check.state === 'flow_changed' ? check : null);

/** The provider has moved its grid before. If the same days now hold flow of another size, the cell may be another river. */
export const findFlowChange = (cached: Timeline, fetched: Timeline): RiverQuestion | null => {
  const earlier = new Map(knownHistory(cached).map(({date, flow}) => [date, flow]));
  const shared = knownHistory(fetched).filter(({date}) => earlier.has(date));
  const before = medianFlow(shared.map(({date}) => earlier.get(date) ?? 0));
  const after = medianFlow(shared.map(({flow}) => flow));
  const larger = Math.max(before, after);
  const isAnother = shared.length >= MIN_BASELINE_DAYS && reaches(larger, RIVER_FROM) && reaches(larger, Math.min(before, after) * ANOTHER_RIVER_FACTOR);
  return isAnother ? {state: 'flow_changed', before, after} : null;
};
