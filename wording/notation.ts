import {format as numberFormat} from 'd3-format';
import {format as dateFormat} from 'date-fns/format';

import {FlowUnit, IsoDate} from 'types/river';

export const UNIT_NAMES: Record<FlowUnit, string> = {m3s: 'm³/s', ft3s: 'ft³/s'};
const PER_CUBIC_METRE: Record<FlowUnit, number> = {m3s: 1, ft3s: 35.3147};

const whole = numberFormat(',.0f');
const tenths = numberFormat(',.1f');
const hundredths = numberFormat(',.2f');

/** The bounds sit where rounding reaches 100 and 10, so 99.96 reads 100 and not 100.0. */
const rounded = (flow: number): string => (flow >= 99.95 ? whole(flow) : flow >= 9.995 ? tenths(flow) : hundredths(flow));

export interface Preferences {
  unit: FlowUnit;
  uses24Hours: boolean;
  /** For text that may be read at any later time, and anywhere: dates get their year, and times their zone. */
  isLasting?: boolean;
}

/** How flows, days and times are written for this user. Every flow is in m³/s until it passes through here. */
export const notationFor = ({unit: unitId, uses24Hours, isLasting = false}: Preferences) => {
  const unit = UNIT_NAMES[unitId];
  const convert = (flow: number) => flow * PER_CUBIC_METRE[unitId];
  const bareRange = (low: number, high: number) => `${rounded(convert(low))}–${rounded(convert(high))}`;
  const flow = (value: number) => `${rounded(convert(value))} ${unit}`;
  const day = isLasting ? 'd MMM yyyy' : 'd MMM';
  const clock = uses24Hours ? 'HH:mm' : 'h:mm a';
  // Read and written in the same zone, a model day keeps its date on every phone.
  const modelDate = (pattern: string) => (date: IsoDate) => dateFormat(new Date(`${date}T12:00:00`), pattern);
  // Instants, unlike model days, read in the phone's own zone.
  const time = (instant: number) => dateFormat(instant, `${day}, ${clock}${isLasting ? " '(UTC'xxx')'" : ''}`);
  return {
    isLasting,
    unit,
    convert,
    flow,
    /** A median or a marker's level can lie between hundredths, which in a small stream would not agree with its percent. */
    fineFlow: (value: number) => (convert(value) < 1 && unitId === 'm3s' ? `${value.toFixed(3).replace(/0$/, '')} ${unit}` : flow(value)),
    bareRange,
    range: (low: number, high: number) => `${bareRange(low, high)} ${unit}`,
    day: modelDate(day),
    dayOfAnyYear: modelDate('d MMM'),
    weekday: modelDate(`EEE ${day}`),
    time,
    /** Leaves out today's date. */
    recentTime: (instant: number, now: number) => (localDay(instant) === localDay(now) ? dateFormat(instant, clock) : time(instant)),
  };
};

export type Notation = ReturnType<typeof notationFor>;

export const localDay = (instant: number): IsoDate => dateFormat(instant, 'yyyy-MM-dd');
