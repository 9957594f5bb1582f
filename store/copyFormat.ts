import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';
import {z} from 'zod';

import {CopiedWatchpoint, copiedWatchpointSchema, CopyProblem} from 'river/copy';
import {listWatchpoints, StoredData} from 'store/state';
import {parseJson} from 'utils/json';

const APP = 'river-discharge-watch';
/** A released format: to change it, raise this and keep reading the older ones. */
const COPY_FORMAT = 1;

const envelopeSchema = z.object({app: z.literal(APP), format: z.number().int().min(1)});
const contentSchema = z.object({watchpoints: z.array(z.unknown())});

const escapeUnit = (unit: string): string => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;

export const copyFileName = (day: string): string => `${APP}-${day}.json`;

/** In plain ASCII, so that it reads the same in whichever encoding an editor saves it again. */
export const writeCopy = (data: StoredData, now: number): string => {
  const watchpoints = listWatchpoints(data).map(({id, name, placeLabel, placeLat, placeLon, cellLat, cellLon, riverCheck, compareSlot, marker}): CopiedWatchpoint => ({
    ...{id, name, placeLabel, placeLat, placeLon, cellLat, cellLon, compareSlot},
    isRiverSettled: riverCheck.state === 'settled',
    marker: marker && {pct: marker.pct, direction: marker.direction, notify: marker.notify},
    note: data.notes.get(id)?.text ?? '',
  }));
  return `${JSON.stringify({app: APP, format: COPY_FORMAT, savedAt: new Date(now).toISOString(), watchpoints}, null, 2).replace(/[\u007f-\uffff]/g, escapeUnit)}\n`;
};

export const readCopy = (bytes: Uint8Array): CopiedWatchpoint[] | CopyProblem => {
  const text = legacyHookDecode(bytes);
  const copy = parseJson(text);
  const format = envelopeSchema.safeParse(copy).data?.format;
  if (format === undefined) {
    return {kind: text.includes(`"${APP}"`) ? 'damaged' : 'foreign'};
  }
  if (format > COPY_FORMAT) {
    return {kind: 'newer'};
  }
  if (text.includes('\ufffd')) {
    return {kind: 'wrong_encoding'};
  }
  const entries = contentSchema.safeParse(copy).data?.watchpoints;
  const watchpoints: CopiedWatchpoint[] = [];
  for (const entry of entries ?? []) {
    const {data, error} = copiedWatchpointSchema.safeParse(entry);
    if (error) {
      return {kind: 'bad_entry', number: watchpoints.length + 1, field: error.issues[0]?.path.join('.') || 'entry'};
    }
    watchpoints.push(data);
  }
  return entries ? watchpoints : {kind: 'damaged'};
};
