import {ComponentProps} from 'react';

import {Touchable} from 'components/core';
import {BandChip} from 'components/watchpoint/BandChip';
import {useOpen} from 'hooks/useOpen';
import {RADIUS} from 'theme/layout';

/** On Detail, the chip and its label open what they mean. */
export const ExplainedBand = (props: ComponentProps<typeof BandChip>) => (
  <Touchable accessibilityHint="Explains the bands" onPress={useOpen('Bands')} style={{borderRadius: RADIUS, flexShrink: 1}}>
    <BandChip {...props} isLink />
  </Touchable>
);
