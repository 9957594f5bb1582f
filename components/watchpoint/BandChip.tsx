import {Icon, IconName, Row, Text} from 'components/core';
import {useContentSize} from 'hooks/useContentSize';
import {changingDirection} from 'river/movement';
import {ColorKey} from 'theme/colors';
import {Band, Context} from 'types/river';
import {BAND_NAMES} from 'wording/bands';

const LOOKS: Record<Band, {icon: IconName; fill: ColorKey; ink: ColorKey}> = {
  high_relative: {icon: 'chevron-up-circle-outline', fill: 'navy', ink: 'card'},
  rising: {icon: 'trending-up', fill: 'range', ink: 'navy'},
  changing: {icon: 'swap-vertical', fill: 'tint', ink: 'accentPressed'},
  steady: {icon: 'remove', fill: 'muted', ink: 'text'},
  insufficient: {icon: 'help-circle-outline', fill: 'muted', ink: 'textSecondary'},
};

interface Props {
  context: Context;
  isStacked?: boolean;
  isLink?: boolean;
  testID?: string;
}

/** The label comes with the chip, so that no screen can show a band without it. */
export const BandChip = ({context, isStacked = false, isLink = false, testID}: Props) => {
  const {icon, fill, ink} = LOOKS[context.band];
  const name = BAND_NAMES[context.band];
  // With large text the chip has a line of its own.
  const stackEdge = useContentSize().hasLargeText ? 'flex-start' : 'flex-end';
  const direction = context.band === 'changing' ? changingDirection(context) : undefined;
  return (
    <Row wrap={!isStacked} align={isStacked ? stackEdge : 'center'} style={{flexDirection: isStacked ? 'column-reverse' : 'row', columnGap: 6, flexShrink: 1}}>
      <Text variant="caption" color={isLink ? 'accentPressed' : 'textSecondary'} style={isLink && {textDecorationLine: 'underline'}}>
        Evidence prompt
      </Text>
      <Row testID={testID} fill={fill} padX={10} padY={2} gap={5} style={{borderRadius: 999, flexShrink: 1}}>
        <Icon name={direction ? `arrow-${direction}` : icon} label={direction} size={15} color={ink} />
        <Text variant="smallStrong" color={ink}>
          {name}
        </Text>
      </Row>
    </Row>
  );
};
