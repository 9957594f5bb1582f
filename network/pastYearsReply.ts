import {z} from 'zod';

import {cellLabelSchema, readFlow} from 'network/floodReply';
import {checkReply} from 'network/request';
import {daysBetween} from 'river/days';
import {tidyCell} from 'river/grid';
import {PAST_DAY_COUNT, PastFlows} from 'river/season';
import {Failure} from 'types/failure';
import {isoDateSchema, MAX_FLOW, Point} from 'types/river';

const isFlow = (value: unknown) => value === null || (typeof value === 'number' && value <= MAX_FLOW);

// A schema for each of some 19,000 entries would hold up the screen, so each list is checked in one plain pass.
const listOf = <Item>(isItem: (value: unknown) => boolean) => z.custom<Item[]>(list => Array.isArray(list) && list.length <= PAST_DAY_COUNT && list.every(isItem));

const replySchema = cellLabelSchema.extend({daily: z.object({time: listOf<string>(date => typeof date === 'string'), river_discharge: listOf<number | null>(isFlow)})});

export const readPastYears = (body: unknown): {cell: Point; past: PastFlows} => {
  const {latitude, longitude, daily} = checkReply(replySchema, body);
  const start = checkReply(isoDateSchema, daily.time[0]);
  const end = checkReply(isoDateSchema, daily.time.at(-1));
  const isConsecutive = daysBetween(start, end) === daily.time.length - 1 && daily.time.every((date, row) => date > (daily.time[row - 1] ?? ''));
  if (!isConsecutive || daily.river_discharge.length !== daily.time.length) {
    throw new Failure('garbled');
  }
  return {cell: tidyCell({lat: latitude, lon: longitude}), past: {start, flows: daily.river_discharge.map(readFlow)}};
};
