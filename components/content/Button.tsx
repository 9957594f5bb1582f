import {ActivityIndicator} from 'react-native';

import {Row, Text, Touchable} from 'components/core';
import {useIsArmed} from 'hooks/useIsArmed';
import {ColorKey, colors} from 'theme/colors';
import {RADIUS} from 'theme/layout';

const LOOKS = {
  filled: {fill: 'accent', pressedFill: 'accentPressed', edge: 'accent', text: 'card'},
  outlined: {fill: 'card', pressedFill: 'tint', edge: 'accent', text: 'accent'},
  plain: {fill: 'card', pressedFill: 'tint', edge: 'card', text: 'accent'},
  deleting: {fill: 'error', pressedFill: 'errorPressed', edge: 'error', text: 'card'},
  disabled: {fill: 'muted', pressedFill: 'muted', edge: 'muted', text: 'textSecondary'},
} satisfies Record<string, Record<string, ColorKey>>;

interface Props {
  label: string;
  onPress: () => void;
  look?: Exclude<keyof typeof LOOKS, 'disabled'>;
  disabled?: boolean;
  busy?: boolean;
  /** It ignores taps, and looks as usual. */
  isInert?: boolean;
}

export const Button = ({label, onPress, look = 'filled', disabled = false, busy = false, isInert = false}: Props) => {
  const isDisabled = disabled || busy;
  const {fill, pressedFill, edge, text} = LOOKS[isDisabled ? 'disabled' : look];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isInert}
      // Android never stops announcing “busy” on a view that has no label of its own.
      aria-label={label}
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

/** For a button that deletes, discards or decides, and may appear under a finger. */
export const GuardedButton = (props: Props) => <Button {...props} isInert={!useIsArmed()} />;
