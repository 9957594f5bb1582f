import {Lato_400Regular} from '@expo-google-fonts/lato/400Regular';
import {Lato_700Bold} from '@expo-google-fonts/lato/700Bold';
import {Lato_900Black} from '@expo-google-fonts/lato/900Black';
import {TextStyle} from 'react-native';

export const fontFiles = {Lato_400Regular, Lato_700Bold, Lato_900Black};

const fontFamilies = {regular: 'Lato_400Regular', bold: 'Lato_700Bold', heavy: 'Lato_900Black'} satisfies Record<string, keyof typeof fontFiles>;

const face = (fontFamily: string, fontSize: number, lineHeight: number) => ({fontFamily, fontSize, lineHeight});

export const typeScale = {
  headline: face(fontFamilies.heavy, 28, 34),
  title: face(fontFamilies.heavy, 20, 24),
  figure: face(fontFamilies.bold, 20, 24),
  heading: face(fontFamilies.heavy, 16, 22),
  strong: face(fontFamilies.bold, 16, 22),
  body: face(fontFamilies.regular, 16, 22),
  small: face(fontFamilies.regular, 14, 21),
  smallStrong: face(fontFamilies.bold, 14, 21),
  label: {...face(fontFamilies.heavy, 13, 18), textTransform: 'uppercase'},
  caption: face(fontFamilies.regular, 12, 18),
  captionStrong: face(fontFamilies.bold, 12, 18),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typeScale;

/** Text follows the system's size up to this multiple. */
export const MAX_FONT_SCALE = 2;

const countOf = (pattern: RegExp, text: string): number => text.match(pattern)?.length ?? 0;

/** A slightly generous estimate for Lato, for laying out text before it can be measured. */
export const estimateTextWidth = (text: string, variant: TextVariant, fontScale: number): number =>
  (text.length * 0.49 + countOf(/\d/g, text) * 0.1 + countOf(/%/g, text) * 0.35) * typeScale[variant].fontSize * fontScale;

export const estimateTextHeight = (text: string, variant: TextVariant, fontScale: number, width: number): number => {
  // A word that does not fit moves to the next line whole.
  const lines = text.split(' ').reduce<string[]>((before, word) => {
    const longer = `${before.at(-1)} ${word}`;
    return before.length > 0 && estimateTextWidth(longer, variant, fontScale) <= width ? [...before.slice(0, -1), longer] : [...before, word];
  }, []);
  return lines.length * typeScale[variant].lineHeight * fontScale;
};
