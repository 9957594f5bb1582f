import {useCallback} from 'react';
import {Pressable, Switch} from 'react-native';

import {Row, Text} from 'components/core';
import {colors} from 'theme/colors';
import {TOUCH_TARGET} from 'theme/layout';

const TRACK_COLORS = {false: colors.outline, true: colors.accent};
// Only react-native-web reads this prop. Without it the thumb turns green.
const WEB_THUMB = {activeThumbColor: colors.card};

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export const SwitchRow = ({label, value, onChange, disabled = false}: Props) => {
  const toggle = useCallback(() => onChange(!value), [onChange, value]);
  return (
    <Row gap={12}>
      <Pressable aria-hidden tabIndex={-1} accessible={false} onPress={toggle} disabled={disabled} style={{flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center'}}>
        <Text variant="strong">{label}</Text>
      </Pressable>
      <Switch accessible accessibilityLabel={label} value={value} onValueChange={onChange} disabled={disabled} trackColor={TRACK_COLORS} thumbColor={colors.card} {...WEB_THUMB} />
    </Row>
  );
};
