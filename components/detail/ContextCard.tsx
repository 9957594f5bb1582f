import {Card} from 'components/content/Card';
import {Figure, Figures} from 'components/content/Figures';
import {Notice} from 'components/content/Notice';
import {Text} from 'components/core';
import {ExplainedBand} from 'components/detail/ExplainedBand';
import {NO_FIGURE, readingFigures} from 'components/watchpoint/readingFigures';
import {useNotation} from 'hooks/useNotation';
import {findCautions} from 'river/cautions';
import {ChangeSpan} from 'river/movement';
import {cellOf} from 'river/watchpoint';
import {Watchpoint} from 'types/records';
import {IsoDate, Reading} from 'types/river';
import {explainBand} from 'wording/bands';
import {describeCaution} from 'wording/cautions';
import {capitalised, cellCoordinates, changeText, distanceText, percentText} from 'wording/display';
import {USUAL_MEANS} from 'wording/season';

const changeFigure = (label: string, change: number | null, span: ChangeSpan): Figure =>
  change === null ? {label, value: NO_FIGURE, note: 'not measurable'} : {label, value: changeText(change, span)};

export const ContextCard = ({watchpoint, reading, today}: {watchpoint: Watchpoint; reading: Reading; today: IsoDate}) => {
  const notation = useNotation();
  const {pctOfMedian, change1d, change3d} = reading.context;
  const figures = [
    ...readingFigures(reading, today, notation),
    {label: 'Of median', value: pctOfMedian === null ? NO_FIGURE : capitalised(percentText(pctOfMedian, watchpoint.marker))},
    changeFigure('1 day', change1d, 1),
    changeFigure('3 days', change3d, 3),
  ];
  // The age of the data stands with the headline.
  const cautions = findCautions(watchpoint.cellDistanceKm, reading, today).filter(({kind}) => kind !== 'overdue');

  return (
    <Card testID="context-card" title="Context" aside={<ExplainedBand testID="band-chip" context={reading.context} />}>
      <Figures figures={figures} columns={3} />
      <Text variant="small">{explainBand(reading, today, notation)}</Text>
      {cautions.map(caution => (
        <Notice key={caution.kind} text={describeCaution(caution, notation)} />
      ))}
      <Text variant="caption" color="textSecondary">
        {USUAL_MEANS}
      </Text>
      <Text variant="caption" color="textSecondary">
        Fetched {notation.time(reading.fetchedAt)} · cell {cellCoordinates(cellOf(watchpoint))} · {distanceText(watchpoint.cellDistanceKm)} from {watchpoint.placeLabel}
      </Text>
    </Card>
  );
};
