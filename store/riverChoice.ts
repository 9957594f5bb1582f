import {notifications} from 'device/notifications';
import {knownCellQuery, meansAroundQuery} from 'network/cellQueries';
import {queryClient} from 'network/queryClient';
import {isSameCell} from 'river/grid';
import {surveySurroundings} from 'river/nearby';
import {cellOf, locateCell, placeOf} from 'river/watchpoint';
import {useStore} from 'store/state';
import {inWriteQueue} from 'store/storage';
import {editWatchpoint, switchRiver} from 'store/watchpoints';
import {Failure} from 'types/failure';
import {RiverCheck, Watchpoint} from 'types/records';
import {Offer, Point, Reading} from 'types/river';

const SETTLED: RiverCheck = {state: 'settled'};

const findMuchLarger = async (watchpoint: Watchpoint): Promise<Offer | null> =>
  surveySurroundings(placeOf(watchpoint), cellOf(watchpoint), await queryClient.fetchQuery(meansAroundQuery(cellOf(watchpoint)))).muchLarger;

/** Looks around a watchpoint for which that has never succeeded. After a failure it is still unchecked, for the next try. */
export const checkRiver = async (id: string): Promise<void> => {
  const watchpoint = useStore.getState().watchpoints.get(id);
  if (watchpoint?.riverCheck.state === 'unchecked') {
    await findMuchLarger(watchpoint)
      .then(larger => editWatchpoint(id, ({riverCheck}) => (riverCheck.state === 'unchecked' ? {riverCheck: larger ? {state: 'larger_nearby', ...larger} : SETTLED} : null)))
      .catch(() => undefined);
  }
};

export const keepRiver = (id: string): Promise<void> => editWatchpoint(id, () => ({riverCheck: SETTLED}));

/** Keeps the name, note, Compare slot and marker rule. Choosing the same cell only answers the question. */
export const changeRiver = async (id: string, cell: Point, reading: Reading): Promise<void> => {
  const hasMoved = await inWriteQueue(async ({watchpoints}) => {
    const watchpoint = watchpoints.get(id);
    if (!watchpoint || isSameCell(cell, cellOf(watchpoint))) {
      return false;
    }
    await switchRiver({...watchpoint, ...locateCell(placeOf(watchpoint), cell), riverCheck: SETTLED}, reading);
    return true;
  });
  await (hasMoved ? notifications.dismiss(id).catch(() => undefined) : keepRiver(id));
};

/** Gives false if no larger river can be found any more. */
export const moveToLarger = async (watchpoint: Watchpoint): Promise<boolean> => {
  const {id, riverCheck} = watchpoint;
  const target = ('cell' in riverCheck && riverCheck.cell) || (await findMuchLarger(watchpoint))?.cell;
  const larger = target && (await queryClient.fetchQuery(knownCellQuery(target)));
  if (larger?.reading) {
    await changeRiver(id, larger.cell, larger.reading).catch(() => Promise.reject(new Failure('not_stored')));
  }
  return Boolean(larger?.reading);
};
