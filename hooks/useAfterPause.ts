import {useEffect} from 'react';

/** Calls `action` once `value` has held still for a while. A plain timer, so a change of the clock cannot stall it. */
export const useAfterPause = <Value>(value: Value, milliseconds: number, action: (value: Value) => unknown): void => {
  useEffect(() => {
    const timer = setTimeout(() => action(value), milliseconds);
    return () => clearTimeout(timer);
  }, [value, milliseconds, action]);
};
