/** Two versions of a text as one, with nothing lost. A version that stands whole inside the other is not repeated. */
export const keepBoth = (first: string, second: string): string => (first.includes(second) ? first : second.includes(first) ? second : `${first}\n\n${second}`);
