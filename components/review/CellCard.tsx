import {Button} from 'components/content/Button';
import {Card} from 'components/content/Card';
import {Figures} from 'components/content/Figures';
import {Notice} from 'components/content/Notice';
import {Waiting} from 'components/content/Waiting';
import {Text} from 'components/core';
import {readingFigures} from 'components/watchpoint/readingFigures';
import {CellChoice} from 'hooks/useCellChoice';
import {useNotation} from 'hooks/useNotation';
import {useNow} from 'hooks/useNow';
import {useOpen} from 'hooks/useOpen';
import {CellReading} from 'network/flood';
import {useIsPaused} from 'network/gate';
import {findCautions} from 'river/cautions';
import {modelDay} from 'river/days';
import {distanceKm, isSameCell} from 'river/grid';
import {cellOf} from 'river/watchpoint';
import {listWatchpoints, useStore} from 'store/state';
import {Watchpoint} from 'types/records';
import {describeCaution} from 'wording/cautions';
import {cellCoordinates, distanceText} from 'wording/display';
import {NO_RIVER, retryMessage, WAITING_FOR_QUOTA} from 'wording/failures';

interface Props {
  id: string;
  choice: CellChoice;
}

const NoRiver = ({choice}: Pick<Props, 'choice'>) => (
  <>
    <Notice isAlert text={NO_RIVER} />
    <Text variant="small" color="textSecondary">
      {choice.surroundings?.offers.length
        ? 'Pick another flow above, or search for another place.'
        : 'The model has no values for the sea or the coast. Try a place further up the river.'}
    </Text>
  </>
);

const TwinNotice = ({twin}: {twin: Watchpoint}) => (
  <Notice icon="copy-outline" text={`You already watch this cell as “${twin.name}”.`} actionLabel="Open it" onAction={useOpen('Detail', twin.id)} />
);

const SelectedCell = ({id, choice, cell, reading}: Props & CellReading) => {
  const notation = useNotation();
  const today = modelDay(useNow());
  const twin = useStore(state => listWatchpoints(state).find(other => other.id !== id && isSameCell(cellOf(other), cell)));
  const km = distanceKm(choice.place, cell);
  return (
    <>
      {reading ? <Figures columns={2} figures={readingFigures(reading, today, notation)} /> : <NoRiver choice={choice} />}
      <Text variant="small" color="textSecondary">
        Cell <Text variant="smallStrong">{cellCoordinates(cell)}</Text> · <Text variant="smallStrong">{distanceText(km)}</Text> from the place
      </Text>
      {findCautions(km, reading, today).map(caution => (
        <Notice key={caution.kind} text={describeCaution(caution, notation)} />
      ))}
      {twin && <TwinNotice twin={twin} />}
    </>
  );
};

const NotFetched = ({choice}: Pick<Props, 'choice'>) => {
  const {failure, isFetching, otherCell, savedCell, fetchCell} = choice;
  const isPaused = useIsPaused() && isFetching;
  if (isPaused || (isFetching && (otherCell ?? savedCell))) {
    return <Waiting text={isPaused ? WAITING_FOR_QUOTA : 'Fetching the cell…'} />;
  }
  return (
    <>
      {failure === 'no_river' ? <NoRiver choice={choice} /> : failure && <Notice isAlert text={retryMessage(failure)} />}
      {!failure && <Text variant="small">The model divides the world into 5 km squares. Fetch the one nearest this place to see its flow before you save.</Text>}
      <Button label="Fetch river cell" onPress={fetchCell} busy={isFetching} />
    </>
  );
};

/** The selected cell: what flows in it, where it is, and any cautions. */
export const CellCard = ({id, choice}: Props) => (
  <Card testID="cell-card" title="River cell">
    {choice.selected ? <SelectedCell id={id} choice={choice} {...choice.selected} /> : <NotFetched choice={choice} />}
  </Card>
);
