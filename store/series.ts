import {z} from 'zod';

import {columnsFromTimeline, timelineFromColumns} from 'river/timeline';
import {FailureKind} from 'types/failure';
import {Series} from 'types/records';
import {flowSchema, isoDateSchema, Reading} from 'types/river';
import {parseJson} from 'utils/json';

const columnSchema = z.array(flowSchema.nullable()).nonempty();

const packedDaysSchema = z
  .object({start: isoDateSchema, forecastStart: isoDateSchema, discharge: columnSchema, median: columnSchema, p25: columnSchema, p75: columnSchema})
  .refine(({discharge, median, p25, p75}) => [median, p25, p75].every(column => column.length === discharge.length));

export const freshSeries = ({fetchedAt, context, timeline}: Reading): Series => ({
  status: 'fresh',
  lastError: null,
  failedAloneAt: null,
  isAskedAlone: false,
  cache: {fetchedAt, context, packedDays: JSON.stringify(columnsFromTimeline(timeline))},
});

export const failedSeries = (previous: Series | undefined, lastError: FailureKind, isAskedAlone: boolean, failedAloneAt = previous?.failedAloneAt ?? null): Series => ({
  status: 'failed',
  lastError,
  failedAloneAt,
  isAskedAlone,
  cache: previous?.cache ?? null,
});

/** Null when there is no cache, or its days are damaged. */
export const unpackReading = (cache: Series['cache'] | undefined): Reading | null => {
  const columns = cache && packedDaysSchema.safeParse(parseJson(cache.packedDays)).data;
  return columns ? {fetchedAt: cache.fetchedAt, context: cache.context, timeline: timelineFromColumns(columns)} : null;
};
