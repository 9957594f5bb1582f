import {max} from 'd3-array';
import {useMemo} from 'react';

import {Column, Row, Text} from 'components/core';
import {LabelStrip, ValueAxis} from 'components/ribbon/Axes';
import {chooseDateTicks, traceShapes, traceUsual} from 'components/ribbon/geometry';
import {layOutPlot} from 'components/ribbon/layOutPlot';
import {Plot} from 'components/ribbon/Plot';
import {Readout} from 'components/ribbon/Readout';
import {ScrubSurface} from 'components/ribbon/ScrubSurface';
import {useSelection} from 'components/ribbon/useSelection';
import {useContentSize} from 'hooks/useContentSize';
import {useNotation} from 'hooks/useNotation';
import {MarkerLevel} from 'river/marker';
import {UsualRange} from 'river/season';
import {plottedValue} from 'river/timeline';
import {estimateTextWidth} from 'theme/typography';
import {Context, IsoDate, Timeline} from 'types/river';
import {Notation} from 'wording/notation';
import {describeDay, describeDivider, longestUsual} from 'wording/readout';

interface Props {
  timeline: Timeline;
  /** One for each of its days. */
  usual: (UsualRange | null)[];
  context: Context;
  marker: MarkerLevel | null;
  today: IsoDate;
}

const layOut = (timeline: Timeline, usual: Props['usual'], reference: number | null, {convert, unit}: Notation, width: number, fontScale: number) => {
  const height = Math.round(Math.min(Math.max(width * 0.6, 200, 115 * fontScale), 320));
  const {gutter, frame} = layOutPlot({timelines: [timeline], reference, highestUsual: max(usual, day => day?.p75), convert, heading: unit, width, height, fontScale});
  const stops = timeline.days.map(day => {
    const value = plottedValue(day);
    return {x: frame.x(day.date), y: value === null ? null : frame.y(value)};
  });
  const dateTicks = chooseDateTicks(timeline, frame, estimateTextWidth('28 Nov', 'caption', fontScale) * 1.35);
  return {gutter, frame, stops, dateTicks, shapes: traceShapes(timeline, frame), usualShape: traceUsual(timeline, usual, frame)};
};

export const Ribbon = ({timeline, usual, context: {baselineMedian: median, latestDate}, marker, today}: Props) => {
  const {width, fontScale, hasLargeText: isCompact} = useContentSize();
  const notation = useNotation();
  const {gutter, frame, stops, dateTicks, shapes, usualShape} = useMemo(
    () => layOut(timeline, usual, median, notation, width, fontScale),
    [timeline, usual, median, notation, width, fontScale],
  );
  const style = useMemo(() => ({median, marker, notation, isCompact}), [median, marker, notation, isCompact]);
  const readouts = useMemo(() => timeline.days.map((day, index) => describeDay(day, usual[index] ?? null, style)), [timeline, usual, style]);
  const selection = useSelection(timeline.days, latestDate ?? timeline.forecastStart);
  const divider = {text: describeDivider(timeline.forecastStart, today, notation), x: shapes.dividerX};

  return (
    <Column gap={6}>
      <Readout selection={selection} readouts={readouts} longestUsual={longestUsual(max(timeline.days, plottedValue) || 1, style)} />
      <Column>
        <Row style={{marginBottom: 2 * fontScale}}>
          <Text variant="caption" color="textSecondary" style={{width: gutter}}>
            {notation.unit}
          </Text>
          <LabelStrip variant="captionStrong" labels={[divider]} width={frame.width} fontScale={fontScale} />
        </Row>
        <Row>
          <ValueAxis frame={frame} ticks={frame.ticks} width={gutter} fontScale={fontScale} />
          <ScrubSurface selection={selection} frame={frame} stops={stops} readouts={readouts}>
            <Plot frame={frame} shapes={shapes} usual={usualShape} reference={median} dateTicks={dateTicks} />
          </ScrubSurface>
        </Row>
        <Row aria-hidden justify="flex-end">
          <LabelStrip labels={dateTicks.map(date => ({text: notation.day(date), x: frame.x(date)}))} width={frame.width} fontScale={fontScale} />
        </Row>
      </Column>
    </Column>
  );
};
