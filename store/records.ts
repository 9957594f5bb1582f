import {sort} from 'd3-array';
import {z} from 'zod';

import {OWNED_KINDS, Owner, recordKey, SETTINGS_KEY, splitKey} from 'store/keys';
import {currentFormat, migrate, StoredKind} from 'store/migrations';
import {DEFAULT_SETTINGS, StoredData} from 'store/state';
import {noteSchema, seasonSchema, seriesSchema, settingsSchema, watchpointSchema} from 'types/records';
import {parseJson} from 'utils/json';

export class NewerFormat extends Error {}

export const encodeRecord = (kind: StoredKind, record: object): string => JSON.stringify({format: currentFormat(kind), ...record});

const formatSchema = z.object({format: z.number().int().min(1)});

const decodeRecord = <Record>(kind: StoredKind, schema: z.ZodType<Record>, text: string | null | undefined): Record | undefined => {
  const record = parseJson(text ?? '');
  const format = formatSchema.safeParse(record).data?.format;
  if (format !== undefined && format > currentFormat(kind)) {
    throw new NewerFormat();
  }
  return format === undefined ? undefined : schema.safeParse(migrate(kind, format, record)).data;
};

type Entries = readonly (readonly [key: string, text: string | null])[];

/** `orphans` are the keys that a save, a delete or a change of river left behind when it was cut short. */
export const decodeRecords = (entries: Entries): {data: StoredData; orphans: string[]} => {
  const texts = new Map(entries);
  const damaged: StoredData['damaged'] = [];

  const readable = entries.flatMap(([key, text]) => {
    const {kind, id} = splitKey(key);
    const watchpoint = kind === 'watchpoint' ? decodeRecord(kind, watchpointSchema, text) : undefined;
    if (kind === 'watchpoint' && watchpoint?.id !== id) {
      damaged.push({kind, id});
    }
    return watchpoint?.id === id ? [watchpoint] : [];
  });
  const watchpoints = new Map(sort(readable, ({createdAt}) => createdAt).map(watchpoint => [watchpoint.id, watchpoint]));
  // A damaged watchpoint's note is read too, so that a restore can keep it.
  const noteOwners = [...readable, ...damaged.map(({id}) => ({id, cellVersion: 0}))];

  const readOwned = <Record>(kind: 'series' | 'season' | 'note', schema: z.ZodType<Record>, owners: Owner[] = readable) => {
    const records = new Map<string, Record>();
    for (const owner of owners.filter(other => texts.has(recordKey(kind, other)))) {
      const record = decodeRecord(kind, schema, texts.get(recordKey(kind, owner)));
      if (record) {
        records.set(owner.id, record);
      } else if (kind === 'note') {
        // The other two are only caches, and are fetched again.
        damaged.push({kind, id: owner.id});
      }
    }
    return records;
  };

  const settings = texts.has(SETTINGS_KEY) ? decodeRecord('settings', settingsSchema, texts.get(SETTINGS_KEY)) : DEFAULT_SETTINGS;
  if (!settings) {
    damaged.push({kind: 'settings', id: ''});
  }

  const orphans = [...texts.keys()].filter(key => {
    const {kind, id} = splitKey(key);
    const owned = OWNED_KINDS.find(other => other === kind);
    const owner = watchpoints.get(id);
    return owned && (owner ? key !== recordKey(owned, owner) : !texts.has(recordKey('watchpoint', {id, cellVersion: 0})));
  });

  const owned = {series: readOwned('series', seriesSchema), seasons: readOwned('season', seasonSchema), notes: readOwned('note', noteSchema, noteOwners)};
  return {data: {ids: [...watchpoints.keys()], watchpoints, ...owned, settings: settings ?? DEFAULT_SETTINGS, damaged}, orphans};
};
