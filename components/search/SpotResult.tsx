import {RowGroup} from 'components/content/ActionRows';
import {Card} from 'components/content/Card';
import {Notice} from 'components/content/Notice';
import {PlaceRow} from 'components/search/PlaceRow';
import {Spot} from 'river/spot';
import {placeCoordinates} from 'wording/display';
import {ASSUMPTIONS, describeHemispheres} from 'wording/search';

export const SpotResult = ({spot: {point, assumed}}: {spot: Spot}) => (
  <>
    {assumed && (
      <Card>
        <Notice text={ASSUMPTIONS[assumed]} />
      </Card>
    )}
    <RowGroup>
      <PlaceRow label={placeCoordinates(point)} detail={describeHemispheres(point)} point={point} />
    </RowGroup>
  </>
);
