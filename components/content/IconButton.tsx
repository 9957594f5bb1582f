import {ActivityIndicator} from 'react-native';

import {Icon, IconName, Touchable} from 'components/core';
import {colors} from 'theme/colors';
import {RADIUS} from 'theme/layout';

interface Props {
  label: string;
  icon: IconName;
  onPress: () => void;
  disabled?: boolean;
  busy?: boolean;
}

export const IconButton = ({label, icon, onPress, disabled = false, busy = false}: Props) => (
  <Touchable aria-label={label} aria-busy={busy} onPress={onPress} disabled={disabled || busy} style={{alignItems: 'center', borderRadius: RADIUS}}>
    {busy ? <ActivityIndicator aria-hidden color={colors.accent} /> : <Icon name={icon} size={24} color={disabled ? 'border' : 'accent'} />}
  </Touchable>
);
