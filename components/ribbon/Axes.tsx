import {format} from 'd3-format';
import {View} from 'react-native';

import {Text} from 'components/core';
import {Frame} from 'components/ribbon/geometry';
import {estimateTextWidth, TextVariant, typeScale} from 'theme/typography';

const GUTTER_GAP = 4;

export const tickText = format(',~f');

export const gutterWidth = (labels: string[], fontScale: number): number =>
  Math.ceil(Math.max(...labels.map(label => estimateTextWidth(label, 'caption', fontScale)))) + 2 * GUTTER_GAP;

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
        style={{position: 'absolute', right: GUTTER_GAP, top: frame.y(tick) - (typeScale.caption.lineHeight * fontScale) / 2}}>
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
