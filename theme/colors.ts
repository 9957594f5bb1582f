/** A river is only ever blue or grey: red, amber and green would read as a verdict on safety. */
export const colors = {
  accent: '#096DD9',
  accentPressed: '#0050B3',
  navy: '#142D56',
  range: '#98CBFF',
  /** The usual range. It lets the grid show through. */
  usual: 'rgba(77, 77, 77, 0.16)',
  tint: '#ECF6FF',
  page: '#F6F8FC',
  card: '#FFFFFF',
  text: '#262626',
  textSecondary: '#4D4D4D',
  border: '#D9D9D9',
  /** Dark enough to mark the edge of a control, which needs a contrast of 3. */
  outline: '#858585',
  muted: '#EDEDED',
  /** For form errors and deleting only. */
  error: '#C4161C',
  errorPressed: '#9C1015',
  scrim: 'rgba(20, 45, 86, 0.5)',
} as const;

export type ColorKey = keyof typeof colors;
