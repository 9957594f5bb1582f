import {View, ViewProps, ViewStyle} from 'react-native';

import {ColorKey, colors} from 'theme/colors';

interface LayoutProps extends ViewProps {
  gap?: number;
  padX?: number;
  padY?: number;
  fill?: ColorKey;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  wrap?: boolean;
}

const layout = (flexDirection: 'row' | 'column', {gap, padX, padY, fill, align, justify, grow, wrap, style, ...props}: LayoutProps) => (
  <View
    {...props}
    style={[
      {
        flexDirection,
        gap,
        paddingHorizontal: padX,
        paddingVertical: padY,
        backgroundColor: fill && colors[fill],
        alignItems: align,
        justifyContent: justify,
        flex: grow ? 1 : undefined,
        flexWrap: wrap ? 'wrap' : undefined,
      },
      style,
    ]}
  />
);

export const Column = (props: LayoutProps) => layout('column', props);

export const Row = (props: LayoutProps) => layout('row', {align: 'center', ...props});

export const Divider = () => <View style={{height: 1, backgroundColor: colors.muted}} />;
