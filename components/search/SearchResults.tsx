import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

import {RowGroup} from 'components/content/ActionRows';
import {Card} from 'components/content/Card';
import {Footnote} from 'components/content/Footnote';
import {Notice} from 'components/content/Notice';
import {Column, Icon, Row, Text, Touchable} from 'components/core';
import {PlaceSearch} from 'network/geocoding';
import {StackNavigation} from 'routes';
import {CARD_PADDING} from 'theme/layout';
import {Place} from 'types/river';
import {placeCoordinates} from 'wording/display';

const PlaceRow = ({place: {label, lat, lon}}: {place: Place}) => {
  const navigation = useNavigation<StackNavigation>();
  const review = useCallback(() => navigation.navigate('Review', {label, lat, lon}), [navigation, label, lat, lon]);
  return (
    <Touchable testID="place-result" onPress={review}>
      <Row padX={CARD_PADDING} padY={10} gap={12}>
        <Column grow>
          <Text variant="strong">{label}</Text>
          <Text variant="small" color="textSecondary">
            {placeCoordinates({lat, lon})}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="outline" />
      </Row>
    </Touchable>
  );
};

export const SearchResults = ({query, result: {places, rephrased}}: {query: string; result: PlaceSearch}) =>
  places.length === 0 ? (
    <Card>
      <Notice isAlert icon="search" text="No places found, try a nearby town or landmark." />
      {rephrased !== null && (
        <Text variant="small" color="textSecondary">
          Also searched for “{rephrased}”.
        </Text>
      )}
    </Card>
  ) : (
    <>
      {rephrased !== null && (
        <Card>
          <Notice text={`Nothing matched “${query}”. Showing results for “${rephrased}”.`} />
        </Card>
      )}
      <RowGroup>
        {places.map(place => (
          <PlaceRow key={place.id} place={place} />
        ))}
      </RowGroup>
      <Footnote source="GeoNames" />
    </>
  );
