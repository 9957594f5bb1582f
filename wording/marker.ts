import {markerFlow, MarkerLevel, otherSide, sideOfMarker} from 'river/marker';
import {Crossing, MarkerRule, Side} from 'types/records';
import {Context} from 'types/river';
import {dayText, flowText, percentText} from 'wording/display';
import {NOT_A_WARNING} from 'wording/limitations';
import {NotifyObstacle, OBSTACLES} from 'wording/notifying';

export const DIRECTION_NAMES: Record<Side, string> = {above: 'Above', below: 'Below'};

export const summariseMarker = (marker: MarkerRule | null, obstacle: NotifyObstacle | null): string =>
  marker ? `${DIRECTION_NAMES[marker.direction]} ${marker.pct}% · notify ${!marker.notify ? 'off' : obstacle ? OBSTACLES[obstacle].short : 'on'}` : 'Not set';

export const describeMarkerLevel = (level: MarkerLevel, context: Context | null): string => {
  if (!context || context.baselineMedian === null || context.latest === null || context.latestDate === null) {
    return 'There is no recent median yet, so the marker waits for enough history.';
  }
  const flow = flowText(markerFlow(level.pct, context.baselineMedian));
  const threshold = context.baselineMedian === 0 ? `The recent median is zero, so the marker sits at ${flow}.` : `${level.pct}% of the recent median is ${flow}.`;
  const latest = `The latest value, ${flowText(context.latest)} on ${dayText(context.latestDate)},`;
  return sideOfMarker(level, context) === level.direction
    ? `${threshold} ${latest} is already past it. The next crossing comes only after flow has returned to the other side.`
    : `${threshold} ${latest} has not reached it.`;
};

export const announceCrossing = (name: string, level: MarkerLevel, {flow, date, pctOfMedian, backBy}: Crossing): {title: string; body: string} => {
  const figure = pctOfMedian === null ? `${flowText(flow)} in a mostly dry bed` : `${percentText(pctOfMedian)} of recent median (${flowText(flow)})`;
  const back = backBy === null ? '' : ` Flow was back ${otherSide(level.direction)} the marker on ${dayText(backBy)}.`;
  return {title: `${name}: crossed ${level.direction} your ${level.pct}% marker`, body: `${figure} on ${dayText(date)}.${back} This is ${NOT_A_WARNING}.`};
};
