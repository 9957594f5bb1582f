import {useCallback} from 'react';
import {Pressable, PressableProps, PressableStateCallbackType, StyleProp, ViewStyle} from 'react-native';

import {ColorKey, colors} from 'theme/colors';
import {TOUCH_TARGET} from 'theme/layout';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  fill?: ColorKey;
  pressedFill?: ColorKey;
}

/** Everything tappable is large enough for a thumb, and shows that it was pressed. */
export const Touchable = ({onPress, style, fill, pressedFill = 'tint', role = 'button', ...props}: TouchableProps) => {
  const styleFor = useCallback(
    ({pressed}: PressableStateCallbackType): StyleProp<ViewStyle> => [
      {minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center', backgroundColor: pressed ? colors[pressedFill] : fill && colors[fill]},
      style,
    ],
    [fill, pressedFill, style],
  );
  // The press event is held back, so that a handler with an optional argument cannot mistake it for one.
  const press = useCallback(() => onPress(), [onPress]);
  return <Pressable {...props} role={role} onPress={press} style={styleFor} />;
};
