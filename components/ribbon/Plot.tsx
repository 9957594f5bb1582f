import {memo} from 'react';
import Svg, {Circle, Path, Rect} from 'react-native-svg';

import {Frame, INSET, Shapes} from 'components/ribbon/geometry';
import {STROKES} from 'components/ribbon/strokes';
import {colors} from 'theme/colors';
import {IsoDate} from 'types/river';

interface Props {
  frame: Frame;
  shapes: Shapes;
  reference: number | null;
  dateTicks?: IsoDate[];
}

/** The drawing, for the ribbon and the sparkline alike. It knows nothing of the cursor, so scrubbing never redraws it. */
export const Plot = memo(function Plot({frame: {width, height, ticks, x, y}, shapes, reference, dateTicks = []}: Props) {
  const floor = height - INSET;
  const across = (value: number) => `M0,${y(value)}H${width}`;
  return (
    <Svg width={width} height={height} pointerEvents="none">
      <Rect x={shapes.dividerX} y={INSET} width={width - shapes.dividerX} height={floor - INSET} fill={colors.page} />
      <Path d={ticks.map(across).join('')} stroke={colors.muted} />
      <Path d={across(0) + dateTicks.map(date => `M${x(date)},${floor}v5`).join('')} stroke={colors.outline} />
      {shapes.range !== '' && <Path testID="plot-range" d={shapes.range} {...STROKES.range} />}
      {shapes.rangeBars !== '' && <Path d={shapes.rangeBars} stroke={colors.range} strokeWidth={5} />}
      {reference !== null && <Path testID="plot-reference" d={across(reference)} {...STROKES.reference} />}
      <Path testID="plot-divider" d={`M${shapes.dividerX},0V${floor}`} stroke={colors.textSecondary} />
      {shapes.history !== '' && <Path testID="plot-history" d={shapes.history} {...STROKES.history} />}
      {shapes.forecast !== '' && <Path testID="plot-forecast" d={shapes.forecast} {...STROKES.forecast} />}
      {shapes.dots.map(dot => (
        <Circle key={dot.x} cx={dot.x} cy={dot.y} r={2} stroke={STROKES[dot.kind].stroke} strokeWidth={1.5} fill={dot.kind === 'history' ? colors.navy : colors.card} />
      ))}
    </Svg>
  );
});
