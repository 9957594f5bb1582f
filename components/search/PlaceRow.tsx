import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

import {Column, Icon, Row, Text, Touchable} from 'components/core';
import {StackNavigation} from 'routes';
import {CARD_PADDING} from 'theme/layout';
import {Point} from 'types/river';

export const PlaceRow = ({label, detail, point: {lat, lon}}: {label: string; detail: string; point: Point}) => {
  const navigation = useNavigation<StackNavigation>();
  const review = useCallback(() => navigation.navigate('Review', {label, lat, lon}), [navigation, label, lat, lon]);
  return (
    <Touchable testID="place-result" onPress={review}>
      <Row padX={CARD_PADDING} padY={10} gap={12}>
        <Column grow>
          <Text variant="strong">{label}</Text>
          <Text variant="small" color="textSecondary">
            {detail}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="outline" />
      </Row>
    </Touchable>
  );
};
