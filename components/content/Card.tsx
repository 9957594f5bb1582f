import {PropsWithChildren, ReactNode} from 'react';

import {Column, Divider, Row, Text} from 'components/core';
import {CARD_PADDING} from 'theme/layout';

interface Props {
  title?: string;
  /** Sits beside the title, or under it when there is no room. */
  aside?: ReactNode;
  ruled?: boolean;
  testID?: string;
}

export const Card = ({title, aside, ruled = true, testID, children}: PropsWithChildren<Props>) => (
  <Column testID={testID} fill="card" padX={CARD_PADDING} padY={CARD_PADDING} gap={10}>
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
