import {useMemo} from 'react';
import {useShallow} from 'zustand/react/shallow';

import {inSavedOrder, useStore} from 'store/state';

/** In the order saved. The list keeps its identity through edits, so only the edited row draws again. */
export const useWatchpointIds = (): string[] => {
  const watchpoints = useStore(state => state.watchpoints);
  const ids = useMemo(() => inSavedOrder(watchpoints).map(({id}) => id), [watchpoints]);
  return useShallow((list: string[]) => list)(ids);
};
