import {RowGroup} from 'components/content/ActionRows';
import {Card} from 'components/content/Card';
import {Footnote} from 'components/content/Footnote';
import {Notice} from 'components/content/Notice';
import {Text} from 'components/core';
import {PlaceRow} from 'components/search/PlaceRow';
import {PlaceSearch} from 'network/geocoding';
import {placeCoordinates} from 'wording/display';
import {describeWidening, NO_PLACES, TRY_COORDINATES} from 'wording/search';

export const SearchResults = ({query, result: {places, widened}}: {query: string; result: PlaceSearch}) =>
  places.length === 0 ? (
    <Card>
      <Notice isAlert icon="search" text={NO_PLACES} />
      <Text variant="small" color="textSecondary">
        {TRY_COORDINATES}
      </Text>
    </Card>
  ) : (
    <>
      {widened && (
        <Card>
          <Notice text={describeWidening(query, widened)} />
        </Card>
      )}
      <RowGroup>
        {places.map(place => (
          <PlaceRow key={place.id} label={place.label} detail={placeCoordinates(place)} point={place} />
        ))}
      </RowGroup>
      <Footnote source="GeoNames" />
    </>
  );
