import {useState} from 'react';

import {useAfterPause} from 'hooks/useAfterPause';

// Longer than the gap in a double tap.
const ARMING_MS = 450;

/** False for a moment after a control appears, so that a tap meant for what lay beneath cannot press it. */
export const useIsArmed = (): boolean => {
  const [isArmed, setIsArmed] = useState(false);
  useAfterPause(true, ARMING_MS, setIsArmed);
  return isArmed;
};
