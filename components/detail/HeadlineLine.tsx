import {PropsWithChildren} from 'react';

import {Column, Icon, IconName, Row, Text} from 'components/core';
import {useContentSize} from 'hooks/useContentSize';
import {typeScale} from 'theme/typography';
import {Statement} from 'wording/display';

const ICON_SIZE = 18;
const GAP = 8;

export const LINE_INDENT = ICON_SIZE + GAP;

export const StatementText = ({text, emphasis}: Statement) => {
  const at = text.indexOf(emphasis);
  return (
    <Text variant="small">
      {text.slice(0, at)}
      <Text variant="smallStrong">{emphasis}</Text>
      {text.slice(at + emphasis.length)}
    </Text>
  );
};

interface Props {
  icon: IconName;
  testID: string;
}

export const HeadlineLine = ({icon, testID, children}: PropsWithChildren<Props>) => (
  <Row testID={testID} gap={GAP} align="flex-start">
    <Column justify="center" style={{height: typeScale.small.lineHeight * useContentSize().fontScale}}>
      <Icon name={icon} size={ICON_SIZE} />
    </Column>
    <Column grow>{children}</Column>
  </Row>
);
