import {ActivityIndicator} from 'react-native';

import {Row, Text} from 'components/core';
import {colors} from 'theme/colors';

export const Waiting = ({text}: {text: string}) => (
  <Row gap={10} aria-live="polite">
    <ActivityIndicator aria-hidden color={colors.accent} />
    <Text variant="small" color="textSecondary">
      {text}
    </Text>
  </Row>
);
