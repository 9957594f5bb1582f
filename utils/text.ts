import {countGraphemes, splitGraphemes} from 'unicode-segmenter/grapheme';

// Control codes, invisible marks that ride along with pasted text, and halves of emoji, which no URL can carry.
// eslint-disable-next-line no-control-regex
const INVISIBLE = /[\u0000-\u0008\u000e-\u001f\u007f\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ud800-\udfff]/gu;
// Roomy for the longest emoji. It bounds the work, and the bytes, that a limit in characters lets through.
const MAX_UNITS_PER_CHARACTER = 16;
// Shaping and normalizing take time with the square of such a run. No writing needs over 30, and joiners do not end one.
const PILED_MARKS = /[\p{M}\p{Cf}\p{Grapheme_Extend}\p{Emoji_Modifier}]{31}/u;
// More than fits on one line of a tablet.
const PREVIEW_SIZE = 300;
const VISIBLE = /[^\s\p{Cc}\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u;

export const hasPiledMarks = (text: string): boolean => PILED_MARKS.test(text.replace(INVISIBLE, ''));

export const isBlank = (text: string): boolean => !VISIBLE.test(text);

/** One line as it was meant: composed accents, single spaces, nothing invisible. */
export const tidyLine = (text: string): string => text.replace(INVISIBLE, '').normalize('NFC').replace(/\s+/g, ' ').trim();

/** Undoes what keyboards substitute: curly apostrophes, long dashes, and full-width digits and commas. */
export const plainPunctuation = (text: string): string =>
  text
    .replace(/[‘’´`]/g, "'")
    .replace(/[‐-—]/g, '-')
    .normalize('NFKC');

/** Characters as a reader counts them, so a flag or a family emoji is one. */
export const countCharacters = (text: string): number => countGraphemes(text);

export const fitsIn = (text: string, limit: number): boolean => text.length <= limit || (text.length <= limit * MAX_UNITS_PER_CHARACTER && countCharacters(text) <= limit);

export const firstCharacters = (text: string, limit: number): string => Array.from(splitGraphemes(text)).slice(0, limit).join('');

/** The start of a text as one line, cheap to draw whatever the text holds. */
export const previewOf = (text: string): string => tidyLine(text.trimStart().slice(0, PREVIEW_SIZE));
