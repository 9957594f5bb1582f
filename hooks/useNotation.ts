import {useMemo} from 'react';

import {usePreferences} from 'hooks/usePreferences';
import {Notation, notationFor} from 'wording/notation';

export const useNotation = (): Notation => {
  const preferences = usePreferences();
  return useMemo(() => notationFor(preferences), [preferences]);
};
