import Ionicons from '@expo/vector-icons/Ionicons';
import {ComponentProps} from 'react';

import {ColorKey, colors} from 'theme/colors';

export type IconName = ComponentProps<typeof Ionicons>['name'];

export const iconFont = Ionicons.font as Record<string, number>;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorKey;
  /** Only for an icon that says something which no text beside it does. */
  label?: string;
}

export const Icon = ({name, size = 20, color = 'accent', label}: Props) => (
  <Ionicons {...(label ? {role: 'img', 'aria-label': label} : {'aria-hidden': true})} name={name} size={size} color={colors[color]} />
);
