import {useMemo} from 'react';

import {lowestFreeSlot} from 'river/compare';
import {useStore} from 'store/state';

export const useIsCompareFull = (): boolean => {
  const watchpoints = useStore(state => state.watchpoints);
  return useMemo(() => lowestFreeSlot([...watchpoints.values()]) === null, [watchpoints]);
};
