import {useMemo} from 'react';

import {useUses24Hours} from 'store/clockStyle';
import {useStore} from 'store/state';
import {Preferences} from 'wording/notation';

export const usePreferences = (): Preferences => {
  const unit = useStore(state => state.settings.unit);
  const uses24Hours = useUses24Hours();
  return useMemo(() => ({unit, uses24Hours}), [unit, uses24Hours]);
};
