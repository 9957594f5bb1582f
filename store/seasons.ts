import {create} from 'zustand';

import {queryClient} from 'network/queryClient';
import {fetchSeason} from 'network/season';
import {isSeasonCurrent, isTooSoonToRetry} from 'river/freshness';
import {isSameCell} from 'river/grid';
import {cellOf} from 'river/watchpoint';
import {Owner, recordKey} from 'store/keys';
import {listWatchpoints, useStore} from 'store/state';
import {inWriteQueue} from 'store/storage';
import {put} from 'store/writes';
import {Failure, FailureKind, isCellFailure, kindOfFailure} from 'types/failure';
import {Season, Watchpoint} from 'types/records';

/** `failure` is null while the request is under way. */
type Attempt = {failure: FailureKind | null; at: number} | undefined;

const useAttempts = create<Record<string, Attempt>>(() => ({}));

const noteAttempt = (owner: Owner, attempt: Attempt) => useAttempts.setState({[recordKey('season', owner)]: attempt});

export const useSeasonAttempt = (owner: Owner): Attempt => useAttempts(attempts => attempts[recordKey('season', owner)]);

const obtain = async (watchpoint: Watchpoint, season: Promise<Season>): Promise<void> => {
  noteAttempt(watchpoint, {failure: null, at: Date.now()});
  try {
    const record = await season;
    await inWriteQueue(async ({watchpoints}) => {
      // It belongs to the river that it was asked for, which may have been changed or deleted since.
      if (watchpoints.get(watchpoint.id)?.cellVersion === watchpoint.cellVersion) {
        await put('season', [[watchpoint, record]]);
      }
    }).catch(() => Promise.reject(new Failure('not_stored')));
    noteAttempt(watchpoint, undefined);
  } catch (error) {
    noteAttempt(watchpoint, {failure: kindOfFailure(error), at: Date.now()});
  }
};

/** Watchpoints on one cell share a request that is under way. */
export const refetchSeason = (watchpoint: Watchpoint): Promise<void> =>
  obtain(watchpoint, queryClient.fetchQuery({queryKey: ['season', cellOf(watchpoint)], queryFn: () => fetchSeason(cellOf(watchpoint)), staleTime: 0}));

/** Past years cost 68 calls, so a request that may have been counted is not soon repeated unasked. */
const isBusyOrResting = (attempt: Attempt): boolean =>
  attempt !== undefined && (attempt.failure === null || ((isCellFailure(attempt.failure) || attempt.failure === 'not_stored') && isTooSoonToRetry(attempt.at, Date.now())));

export const ensureSeason = async (id: string): Promise<void> => {
  const state = useStore.getState();
  const watchpoint = state.watchpoints.get(id);
  const currentSeasonOf = (owner: Owner) => [state.seasons.get(owner.id)].find(season => season && isSeasonCurrent(season, Date.now()));
  if (!watchpoint || currentSeasonOf(watchpoint) || isBusyOrResting(useAttempts.getState()[recordKey('season', watchpoint)])) {
    return;
  }
  // Once a cell's values have changed, another watchpoint's season may be of the old ones.
  const shared = listWatchpoints(state)
    .filter(other => watchpoint.riverCheck.state !== 'flow_changed' && isSameCell(cellOf(other), cellOf(watchpoint)))
    .map(currentSeasonOf)
    .find(Boolean);
  await (shared ? obtain(watchpoint, Promise.resolve(shared)) : refetchSeason(watchpoint));
};
