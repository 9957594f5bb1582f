import {sort} from 'd3-array';
import {useMemo} from 'react';
import {useShallow} from 'zustand/react/shallow';

import {relativeTimeline} from 'river/compare';
import {unpackReading} from 'store/series';
import {listWatchpoints, useStore} from 'store/state';

/** The compared watchpoints in slot order, and the timelines that their shared axes must fit. */
export const useCompareBoard = () => {
  const ids = useStore(
    useShallow(state =>
      sort(
        listWatchpoints(state).filter(({compareSlot}) => compareSlot !== null),
        ({compareSlot}) => compareSlot,
      ).map(({id}) => id),
    ),
  );
  const caches = useStore(useShallow(({series}) => ids.map(id => series.get(id)?.cache)));
  return useMemo(() => {
    const rows = ids.map((id, index) => {
      const reading = unpackReading(caches[index]);
      return {id, context: reading?.context, timeline: reading && relativeTimeline(reading)};
    });
    return {rows, board: rows.flatMap(row => row.timeline ?? [])};
  }, [ids, caches]);
};
