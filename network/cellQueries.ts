import {queryOptions} from '@tanstack/react-query';

import {CellReading, fetchCells, fetchKnownCells, fetchMeansAround} from 'network/flood';
import {Failure} from 'types/failure';
import {Point} from 'types/river';

const only = ([reading]: CellReading[]): CellReading => {
  if (!reading) {
    throw new Failure('garbled');
  }
  return reading;
};

// The signal cancels a request that the user has moved on from, so fast switching cannot pile them up.

export const nearestCellQuery = ({lat, lon}: Point) =>
  queryOptions({queryKey: ['nearest', lat, lon], queryFn: ({signal}) => fetchCells([{lat, lon}], {priority: 'now', signal}).then(only)});

export const knownCellQuery = ({lat, lon}: Point) =>
  queryOptions({queryKey: ['cell', lat, lon], queryFn: ({signal}) => fetchKnownCells([{lat, lon}], {priority: 'now', signal}).then(only)});

/** It takes no signal, so one that Review began runs on for Detail. */
export const meansAroundQuery = ({lat, lon}: Point) => queryOptions({queryKey: ['around', lat, lon], queryFn: () => fetchMeansAround({lat, lon})});
