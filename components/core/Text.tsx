import {Text as NativeText, StyleSheet, TextProps} from 'react-native';

import {ColorKey, colors} from 'theme/colors';
import {MAX_FONT_SCALE, TextVariant, typeScale} from 'theme/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorKey;
  centered?: boolean;
}

const variants = StyleSheet.create(typeScale);
const styles = StyleSheet.create({wrapping: {flexShrink: 1}, centered: {textAlign: 'center'}});

export const Text = ({variant = 'body', color = 'text', centered, style, ...props}: Props) => (
  <NativeText maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} style={[styles.wrapping, variants[variant], centered && styles.centered, {color: colors[color]}, style]} />
);
