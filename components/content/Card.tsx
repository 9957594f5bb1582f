import {PropsWithChildren, ReactNode} from 'react';

import {Column, Divider, Row, Text} from 'components/core';
import {CARD_PADDING} from 'theme/layout';

interface Props {
  title?: string;
  /** Sits beside the title, or under it when there is no room. */
  aside?: ReactNode;
  ruled?: boolean;
  /** For the cards that must share the first screenful. */
  isTight?: boolean;
  testID?: string;
}

export const Card = ({title, aside, ruled = true, isTight = false, testID, children}: PropsWithChildren<Props>) => (
  <Column testID={testID} fill="card" padX={CARD_PADDING} padY={isTight ? 12 : CARD_PADDING} gap={isTight ? 8 : 10}>
    {title !== undefined && (
      <Row justify="space-between" gap={8} wrap>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {aside}
      </Row>
    )}
    {title !== undefined && ruled && <Divider />}
    {children}
  </Column>
);
