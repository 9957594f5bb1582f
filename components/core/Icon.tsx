import Ionicons from '@expo/vector-icons/Ionicons';
import {ComponentProps} from 'react';

import {ColorKey, colors} from 'theme/colors';

export type IconName = ComponentProps<typeof Ionicons>['name'];

export const iconFont = Ionicons.font as Record<string, number>;

/** Decoration only: the control or text beside it carries the meaning. */
export const Icon = ({name, size = 20, color = 'accent'}: {name: IconName; size?: number; color?: ColorKey}) => (
  <Ionicons aria-hidden name={name} size={size} color={colors[color]} />
);
