import {z} from 'zod';

import {IS_SAMPLE} from 'network/hosts';
import {emptyData, StoredData} from 'store/state';
import {noteSchema, seriesSchema, settingsSchema, watchpointSchema} from 'types/records';
import {parseJson} from 'utils/json';

const FORMAT = 1;
const KEY_PREFIX = IS_SAMPLE ? 'sample/' : 'river/';

/** What a watchpoint owns besides its record. An unreadable note moves to `damaged-note` before a new one replaces it. */
export const OWNED_KINDS = ['series', 'note', 'damaged-note'] as const;
export type RecordKind = 'watchpoint' | (typeof OWNED_KINDS)[number];

export const SETTINGS_KEY = `${KEY_PREFIX}settings`;

export const recordKey = (kind: RecordKind, id: string): string => `${KEY_PREFIX}${kind}/${id}`;

export const isOurKey = (key: string): boolean => key.startsWith(KEY_PREFIX);

export const splitKey = (key: string): {kind: string; id: string} => {
  const [kind = '', id = ''] = key.slice(KEY_PREFIX.length).split('/');
  return {kind, id};
};

export const encodeRecord = (record: object): string => JSON.stringify({format: FORMAT, ...record});

const formatSchema = z.object({format: z.number().int().min(1)});

const addRecord = (data: StoredData, kind: string, id: string, record: unknown): void => {
  if (kind === 'series') {
    // A damaged series is only a cache, and the next refresh replaces it.
    const series = seriesSchema.safeParse(record).data;
    if (series) {
      data.series[id] = series;
    }
  } else if (kind === 'watchpoint') {
    const watchpoint = watchpointSchema.safeParse(record).data;
    if (watchpoint?.id === id) {
      data.watchpoints[id] = watchpoint;
    } else {
      data.damaged.push({kind, id});
    }
  } else if (kind === 'note') {
    const note = noteSchema.safeParse(record).data;
    if (note) {
      data.notes[id] = note;
    } else {
      data.damaged.push({kind, id});
    }
  } else if (kind === 'settings') {
    const settings = settingsSchema.safeParse(record).data;
    if (settings) {
      data.settings = settings;
    } else {
      data.damaged.push({kind, id});
    }
  }
};

type Entries = readonly (readonly [key: string, text: string | null])[];

/** `orphans` are the keys that a save or delete left behind when it was cut short. */
export const decodeRecords = (entries: Entries): {data: StoredData; orphans: string[]} | 'newer_format' => {
  const data = emptyData();
  const orphans: string[] = [];
  const keys = new Set(entries.map(([key]) => key));
  for (const [key, text] of entries) {
    const {kind, id} = splitKey(key);
    const record = kind === 'damaged-note' ? undefined : parseJson(text ?? '');
    const format = formatSchema.safeParse(record).data?.format;
    if (format !== undefined && format > FORMAT) {
      return 'newer_format';
    }
    if (OWNED_KINDS.some(owned => owned === kind) && !keys.has(recordKey('watchpoint', id))) {
      orphans.push(key);
    } else {
      addRecord(data, kind, id, format === FORMAT ? record : undefined);
    }
  }
  return {data, orphans};
};
