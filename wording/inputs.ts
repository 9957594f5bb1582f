import {z} from 'zod';

import {MAX_NAME_LENGTH, QUERY_LENGTH} from 'river/places';
import {MARKER_RANGE, sideSchema} from 'types/records';
import {fitsIn, plainPunctuation, tidyLine} from 'utils/text';

export const MAX_NOTE_LENGTH = 2000;

const lineSchema = z.string().transform(tidyLine);

export const querySchema = lineSchema
  .transform(plainPunctuation)
  .refine(query => !fitsIn(query, QUERY_LENGTH.min - 1), `Type at least ${QUERY_LENGTH.min} characters.`)
  .refine(query => fitsIn(query, QUERY_LENGTH.max), `That search is too long. Use at most ${QUERY_LENGTH.max} characters.`);

export const nameFormSchema = z.object({
  name: lineSchema
    .refine(name => name !== '', `Enter a name of 1–${MAX_NAME_LENGTH} characters.`)
    .refine(name => fitsIn(name, MAX_NAME_LENGTH), `That name is too long. Use at most ${MAX_NAME_LENGTH} characters.`),
});

export const noteFormSchema = z.object({
  text: z.string().refine(text => fitsIn(text, MAX_NOTE_LENGTH), `This note is over ${MAX_NOTE_LENGTH} characters, so it is not saved. Shorten it to save it.`),
});

export const markerPercentSchema = lineSchema
  .transform(plainPunctuation)
  .transform(text => Number(/^(\d+) ?%?$/.exec(text)?.[1]))
  .refine(pct => pct >= MARKER_RANGE.min && pct <= MARKER_RANGE.max, `Enter a whole number from ${MARKER_RANGE.min} to ${MARKER_RANGE.max}.`);

export const markerFormSchema = z.object({pct: markerPercentSchema, direction: sideSchema, notify: z.boolean()});
