import {useCallback} from 'react';

import {RowGroup} from 'components/content/ActionRows';
import {Card} from 'components/content/Card';
import {ChoiceRow} from 'components/content/ChoiceRow';
import {Notice} from 'components/content/Notice';
import {Waiting} from 'components/content/Waiting';
import {Column, Text} from 'components/core';
import {CellChoice} from 'hooks/useCellChoice';
import {distanceKm} from 'river/grid';
import {Offer, Point} from 'types/river';
import {distanceText} from 'wording/display';
import {NO_RIVER} from 'wording/failures';

const TITLE = 'Modeled flows nearby';

const averageText = (meanFlow: number) => `About ${meanFlow.toFixed(2)} m³/s on average`;

const OfferRow = ({offer, choice: {picked, pick}}: {offer: Offer; choice: CellChoice}) => {
  const choose = useCallback(() => pick(offer), [pick, offer]);
  return (
    <ChoiceRow
      testID="nearby-flow"
      role="radio"
      title={averageText(offer.meanFlow)}
      subtitle={`${distanceText(offer.distanceKm)} away`}
      isChosen={picked === offer}
      onPress={choose}
    />
  );
};

/** The app never switches cell by itself: the largest flow is the wrong one for someone on a tributary. */
export const NearbyFlows = ({place, choice}: {place: Point; choice: CellChoice}) => {
  const {nearest, surroundings, picked, pick} = choice;
  const chooseNearest = useCallback(() => pick(null), [pick]);

  if (choice.isLookingAround) {
    return (
      <Card>
        <Waiting text="Looking for other flows nearby…" />
      </Card>
    );
  }
  if (choice.hasLookAroundFailed) {
    return (
      <Card>
        <Notice text="Could not check for other flows nearby." actionLabel="Retry" onAction={choice.retryLookAround} />
      </Card>
    );
  }
  if (!nearest || !surroundings?.offers.length) {
    return null;
  }

  const nearestFlow = !nearest.reading ? NO_RIVER : surroundings.nearestMean === null ? 'No recent values' : averageText(surroundings.nearestMean);
  return (
    <Column>
      <Card title={TITLE} ruled={false}>
        <Text variant="small" color="textSecondary" style={{marginBottom: -10}}>
          The model uses 5 km squares, so the nearest one can miss your river. Pick the size that fits it.
        </Text>
      </Card>
      <RowGroup role="radiogroup" label={TITLE}>
        <ChoiceRow role="radio" title="Nearest cell" subtitle={`${nearestFlow} · ${distanceText(distanceKm(place, nearest.cell))}`} isChosen={!picked} onPress={chooseNearest} />
        {surroundings.offers.map(offer => (
          <OfferRow key={offer.meanFlow} offer={offer} choice={choice} />
        ))}
      </RowGroup>
    </Column>
  );
};
