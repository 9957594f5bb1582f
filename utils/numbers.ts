/** Never gives −0, which would print with its sign and differ from 0 once stored. */
export const roundTo = (value: number, decimals: number): number => Math.round(value * 10 ** decimals) / 10 ** decimals || 0;
