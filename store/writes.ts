import AsyncStorage from '@react-native-async-storage/async-storage';

import {Owner, recordKey} from 'store/keys';
import {encodeRecord} from 'store/records';
import {useStore} from 'store/state';
import {Note, Season, Series, Watchpoint} from 'types/records';

interface Records {
  watchpoint: Watchpoint;
  series: Series;
  season: Season;
  note: Note;
}

const TABLES = {watchpoint: 'watchpoints', series: 'series', season: 'seasons', note: 'notes'} as const;

export type Entry<Kind extends keyof Records> = [owner: Owner, record: Records[Kind]];

const isDamageTo = <Kind extends keyof Records>(kind: Kind, entries: Entry<Kind>[], damage: {kind: string; id: string}) =>
  damage.kind === kind && entries.some(([{id}]) => id === damage.id);

/** To storage alone. Like the rest of this file, it belongs inside `inWriteQueue`. */
export const write = async <Kind extends keyof Records>(kind: Kind, entries: Entry<Kind>[]): Promise<void> => {
  for (const damage of useStore.getState().damaged) {
    if (damage.kind !== 'settings' && isDamageTo(kind, entries, damage)) {
      const owner = {id: damage.id, cellVersion: 0};
      await AsyncStorage.setItem(recordKey(`damaged-${damage.kind}`, owner), (await AsyncStorage.getItem(recordKey(kind, owner))) ?? '');
    }
  }
  await AsyncStorage.multiSet(entries.map(([owner, record]) => [recordKey(kind, owner), encodeRecord(kind, record)]));
};

/** To the screens alone, as one change however many records there are. */
export const show = <Kind extends keyof Records>(kind: Kind, entries: Entry<Kind>[]): void =>
  useStore.setState(state => {
    const table = new Map<string, unknown>(state[TABLES[kind]]);
    entries.forEach(([{id}, record]) => table.set(id, record));
    const damaged = state.damaged.filter(damage => !isDamageTo(kind, entries, damage));
    return {[TABLES[kind]]: table, damaged, ...(kind === 'watchpoint' && table.size !== state.ids.length && {ids: [...table.keys()]})};
  });

export const put = async <Kind extends keyof Records>(kind: Kind, entries: Entry<Kind>[]): Promise<void> => {
  if (entries.length > 0) {
    await write(kind, entries);
    show(kind, entries);
  }
};

export const putWatchpoints = (watchpoints: Watchpoint[]): Promise<void> =>
  put(
    'watchpoint',
    watchpoints.map(watchpoint => [watchpoint, watchpoint]),
  );

export const without = <Value>(table: ReadonlyMap<string, Value>, id: string): ReadonlyMap<string, Value> => {
  const rest = new Map(table);
  rest.delete(id);
  return rest;
};
