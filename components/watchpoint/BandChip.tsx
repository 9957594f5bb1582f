import {Icon, IconName, Row, Text} from 'components/core';
import {ColorKey} from 'theme/colors';
import {Band} from 'types/river';
import {BAND_NAMES} from 'wording/bands';

const LOOKS: Record<Band, {icon: IconName; fill: ColorKey; ink: ColorKey}> = {
  high_relative: {icon: 'chevron-up-circle-outline', fill: 'navy', ink: 'card'},
  rising: {icon: 'trending-up', fill: 'range', ink: 'navy'},
  changing: {icon: 'swap-vertical', fill: 'tint', ink: 'accentPressed'},
  steady: {icon: 'remove', fill: 'muted', ink: 'text'},
  insufficient: {icon: 'help-circle-outline', fill: 'muted', ink: 'textSecondary'},
};

/** The label comes with the chip, so that no screen can show a band without it. */
export const BandChip = ({band, isStacked = false}: {band: Band; isStacked?: boolean}) => {
  const {icon, fill, ink} = LOOKS[band];
  return (
    <Row wrap={!isStacked} align={isStacked ? 'flex-end' : 'center'} style={{flexDirection: isStacked ? 'column-reverse' : 'row', columnGap: 6, flexShrink: 1}}>
      <Text variant="caption" color="textSecondary">
        Evidence prompt
      </Text>
      <Row testID="band-chip" fill={fill} padX={10} padY={2} gap={5} style={{borderRadius: 999, flexShrink: 1}}>
        <Icon name={icon} size={15} color={ink} />
        <Text variant="smallStrong" color={ink}>
          {BAND_NAMES[band]}
        </Text>
      </Row>
    </Row>
  );
};
