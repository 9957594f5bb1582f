import {max} from 'd3-array';

import {lowestFreeSlot} from 'river/compare';
import {isStale} from 'river/freshness';
import {restartMarker} from 'river/marker';
import {locateCell} from 'river/watchpoint';
import {freshSeries} from 'store/series';
import {StoredData} from 'store/state';
import {inWriteQueue, putSeries, putWatchpoint} from 'store/storage';
import {MarkerRule, Watchpoint} from 'types/records';
import {NearbyFlow, Place, Point, Reading} from 'types/river';

export interface NewWatchpoint {
  id: string;
  name: string;
  place: Omit<Place, 'id'>;
  cell: Point;
  reading: Reading;
  largerNearby: NearbyFlow | null;
}

/** Saving the same id again does nothing, so a double tap saves once. */
export const addWatchpoint = ({id, name, place, cell, reading, largerNearby}: NewWatchpoint): Promise<void> =>
  inWriteQueue(async ({watchpoints}) => {
    if (watchpoints[id]) {
      return;
    }
    // The list is in this order, which a clock set back must not shuffle.
    const createdAt = Math.max(Date.now(), (max(Object.values(watchpoints), other => other.createdAt) ?? 0) + 1);
    // The series goes first, so that a kill in between leaves no watchpoint without data.
    await putSeries(id, freshSeries(reading));
    await putWatchpoint({
      id,
      name,
      placeLabel: place.label,
      placeLat: place.lat,
      placeLon: place.lon,
      ...locateCell(place, cell),
      largerNearby,
      createdAt,
      compareSlot: null,
      marker: null,
    });
  });

/** Applies a change to the watchpoint as it is when its turn comes. One deleted meanwhile stays deleted. */
export const editWatchpoint = (id: string, change: (watchpoint: Watchpoint, data: StoredData) => Partial<Watchpoint>): Promise<void> =>
  inWriteQueue(async data => {
    const watchpoint = data.watchpoints[id];
    if (watchpoint) {
      await putWatchpoint({...watchpoint, ...change(watchpoint, data)});
    }
  });

export const renameWatchpoint = (id: string, name: string): Promise<void> => editWatchpoint(id, () => ({name}));

export const noteLargerNearby = (id: string, largerNearby: NearbyFlow): Promise<void> => editWatchpoint(id, () => ({largerNearby}));

export const setCompared = (id: string, isCompared: boolean): Promise<void> =>
  editWatchpoint(id, ({compareSlot}, {watchpoints}) => ({compareSlot: isCompared ? (compareSlot ?? lowestFreeSlot(Object.values(watchpoints))) : null}));

export const setMarker = (id: string, rule: MarkerRule | null): Promise<void> =>
  editWatchpoint(id, ({marker}, {series}) => {
    if (!rule) {
      return {marker: null};
    }
    if (marker?.pct === rule.pct && marker.direction === rule.direction && marker.notify === rule.notify) {
      return {};
    }
    const cache = series[id]?.cache;
    return {marker: restartMarker({...marker, ...rule}, cache && !isStale(cache.fetchedAt, Date.now()) ? cache.context : null)};
  });
