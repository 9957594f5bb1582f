import {Card} from 'components/content/Card';
import {Figure, Figures} from 'components/content/Figures';
import {Notice} from 'components/content/Notice';
import {Text} from 'components/core';
import {BandChip} from 'components/watchpoint/BandChip';
import {NO_FIGURE, readingFigures} from 'components/watchpoint/readingFigures';
import {cellOf} from 'river/watchpoint';
import {Watchpoint} from 'types/records';
import {IsoDate, Reading} from 'types/river';
import {explainBand} from 'wording/bands';
import {describeOverdue, listCautions} from 'wording/cautions';
import {cellCoordinates, ChangeSpan, changeText, distanceText, percentText, timeText} from 'wording/display';
import {describeOutlook} from 'wording/outlook';

const changeFigure = (label: string, change: number | null, span: ChangeSpan): Figure =>
  change === null ? {label, value: NO_FIGURE, note: 'not measurable'} : {label, value: changeText(change, span)};

export const ContextCard = ({watchpoint, reading, today}: {watchpoint: Watchpoint; reading: Reading; today: IsoDate}) => {
  const {band, pctOfMedian, change1d, change3d} = reading.context;
  const outlook = describeOutlook(reading, today);
  const overdue = describeOverdue(reading, today);
  const figures = [
    ...readingFigures(reading, 'Median'),
    {label: 'Of median', value: pctOfMedian === null ? NO_FIGURE : percentText(pctOfMedian, watchpoint.marker)},
    changeFigure('1 day', change1d, 1),
    changeFigure('3 days', change3d, 3),
  ];

  return (
    <Card testID="context-card" title="Context" aside={<BandChip band={band} />}>
      {/* What would make the band alone misleading stands right under it. */}
      {overdue !== null && <Notice icon="time-outline" text={overdue} />}
      {outlook.standsOut && <Notice icon="trending-up" text={outlook.text} />}
      <Figures figures={figures} columns={3} />
      <Text variant="small">{explainBand(reading, watchpoint.marker)}</Text>
      {!outlook.standsOut && <Text variant="small">{outlook.text}</Text>}
      {listCautions(watchpoint, reading, today).map(caution => caution !== overdue && <Notice key={caution} text={caution} />)}
      <Text variant="caption" color="textSecondary">
        Fetched {timeText(reading.fetchedAt)} · cell {cellCoordinates(cellOf(watchpoint))} · {distanceText(watchpoint.cellDistanceKm)} from {watchpoint.placeLabel}
      </Text>
    </Card>
  );
};
