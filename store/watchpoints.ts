import {max} from 'd3-array';

import {lowestFreeSlot} from 'river/compare';
import {freshContext} from 'river/freshness';
import {isSameLevel, restartMarker} from 'river/marker';
import {locateCell} from 'river/watchpoint';
import {CACHE_KINDS, recordKey} from 'store/keys';
import {freshSeries} from 'store/series';
import {listWatchpoints, StoredData, useStore} from 'store/state';
import {inWriteQueue, sweep} from 'store/storage';
import {Entry, putWatchpoints, show, without, write} from 'store/writes';
import {MarkerRule, Watchpoint} from 'types/records';
import {Place, Point, Reading} from 'types/river';

/** The series is written first, under a key that only the new record names. A kill in between leaves things as they were. */
const putWithSeries = async (watchpoint: Watchpoint, reading: Reading): Promise<void> => {
  const series: Entry<'series'>[] = [[watchpoint, freshSeries(reading)]];
  await write('series', series);
  await putWatchpoints([watchpoint]);
  show('series', series);
};

/** For use inside the write queue. `changed` is the watchpoint as it is to be, on the river that `reading` describes. */
export const switchRiver = async (changed: Watchpoint, reading: Reading): Promise<void> => {
  const {id, cellVersion, marker} = changed;
  await putWithSeries({...changed, cellVersion: cellVersion + 1, marker: marker && restartMarker(marker, reading.context)}, reading);
  useStore.setState(({seasons}) => ({seasons: without(seasons, id)}));
  await sweep(CACHE_KINDS.map(kind => recordKey(kind, changed)));
};

/** The list is in this order, which a clock set back must not shuffle. */
export const nextCreatedAt = (data: StoredData): number => Math.max(Date.now(), (max(listWatchpoints(data), other => other.createdAt) ?? 0) + 1);

export interface NewWatchpoint {
  id: string;
  name: string;
  place: Omit<Place, 'id'>;
  cell: Point;
  reading: Reading;
  /** Whether the river is known to be the one that the user means. */
  isSettled: boolean;
}

/** Saving the same id again does nothing, so a double tap saves once. */
export const addWatchpoint = ({id, name, place, cell, reading, isSettled}: NewWatchpoint): Promise<void> =>
  inWriteQueue(async data => {
    if (!data.watchpoints.has(id)) {
      const location = {placeLabel: place.label, placeLat: place.lat, placeLon: place.lon, ...locateCell(place, cell)};
      await putWithSeries(
        {id, name, ...location, cellVersion: 0, riverCheck: {state: isSettled ? 'settled' : 'unchecked'}, createdAt: nextCreatedAt(data), compareSlot: null, marker: null},
        reading,
      );
    }
  });

/** Applies a change, unless it is null, to the watchpoint as it is when its turn comes. One deleted meanwhile stays deleted. */
export const editWatchpoint = (id: string, change: (watchpoint: Watchpoint, data: StoredData) => Partial<Watchpoint> | null): Promise<void> =>
  inWriteQueue(async data => {
    const watchpoint = data.watchpoints.get(id);
    const changes = watchpoint && change(watchpoint, data);
    if (changes) {
      await putWatchpoints([{...watchpoint, ...changes}]);
    }
  });

export const renameWatchpoint = (id: string, name: string): Promise<void> => editWatchpoint(id, () => ({name}));

export const setCompared = (id: string, isCompared: boolean): Promise<void> =>
  editWatchpoint(id, ({compareSlot}, data) => ({compareSlot: isCompared ? (compareSlot ?? lowestFreeSlot(listWatchpoints(data))) : null}));

export const setMarker = (id: string, rule: MarkerRule | null): Promise<void> =>
  editWatchpoint(id, ({marker}, {series}) => {
    if (!rule) {
      return {marker: null};
    }
    if (marker && isSameLevel(marker, rule)) {
      return {marker: {...marker, notify: rule.notify, pending: rule.notify ? marker.pending : null}};
    }
    return {marker: restartMarker({...marker, ...rule}, freshContext(series.get(id)?.cache, Date.now()))};
  });
