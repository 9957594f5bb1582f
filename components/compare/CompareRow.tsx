import {Notice} from 'components/content/Notice';
import {Text} from 'components/core';
import {Sparkline} from 'components/ribbon/Sparkline';
import {WatchpointRow} from 'components/watchpoint/WatchpointRow';
import {useNotation} from 'hooks/useNotation';
import {findPeakOverCeiling} from 'river/compare';
import {modelDay} from 'river/days';
import {Context, Timeline} from 'types/river';
import {percentText} from 'wording/display';

interface Props {
  id: string;
  context?: Context;
  /** In percent of its own median, if it has one. */
  timeline: Timeline | null;
  board: Timeline[];
  now: number;
}

export const CompareRow = ({id, context, timeline, board, now}: Props) => {
  const notation = useNotation();
  const peak = timeline && findPeakOverCeiling(timeline);
  return (
    <WatchpointRow testID="compare-row" id={id} now={now}>
      {timeline && <Sparkline timeline={timeline} board={board} today={modelDay(now)} />}
      {peak && (
        <Text variant="caption" color="textSecondary">
          ▲ Off the chart: {peak.kind === 'history' ? 'peaked at' : 'the forecast peaks at about'} {percentText(peak.percent)} on {notation.day(peak.date)}.
        </Text>
      )}
      {context && !timeline && <Notice text={`No percent to draw: ${context.baselineMedian === 0 ? 'the recent median is zero' : 'too few days for a recent median'}.`} />}
    </WatchpointRow>
  );
};
