import {useCallback} from 'react';

import {RowGroup} from 'components/content/ActionRows';
import {Card} from 'components/content/Card';
import {ChoiceRow} from 'components/content/ChoiceRow';
import {Notice} from 'components/content/Notice';
import {Waiting} from 'components/content/Waiting';
import {Column, Text} from 'components/core';
import {CellChoice} from 'hooks/useCellChoice';
import {useNotation} from 'hooks/useNotation';
import {distanceKm, isSameCell} from 'river/grid';
import {MAX_OFFER_KM} from 'river/nearby';
import {CellMean} from 'types/river';
import {distanceText} from 'wording/display';
import {describeMean, nameSize, WHICH_RIVER} from 'wording/rivers';

const FlowRow = ({cell, meanFlow, isNearest = false, choice: {place, savedCell, otherCell, pick}}: CellMean & {isNearest?: boolean; choice: CellChoice}) => {
  const notation = useNotation();
  const choose = useCallback(() => pick(cell), [pick, cell]);
  const title = [meanFlow === null ? 'No modeled flow' : nameSize(meanFlow), isNearest && 'nearest', savedCell && isSameCell(cell, savedCell) && 'current'];
  const subtitle = [meanFlow !== null && describeMean(meanFlow, notation), distanceText(distanceKm(place, cell))];
  return (
    <ChoiceRow
      testID={isNearest ? undefined : 'nearby-flow'}
      role="radio"
      title={title.filter(Boolean).join(' · ')}
      subtitle={subtitle.filter(Boolean).join(' · ')}
      isChosen={otherCell ? isSameCell(cell, otherCell) : isNearest}
      onPress={choose}
    />
  );
};

/** The app never switches cell by itself: the largest flow is the wrong one for someone on a tributary. */
export const NearbyFlows = ({choice}: {choice: CellChoice}) => {
  const {nearest, surroundings, savedCell} = choice;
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
  if (!surroundings?.offers.length) {
    return (
      surroundings &&
      savedCell && (
        <Card>
          <Text variant="small">No river of a clearly different size is modeled within {MAX_OFFER_KM} km.</Text>
        </Card>
      )
    );
  }
  return (
    <Column>
      <Card title={WHICH_RIVER} ruled={false}>
        <Text variant="small" color="textSecondary" style={{marginTop: -6, marginBottom: -12}}>
          The model uses 5 km squares, and the nearest one can miss your river.
        </Text>
      </Card>
      <RowGroup role="radiogroup" label={WHICH_RIVER}>
        {nearest && <FlowRow cell={nearest.cell} meanFlow={surroundings.nearestMean} isNearest choice={choice} />}
        {surroundings.offers.map(({cell, meanFlow}) => (
          <FlowRow key={`${cell.lat},${cell.lon}`} cell={cell} meanFlow={meanFlow} choice={choice} />
        ))}
      </RowGroup>
    </Column>
  );
};
