import {z} from 'zod';

import {markerRuleSchema, watchpointSchema} from 'types/records';
import {tidyLine} from 'utils/text';

export const MAX_COPY_MEGABYTES = 20;

// In UTF-16 units. Far above what the app's fields allow, and far below what storage or a screen would choke on.
const MAX_LINE_SIZE = 2000;
const MAX_NOTE_SIZE = 100_000;

const lineSchema = z.string().max(MAX_LINE_SIZE).transform(tidyLine);

/** One watchpoint in a saved copy. It holds what the user made, and nothing that can be fetched again. */
export const copiedWatchpointSchema = watchpointSchema.pick({placeLat: true, placeLon: true, cellLat: true, cellLon: true, compareSlot: true}).extend({
  id: z.string().regex(/^[\w-]{1,64}$/),
  name: lineSchema.pipe(z.string().min(1)),
  placeLabel: lineSchema,
  isRiverSettled: z.boolean(),
  marker: markerRuleSchema.nullable(),
  note: z.string().max(MAX_NOTE_SIZE),
});
export type CopiedWatchpoint = z.infer<typeof copiedWatchpointSchema>;

export type CopyProblem = {kind: 'too_large' | 'foreign' | 'damaged' | 'newer' | 'wrong_encoding' | 'not_read' | 'not_stored'} | {kind: 'bad_entry'; number: number; field: string};

export interface RestoreReport {
  added: number;
  alreadyHere: number;
  /** Among those already here. */
  notesJoined: number;
  markersAdded: number;
}
