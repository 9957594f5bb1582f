import {StyleSheet, View} from 'react-native';
import Animated, {SharedValue, useAnimatedStyle} from 'react-native-reanimated';

import {colors} from 'theme/colors';

const DOT = 12;

export interface CursorStop {
  x: number;
  /** Null on a day with no value. */
  y: number | null;
}

const styles = StyleSheet.create({
  cursor: {position: 'absolute', left: 0, top: 0, pointerEvents: 'none'},
  line: {position: 'absolute', left: -0.5, width: 1, backgroundColor: colors.accent},
  dot: {
    position: 'absolute',
    left: -DOT / 2,
    top: -DOT / 2,
    width: DOT,
    height: DOT,
    borderRadius: DOT / 2,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.accent,
  },
});

/**
 * One view moved by one transform, on the UI thread. Its line overshoots both ways and the surface clips it;
 * on a day with no value, the dot moves out of sight above the surface.
 */
export const Cursor = ({index, stops, height}: {index: SharedValue<number>; stops: CursorStop[]; height: number}) => {
  const position = useAnimatedStyle(() => {
    const stop = stops[index.get()];
    return {transform: [{translateX: stop?.x ?? -DOT}, {translateY: stop?.y ?? -DOT}]};
  });
  return (
    <Animated.View testID="ribbon-cursor" style={[styles.cursor, position]}>
      <View style={[styles.line, {top: -height, height: 2 * height + DOT}]} />
      <View style={styles.dot} />
    </Animated.View>
  );
};
