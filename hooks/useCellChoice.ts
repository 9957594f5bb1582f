import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useCallback, useMemo, useState} from 'react';

import {useQuestion} from 'hooks/useQuestion';
import {knownCellQuery, meansAroundQuery, nearestCellQuery} from 'network/cellQueries';
import {isNearestCell, isSameCell} from 'river/grid';
import {surveySurroundings} from 'river/nearby';
import {cellOf} from 'river/watchpoint';
import {kindOfFailure} from 'types/failure';
import {Watchpoint} from 'types/records';
import {Point, Reading} from 'types/river';

export interface ChosenCell {
  cell: Point;
  reading: Reading;
  /** The user has decided, or there is nothing to decide. */
  isSettled: boolean;
}

/** The nearest cell, the flows around it, and the user's choice among them. It stores nothing. With a `saved` watchpoint it starts at once, on that one's cell. */
export const useCellChoice = (place: Point, saved?: Watchpoint) => {
  const queryClient = useQueryClient();
  const [savedCell] = useState(() => saved && cellOf(saved));
  const [isRequested, setIsRequested] = useState(saved !== undefined);
  // Any pick answers the question, the nearest cell included.
  const [picked, pick] = useState(() => (savedCell && (saved?.riverCheck.state === 'settled' || !isNearestCell(place, savedCell)) ? savedCell : null));
  const {ask, answer} = useQuestion<'larger' | 'nearest'>();

  const nearest = useQuery({...nearestCellQuery(place), enabled: isRequested});
  const nearestCell = nearest.data?.cell ?? null;
  const centre = nearestCell ?? (kindOfFailure(nearest.error) === 'no_river' ? place : null);
  const around = useQuery({...meansAroundQuery(centre ?? place), enabled: centre !== null});
  const otherCell = centre && picked && !isSameCell(picked, centre) ? picked : null;
  const other = useQuery({...knownCellQuery(otherCell ?? place), enabled: otherCell !== null});
  const selected = otherCell ? other : nearest;
  const surroundings = useMemo(() => around.data && surveySurroundings(place, nearestCell, around.data, savedCell), [around.data, place, nearestCell, savedCell]);

  const {refetch: refetchSelected, data: selectedReading} = selected;
  const fetchCell = useCallback(() => (isRequested ? void refetchSelected() : setIsRequested(true)), [isRequested, refetchSelected]);
  const {refetch: refetchAround} = around;
  const retryLookAround = useCallback(() => void refetchAround(), [refetchAround]);

  /** What Save should store, after asking if it must. Null if the user backs out, or the larger river cannot be fetched. */
  const conclude = useCallback(async (): Promise<ChosenCell | null> => {
    const larger = picked ? null : surroundings?.muchLarger;
    const wanted = larger ? await ask() : 'nearest';
    if (larger && wanted) {
      pick(wanted === 'larger' ? larger.cell : nearestCell);
    }
    const result = larger && wanted === 'larger' ? await queryClient.fetchQuery(knownCellQuery(larger.cell)).catch(() => null) : wanted && selectedReading;
    return result?.reading ? {cell: result.cell, reading: result.reading, isSettled: picked !== null || surroundings !== undefined} : null;
  }, [picked, surroundings, ask, nearestCell, queryClient, selectedReading]);

  return {
    place,
    savedCell,
    nearest: nearest.data,
    otherCell,
    pick,
    selected: selectedReading,
    fetchCell,
    isFetching: selected.isFetching,
    failure: selected.error && !selected.isFetching ? kindOfFailure(selected.error) : null,
    surroundings,
    isLookingAround: around.isFetching,
    hasLookAroundFailed: around.isError && !around.isFetching,
    retryLookAround,
    conclude,
    answer,
  };
};

export type CellChoice = ReturnType<typeof useCellChoice>;
