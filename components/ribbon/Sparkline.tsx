import {useMemo} from 'react';
import {View} from 'react-native';

import {Column, Row} from 'components/core';
import {gutterWidth, LabelStrip, tickText, ValueAxis} from 'components/ribbon/Axes';
import {dateExtent, fitFrame, traceShapes} from 'components/ribbon/geometry';
import {Plot} from 'components/ribbon/Plot';
import {useContentSize} from 'hooks/useContentSize';
import {typeScale} from 'theme/typography';
import {IsoDate, Timeline} from 'types/river';
import {dayText} from 'wording/display';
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
  const {gutter, frame, shapes} = useMemo(() => {
    const request = {timelines: board, reference: MEDIAN_PERCENT, width, height: HEIGHT * fontScale};
    const gutter = gutterWidth([`${tickText(fitFrame(request).ticks.at(-1) ?? 0)}%`], fontScale);
    const frame = fitFrame({...request, width: width - gutter});
    return {gutter, frame, shapes: traceShapes(timeline, frame)};
  }, [timeline, board, width, fontScale]);

  const isClearOfMedian = (tick: number) => Math.abs(frame.y(tick) - frame.y(MEDIAN_PERCENT)) >= typeScale.caption.fontSize * fontScale;
  const ticks = [MEDIAN_PERCENT, ...[0, frame.ticks.at(-1) ?? 0].filter(isClearOfMedian)];
  const dates = [...new Set(dateExtent(board))];

  return (
    <View testID="sparkline" aria-hidden>
      <Column align="flex-end">
        <LabelStrip variant="captionStrong" labels={[{text: describeDivider(timeline.forecastStart, today), x: shapes.dividerX}]} width={frame.width} fontScale={fontScale} />
        <Row>
          <ValueAxis frame={frame} ticks={ticks} suffix="%" width={gutter} fontScale={fontScale} />
          <Plot frame={frame} shapes={shapes} reference={MEDIAN_PERCENT} dateTicks={dates} />
        </Row>
        <LabelStrip labels={dates.map(date => ({text: dayText(date), x: frame.x(date)}))} width={frame.width} fontScale={fontScale} />
      </Column>
    </View>
  );
};
