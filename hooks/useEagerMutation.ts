import {useMutation} from '@tanstack/react-query';
import {useCallback, useState} from 'react';

/**
 * A mutation whose `pending` is set within the event that starts it. A native switch or pull-to-refresh spinner snaps back
 * unless its prop changes in that event, and a mutation's own `isPending` comes a timer later.
 */
export const useEagerMutation = <Value = void>(mutationFn: (value: Value) => Promise<unknown>) => {
  const [pending, setPending] = useState<{value: Value} | null>(null);
  const {mutate, isError} = useMutation({mutationFn});
  const start = useCallback(
    (value: Value) => {
      setPending({value});
      mutate(value, {onSettled: () => setPending(null)});
    },
    [mutate],
  );
  return {start, pending, isError};
};
