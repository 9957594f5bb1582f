import {z} from 'zod';

import {MAX_NAME_LENGTH, QUERY_LENGTH} from 'river/places';
import {MAX_SPOT_LENGTH} from 'river/spot';
import {MARKER_RANGE, sideSchema} from 'types/records';
import {plainNumbers} from 'utils/digits';
import {fitsIn, hasPiledMarks, isBlank, plainPunctuation, tidyLine} from 'utils/text';

export const MAX_NOTE_LENGTH = 2000;

/** In UTF-16 units. Far above each field's own rule, so that a text which only breaks that rule stays on screen to be shortened. */
export const FIELD_SIZE = {line: 10_000, multiline: 50_000};
// A line costs far more to lay out than a letter.
const MAX_LINES = 2 * MAX_NOTE_LENGTH;

const PILED_MARKS = 'That text piles too many accents or marks on one letter';

/** Why a field does not take a text at all, or undefined if it does. */
export const refuseForField = (text: string, size: number): string | undefined => {
  const cause = text.length > size || text.split(/\r\n?|\n/).length > MAX_LINES ? 'That text is far too long' : hasPiledMarks(text) ? PILED_MARKS : undefined;
  return cause && `${cause}, so it was not added.`;
};

const textSchema = z.string().refine(text => !hasPiledMarks(text), `${PILED_MARKS}.`);

const lineSchema = textSchema.transform(tidyLine);

export const querySchema = lineSchema
  .transform(plainPunctuation)
  .refine(query => !isBlank(query) && !fitsIn(query, QUERY_LENGTH.min - 1), `Type at least ${QUERY_LENGTH.min} characters.`)
  .refine(query => fitsIn(query, QUERY_LENGTH.max), `That search is too long. Use at most ${QUERY_LENGTH.max} characters, or ${MAX_SPOT_LENGTH} for a map link.`);

export const nameFormSchema = z.object({
  name: lineSchema
    .refine(name => !isBlank(name), `Enter a name of 1–${MAX_NAME_LENGTH} characters.`)
    .refine(name => fitsIn(name, MAX_NAME_LENGTH), `That name is too long. Use at most ${MAX_NAME_LENGTH} characters.`),
});

export const noteFormSchema = z.object({
  text: textSchema.refine(text => fitsIn(text, MAX_NOTE_LENGTH), `This note is over ${MAX_NOTE_LENGTH} characters, so it is not saved. Shorten it to save it.`),
});

export const markerPercentSchema = lineSchema
  .transform(plainPunctuation)
  .transform(plainNumbers)
  .transform(text => Number(/^%? ?(\d+) ?%?$/.exec(text)?.[1]))
  .refine(pct => pct >= MARKER_RANGE.min && pct <= MARKER_RANGE.max, `Enter a whole number from ${MARKER_RANGE.min} to ${MARKER_RANGE.max}.`);

export const markerFormSchema = z.object({pct: markerPercentSchema, direction: sideSchema, notify: z.boolean()});
