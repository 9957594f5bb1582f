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
import {findCautions} from 'river/cautions';
import {modelDay} from 'river/days';
import {distanceKm} from 'river/grid';
import {Point} from 'types/river';
import {describeCaution} from 'wording/cautions';
import {cellCoordinates, distanceText} from 'wording/display';
import {NO_RIVER, retryMessage} from 'wording/failures';

const NoRiver = ({hasOffers}: {hasOffers: boolean}) => (
  <>
    <Notice isAlert text={NO_RIVER} />
    <Text variant="small" color="textSecondary">
      {hasOffers ? 'Pick one of the flows nearby, or search for another place.' : 'The model has no values for the sea or the coast. Try a town further up the river.'}
    </Text>
  </>
);

/** The selected cell on Review: where it is, what flows in it, and any cautions. */
export const CellCard = ({place, choice}: {place: Point; choice: CellChoice}) => {
  const {selected, failure, isFetching, picked, surroundings} = choice;
  const notation = useNotation();
  const today = modelDay(useNow());
  const noRiver = <NoRiver hasOffers={Boolean(surroundings?.offers.length)} />;

  if (selected) {
    const {cell, reading} = selected;
    const cellDistanceKm = distanceKm(place, cell);
    const location = [
      {label: 'Cell', value: cellCoordinates(cell)},
      {label: 'From the place', value: distanceText(cellDistanceKm)},
    ];
    return (
      <Card testID="cell-card" title="River cell">
        <Figures columns={2} figures={reading ? [...location, ...readingFigures(reading, today, notation)] : location} />
        {!reading && noRiver}
        {findCautions(cellDistanceKm, reading, today).map(caution => (
          <Notice key={caution.kind} text={describeCaution(caution, notation)} />
        ))}
      </Card>
    );
  }

  return (
    <Card testID="cell-card" title="River cell">
      {failure === 'no_river' ? noRiver : failure && <Notice isAlert text={retryMessage(failure)} />}
      {!failure && !picked && <Text variant="small">The model divides the world into 5 km squares. Fetch the one nearest this place to see its flow before you save.</Text>}
      {picked && isFetching ? <Waiting text="Fetching that cell…" /> : <Button label="Fetch river cell" onPress={choice.fetchCell} busy={isFetching} />}
    </Card>
  );
};
