import {useMemo} from 'react';
import {View} from 'react-native';

import {Column, Row} from 'components/core';
import {LabelStrip, ValueAxis} from 'components/ribbon/Axes';
import {traceShapes} from 'components/ribbon/geometry';
import {layOutPlot} from 'components/ribbon/layOutPlot';
import {Plot} from 'components/ribbon/Plot';
import {dateExtent} from 'components/ribbon/scales';
import {useContentSize} from 'hooks/useContentSize';
import {useNotation} from 'hooks/useNotation';
import {COMPARE_CEILING} from 'river/compare';
import {typeScale} from 'theme/typography';
import {IsoDate, Timeline} from 'types/river';
import {describeDivider} from 'wording/readout';

const MEDIAN_PERCENT = 100;
const HEIGHT = 96;

interface Props {
  /** In percent of its own median. */
  timeline: Timeline;
  /** Every timeline on the board, this one included, so that all share both axes. */
  board: Timeline[];
  today: IsoDate;
}

export const Sparkline = ({timeline, board, today}: Props) => {
  const {width, fontScale} = useContentSize();
  const notation = useNotation();
  const {gutter, frame} = useMemo(
    () => layOutPlot({timelines: board, reference: MEDIAN_PERCENT, ceiling: COMPARE_CEILING, suffix: '%', width, height: HEIGHT * fontScale, fontScale}),
    [board, width, fontScale],
  );
  const shapes = useMemo(() => traceShapes(timeline, frame), [timeline, frame]);
  const isClearOfMedian = (tick: number) => Math.abs(frame.y(tick) - frame.y(MEDIAN_PERCENT)) >= typeScale.caption.fontSize * fontScale;
  const ticks = [MEDIAN_PERCENT, ...[0, frame.ticks.at(-1) ?? 0].filter(isClearOfMedian)];
  const dates = [...new Set(dateExtent(board))];
  const divider = {text: describeDivider(timeline.forecastStart, today, notation), x: shapes.dividerX};

  return (
    <View testID="sparkline" aria-hidden>
      <Column align="flex-end">
        <LabelStrip variant="captionStrong" labels={[divider]} width={frame.width} fontScale={fontScale} />
        <Row>
          <ValueAxis frame={frame} ticks={ticks} suffix="%" width={gutter} fontScale={fontScale} />
          <Plot frame={frame} shapes={shapes} reference={MEDIAN_PERCENT} dateTicks={dates} />
        </Row>
        <LabelStrip labels={dates.map(date => ({text: notation.day(date), x: frame.x(date)}))} width={frame.width} fontScale={fontScale} />
      </Column>
    </View>
  );
};
