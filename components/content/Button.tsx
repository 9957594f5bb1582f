import {ActivityIndicator} from 'react-native';

import {Row, Text, Touchable} from 'components/core';
import {ColorKey, colors} from 'theme/colors';
import {RADIUS} from 'theme/layout';

const LOOKS = {
  filled: {fill: 'accent', pressedFill: 'accentPressed', edge: 'accent', text: 'card'},
  outlined: {fill: 'card', pressedFill: 'tint', edge: 'accent', text: 'accent'},
  deleting: {fill: 'error', pressedFill: 'errorPressed', edge: 'error', text: 'card'},
  disabled: {fill: 'muted', pressedFill: 'muted', edge: 'muted', text: 'textSecondary'},
} satisfies Record<string, Record<string, ColorKey>>;

interface Props {
  label: string;
  onPress: () => void;
  look?: 'filled' | 'outlined' | 'deleting';
  disabled?: boolean;
  busy?: boolean;
}

export const Button = ({label, onPress, look = 'filled', disabled = false, busy = false}: Props) => {
  const isDisabled = disabled || busy;
  const {fill, pressedFill, edge, text} = LOOKS[isDisabled ? 'disabled' : look];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      aria-busy={busy}
      fill={fill}
      pressedFill={pressedFill}
      style={{borderRadius: RADIUS, borderWidth: 2, borderColor: colors[edge]}}>
      <Row gap={8} padX={16} padY={10} justify="center">
        {busy && <ActivityIndicator aria-hidden color={colors[text]} />}
        <Text variant="strong" color={text} centered>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
};
