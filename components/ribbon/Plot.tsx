import {memo} from 'react';
import Svg, {Circle, Path, Rect} from 'react-native-svg';

import {Shapes} from 'components/ribbon/geometry';
import {Frame, INSET} from 'components/ribbon/scales';
import {STROKES} from 'components/ribbon/strokes';
import {colors} from 'theme/colors';
import {IsoDate} from 'types/river';

interface Props {
  frame: Frame;
  shapes: Shapes;
  usual?: string;
  reference: number | null;
  dateTicks?: IsoDate[];
}

/** The drawing, for the ribbon and the sparkline alike. It knows nothing of the cursor, so scrubbing never redraws it. */
export const Plot = memo(function Plot({frame: {width, height, ticks, tickY, x, y}, shapes, usual = '', reference, dateTicks = []}: Props) {
  const floor = height - INSET;
  const across = (level: number) => `M0,${level}H${width}`;
  return (
    <Svg width={width} height={height} pointerEvents="none">
      <Rect x={shapes.dividerX} y={INSET} width={width - shapes.dividerX} height={floor - INSET} fill={colors.page} />
      <Path d={ticks.map(tick => across(tickY(tick))).join('')} stroke={colors.muted} />
      {usual !== '' && <Path testID="plot-usual" d={usual} {...STROKES.usual} />}
      <Path d={across(floor) + dateTicks.map(date => `M${x(date)},${floor}v5`).join('')} stroke={colors.outline} />
      {shapes.range !== '' && <Path testID="plot-range" d={shapes.range} {...STROKES.range} />}
      {shapes.rangeBars !== '' && <Path d={shapes.rangeBars} stroke={colors.range} strokeWidth={5} />}
      {reference !== null && <Path testID="plot-reference" d={across(y(reference))} {...STROKES.reference} />}
      <Path testID="plot-divider" d={`M${shapes.dividerX},0V${floor}`} stroke={colors.textSecondary} />
      {shapes.history !== '' && <Path testID="plot-history" d={shapes.history} {...STROKES.history} />}
      {shapes.forecast !== '' && <Path testID="plot-forecast" d={shapes.forecast} {...STROKES.forecast} />}
      {shapes.overflow !== '' && <Path testID="plot-overflow" d={shapes.overflow} fill={colors.navy} />}
      {shapes.dots.map(dot => (
        <Circle key={dot.x} cx={dot.x} cy={dot.y} r={2} stroke={STROKES[dot.kind].stroke} strokeWidth={1.5} fill={dot.kind === 'history' ? colors.navy : colors.card} />
      ))}
    </Svg>
  );
});
