import {max} from 'd3-array';
import {format} from 'd3-format';

import {fitDates, fitValues, Frame, MAX_RAISE, ValueRequest} from 'components/ribbon/scales';
import {estimateTextWidth} from 'theme/typography';

export const GUTTER_GAP = 4;

export const tickText = format(',~f');

interface PlotRequest extends ValueRequest {
  /** For the plot and the labels beside it. */
  width: number;
  fontScale: number;
  /** Stands after each label, or above them all. */
  suffix?: string;
  heading?: string;
}

/** The gutter has room for the highest axis that a usual range could bring, so no day moves sideways when one arrives. */
export const layOutPlot = ({width, fontScale, suffix = '', heading = '', ...request}: PlotRequest): {gutter: number; frame: Frame} => {
  const {ticks} = fitValues({...request, highestUsual: 0});
  const labels = [...ticks, ...ticks.map(tick => tick * MAX_RAISE)].map(tick => tickText(tick) + suffix);
  const gutter = Math.ceil(max([heading, ...labels], label => estimateTextWidth(label, 'caption', fontScale)) ?? 0) + 2 * GUTTER_GAP;
  return {gutter, frame: fitDates(fitValues(request), request.timelines, width - gutter)};
};
