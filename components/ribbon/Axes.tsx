import {View} from 'react-native';

import {Text} from 'components/core';
import {GUTTER_GAP, tickText} from 'components/ribbon/layOutPlot';
import {Frame} from 'components/ribbon/scales';
import {estimateTextWidth, TextVariant, typeScale} from 'theme/typography';

interface ValueAxisProps {
  frame: Frame;
  ticks: number[];
  suffix?: string;
  width: number;
  fontScale: number;
}

export const ValueAxis = ({frame, ticks, suffix = '', width, fontScale}: ValueAxisProps) => (
  <View aria-hidden style={{width, height: frame.height}}>
    {ticks.map(tick => (
      <Text
        key={tick}
        variant="caption"
        color="textSecondary"
        style={{position: 'absolute', right: GUTTER_GAP, top: frame.tickY(tick) - (typeScale.caption.lineHeight * fontScale) / 2}}>
        {tickText(tick) + suffix}
      </Text>
    ))}
  </View>
);

interface LabelStripProps {
  labels: {text: string; x: number}[];
  width: number;
  fontScale: number;
  variant?: TextVariant;
}

/** Labels centred on their place along the plot, and nudged inward at its ends. */
export const LabelStrip = ({labels, width, fontScale, variant = 'caption'}: LabelStripProps) => (
  <View style={{width, height: typeScale[variant].lineHeight * fontScale}}>
    {labels.map(({text, x}) => {
      const labelWidth = estimateTextWidth(text, variant, fontScale) + 10 * fontScale;
      return (
        <Text
          key={text}
          variant={variant}
          color="textSecondary"
          centered
          style={{position: 'absolute', width: labelWidth, left: Math.min(Math.max(x - labelWidth / 2, -8), width - labelWidth + 8)}}>
          {text}
        </Text>
      );
    })}
  </View>
);
