import {least} from 'd3-array';
import {useState} from 'react';

import {createSelection, Selection} from 'components/ribbon/selection';
import {daysBetween} from 'river/days';
import {DayValue, IsoDate} from 'types/river';

const selectNearest = (days: DayValue[], chosen: IsoDate | null, fallback: IsoDate) => {
  const target = chosen ?? fallback;
  const index = least(days.keys(), at => Math.abs(daysBetween(target, days[at]?.date ?? target))) ?? 0;
  return {days, chosen, selection: createSelection(index)};
};

/** Starts on `firstShown`. A day that the user chose stays chosen when the days change, or else the nearest does. */
export const useSelection = (days: DayValue[], firstShown: IsoDate): Selection => {
  const [current, setCurrent] = useState(() => selectNearest(days, null, firstShown));
  if (current.days === days) {
    return current.selection;
  }
  const state = current.selection.getState();
  const isUntouched = state === current.selection.getInitialState();
  const next = selectNearest(days, isUntouched ? current.chosen : (current.days[state.index]?.date ?? null), firstShown);
  setCurrent(next);
  return next.selection;
};
