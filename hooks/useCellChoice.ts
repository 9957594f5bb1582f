import {queryOptions, skipToken, useQuery, useQueryClient} from '@tanstack/react-query';
import {useCallback, useState} from 'react';

import {CellReading, fetchCells, fetchMeansAround} from 'network/flood';
import {findMuchLarger, surveySurroundings} from 'river/nearby';
import {noteLargerNearby} from 'store/watchpoints';
import {kindOfFailure} from 'types/failure';
import {Offer, Point} from 'types/river';

const cellQuery = (purpose: 'nearest' | 'offer', point: Point | undefined) =>
  queryOptions({
    queryKey: [purpose, point?.lat, point?.lon],
    // The signal cancels a request that the user has moved on from, so fast switching cannot pile them up.
    queryFn: point ? async ({signal}): Promise<CellReading | undefined> => (await fetchCells([point], {priority: 'now', signal}))[0] : skipToken,
  });

const surroundingsQuery = (place: Point, nearest: Point | undefined) =>
  queryOptions({
    queryKey: ['surroundings', place.lat, place.lon, nearest],
    // It takes no signal, so it runs on after the screen has gone.
    queryFn: nearest ? async () => surveySurroundings(place, nearest, await fetchMeansAround(nearest)) : skipToken,
  });

/** Review's look-ups: the nearest cell, the flows around it, and the offer that the user picks instead. */
export const useCellChoice = (place: Point) => {
  const queryClient = useQueryClient();
  const [isRequested, setIsRequested] = useState(false);
  const [picked, pick] = useState<Offer | null>(null);

  const nearest = useQuery(cellQuery('nearest', isRequested ? place : undefined));
  const offer = useQuery(cellQuery('offer', picked?.cell));
  const nearestCell = nearest.data?.cell;
  const around = useQuery(surroundingsQuery(place, nearestCell));
  const selected = picked ? offer : nearest;

  const {refetch: refetchSelected} = selected;
  const fetchCell = useCallback(() => (isRequested ? void refetchSelected() : setIsRequested(true)), [isRequested, refetchSelected]);

  const {refetch: refetchAround, isFetching: isLookingAround} = around;
  const retryLookAround = useCallback(() => void refetchAround(), [refetchAround]);

  /** Call as Save starts. The look-around may still be under way, and what it finds is then added to the saved watchpoint. */
  const finishLookAround = useCallback(
    async (id: string) => {
      const largerNearby = isLookingAround ? findMuchLarger(await queryClient.fetchQuery(surroundingsQuery(place, nearestCell)), null) : null;
      if (largerNearby) {
        await noteLargerNearby(id, largerNearby);
      }
    },
    [isLookingAround, queryClient, place, nearestCell],
  );

  return {
    fetchCell,
    isFetching: selected.isFetching,
    failure: selected.error && !selected.isFetching ? kindOfFailure(selected.error) : null,
    selected: selected.data,
    nearest: nearest.data,
    picked,
    pick,
    surroundings: around.data,
    largerNearby: around.data && selected.data?.reading ? findMuchLarger(around.data, picked) : null,
    isLookingAround,
    hasLookAroundFailed: around.isError && !isLookingAround,
    retryLookAround,
    finishLookAround,
  };
};

export type CellChoice = ReturnType<typeof useCellChoice>;
