import {markerFlow, MarkerLevel, otherSide, sideOfMarker} from 'river/marker';
import {Crossing, MarkerRule, Side} from 'types/records';
import {Context} from 'types/river';
import {capitalised, paragraph, percentText} from 'wording/display';
import {NOT_A_WARNING} from 'wording/limitations';
import {Notation} from 'wording/notation';
import {NotifyObstacle, OBSTACLES} from 'wording/notifying';

export const DIRECTION_NAMES: Record<Side, string> = {above: 'Above', below: 'Below'};

export const summariseMarker = (marker: MarkerRule | null, obstacle: NotifyObstacle | null): string =>
  marker ? `${DIRECTION_NAMES[marker.direction]} ${marker.pct}% · notify ${!marker.notify ? 'off' : obstacle ? OBSTACLES[obstacle].short : 'on'}` : 'Not set';

export const describeMarkerLevel = (level: MarkerLevel, context: Context | null, notation: Notation): string => {
  if (!context || context.baselineMedian === null || context.latest === null || context.latestDate === null) {
    return 'There is no recent median yet, so the marker waits for enough history.';
  }
  const {baselineMedian, latest, latestDate, pctOfMedian} = context;
  const flow = notation.fineFlow(markerFlow(level.pct, baselineMedian));
  // In percent, since two flows that read the same can lie on either side of the marker.
  const [was, target] = pctOfMedian === null ? [notation.flow(latest), 'it'] : [percentText(pctOfMedian, level), `${level.pct}%`];
  return paragraph(
    pctOfMedian === null ? `The recent median is zero, so the marker sits at ${flow}.` : `${level.pct}% of the recent median is ${flow}.`,
    `The latest value, ${was} on ${notation.day(latestDate)},`,
    sideOfMarker(level, context) === level.direction
      ? `is already at or past ${target}. The next crossing comes only after flow has gone back ${otherSide(level.direction)} it.`
      : `has not reached ${target}.`,
  );
};

/** What saving a new level does. */
export const describeRestart = (hasFreshSide: boolean): string =>
  hasFreshSide ? 'Saving starts from this value, and sends nothing now.' : 'With no fresh value to start from, the next refresh only notes which side flow is on.';

export const announceCrossing = (name: string, level: MarkerLevel, {flow, date, pctOfMedian, backBy}: Crossing, notation: Notation): {title: string; body: string} => {
  const figure = pctOfMedian === null ? `${notation.flow(flow)} in a mostly dry bed` : `${percentText(pctOfMedian)} of recent median (${notation.flow(flow)})`;
  return {
    title: `${name}: crossed ${level.direction} your ${level.pct}% marker`,
    body: paragraph(
      `${capitalised(figure)} on ${notation.day(date)}.`,
      backBy && `Flow was back ${otherSide(level.direction)} the marker on ${notation.day(backBy)}.`,
      `This is ${NOT_A_WARNING}.`,
    ),
  };
};
