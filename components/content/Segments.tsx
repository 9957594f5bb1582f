import {useCallback} from 'react';
import {StyleSheet} from 'react-native';

import {Row, Text, Touchable} from 'components/core';
import {colors} from 'theme/colors';
import {RADIUS} from 'theme/layout';

interface Props<Value extends string> {
  label: string;
  names: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

const styles = StyleSheet.create({
  track: {borderRadius: RADIUS, flexShrink: 1},
  segment: {flexGrow: 1, flexShrink: 1, paddingHorizontal: 10, borderRadius: RADIUS, borderWidth: 1, borderColor: 'transparent'},
  chosen: {borderColor: colors.outline},
});

const Segment = <Value extends string>({option, names, value, onChange}: Props<Value> & {option: Value}) => {
  const choose = useCallback(() => onChange(option), [onChange, option]);
  const isChosen = option === value;
  return (
    <Touchable role="radio" aria-checked={isChosen} onPress={choose} fill={isChosen ? 'card' : undefined} style={[styles.segment, isChosen && styles.chosen]}>
      <Text variant={isChosen ? 'smallStrong' : 'small'} color={isChosen ? 'text' : 'textSecondary'} centered>
        {names[option]}
      </Text>
    </Touchable>
  );
};

export const Segments = <Value extends string>(props: Props<Value>) => (
  <Row role="radiogroup" aria-label={props.label} fill="muted" align="stretch" style={styles.track}>
    {(Object.keys(props.names) as Value[]).map(option => (
      <Segment key={option} option={option} {...props} />
    ))}
  </Row>
);
