import {useMemo} from 'react';

import {unpackReading} from 'store/series';
import {useStore} from 'store/state';
import {FailureKind} from 'types/failure';
import {Season, Watchpoint} from 'types/records';
import {Reading} from 'types/river';

export interface WatchpointView {
  watchpoint: Watchpoint;
  reading: Reading | null;
  season: Season | null;
  lastError: FailureKind | null;
}

/** Follows one watchpoint alone, so the number saved does not matter. Null once it is deleted. */
export const useWatchpoint = (id: string): WatchpointView | null => {
  const watchpoint = useStore(state => state.watchpoints.get(id));
  const cache = useStore(state => state.series.get(id)?.cache);
  const season = useStore(state => state.seasons.get(id) ?? null);
  const lastError = useStore(state => state.series.get(id)?.lastError ?? null);
  const reading = useMemo(() => unpackReading(cache), [cache]);
  return watchpoint ? {watchpoint, reading, season, lastError} : null;
};
