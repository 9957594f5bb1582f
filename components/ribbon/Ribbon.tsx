import {useMemo} from 'react';

import {Column, Row, Text} from 'components/core';
import {gutterWidth, LabelStrip, tickText, ValueAxis} from 'components/ribbon/Axes';
import {chooseDateTicks, fitFrame, traceShapes} from 'components/ribbon/geometry';
import {Plot} from 'components/ribbon/Plot';
import {Readout} from 'components/ribbon/Readout';
import {ScrubSurface} from 'components/ribbon/ScrubSurface';
import {useSelection} from 'components/ribbon/useSelection';
import {useContentSize} from 'hooks/useContentSize';
import {MarkerLevel} from 'river/marker';
import {plottedValue} from 'river/timeline';
import {estimateTextWidth} from 'theme/typography';
import {Context, IsoDate, Timeline} from 'types/river';
import {dayText, FLOW_UNIT} from 'wording/display';
import {describeDay, describeDivider} from 'wording/readout';

export interface RibbonProps {
  timeline: Timeline;
  context: Context;
  marker: MarkerLevel | null;
  today: IsoDate;
}

const layOut = (timeline: Timeline, reference: number | null, width: number, fontScale: number) => {
  const request = {timelines: [timeline], reference, width, height: Math.round(Math.min(Math.max(width * 0.6, 200, 115 * fontScale), 320))};
  const gutter = gutterWidth([FLOW_UNIT, ...fitFrame(request).ticks.map(tickText)], fontScale);
  const frame = fitFrame({...request, width: width - gutter});
  const stops = timeline.days.map(day => {
    const value = plottedValue(day);
    return {x: frame.x(day.date), y: value === null ? null : frame.y(value)};
  });
  return {gutter, frame, stops, shapes: traceShapes(timeline, frame), dateTicks: chooseDateTicks(timeline, frame, estimateTextWidth('28 Nov', 'caption', fontScale) * 1.35)};
};

export const Ribbon = ({timeline, context: {baselineMedian, latestDate}, marker, today}: RibbonProps) => {
  const {width, fontScale} = useContentSize();
  const {gutter, frame, stops, shapes, dateTicks} = useMemo(() => layOut(timeline, baselineMedian, width, fontScale), [timeline, baselineMedian, width, fontScale]);
  const readouts = useMemo(() => timeline.days.map(day => describeDay(day, baselineMedian, marker)), [timeline, baselineMedian, marker]);
  const selection = useSelection(timeline.days, latestDate ?? timeline.forecastStart);

  return (
    <Column gap={6}>
      <Readout selection={selection} readouts={readouts} />
      <Column>
        <Row style={{marginBottom: 2 * fontScale}}>
          <Text variant="caption" color="textSecondary" style={{width: gutter}}>
            {FLOW_UNIT}
          </Text>
          <LabelStrip variant="captionStrong" labels={[{text: describeDivider(timeline.forecastStart, today), x: shapes.dividerX}]} width={frame.width} fontScale={fontScale} />
        </Row>
        <Row>
          <ValueAxis frame={frame} ticks={frame.ticks} width={gutter} fontScale={fontScale} />
          <ScrubSurface selection={selection} frame={frame} stops={stops} readouts={readouts}>
            <Plot frame={frame} shapes={shapes} reference={baselineMedian} dateTicks={dateTicks} />
          </ScrubSurface>
        </Row>
        <Row aria-hidden justify="flex-end">
          <LabelStrip labels={dateTicks.map(date => ({text: dayText(date), x: frame.x(date)}))} width={frame.width} fontScale={fontScale} />
        </Row>
      </Column>
    </Column>
  );
};
