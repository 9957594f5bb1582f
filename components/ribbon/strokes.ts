import {colors} from 'theme/colors';

/** Shared by the plot and its legend. History is solid and the forecast dashed, so they differ by more than colour. */
export const STROKES = {
  history: {stroke: colors.navy, strokeWidth: 2, strokeLinejoin: 'round', fill: 'none'},
  forecast: {stroke: colors.accentPressed, strokeWidth: 2, strokeLinejoin: 'round', strokeDasharray: '5 3', fill: 'none'},
  // The pale fill alone has too little contrast, and a range of zero width would vanish.
  range: {stroke: colors.accent, strokeWidth: 0.5, strokeLinejoin: 'round', fill: colors.range},
  usual: {fill: colors.usual},
  reference: {stroke: colors.textSecondary, strokeWidth: 1.25, strokeDasharray: '1.5 3.5', fill: 'none'},
} as const;
