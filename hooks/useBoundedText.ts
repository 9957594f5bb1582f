import {RefObject, useCallback, useState} from 'react';

import {useInsertionCheck} from 'hooks/useInsertionCheck';
import {refuseForField} from 'wording/inputs';

/** Keeps a text that would stall drawing out of a field. The field keeps what it held, and `refusal` says why. */
export const useBoundedText = (input: RefObject<unknown>, value: string, onChange: ((text: string) => void) | undefined, size: number) => {
  const [refused, setRefused] = useState<{kept: string; message: string}>();

  const admit = useCallback(
    (text: string): boolean => {
      // A stored text may already be out of bounds, and must stay possible to shorten.
      const isMending = text.length < value.length && refuseForField(value, size) !== undefined;
      const message = isMending ? undefined : refuseForField(text, size);
      setRefused(message === undefined ? undefined : {kept: value, message});
      return message === undefined;
    },
    [value, size],
  );
  useInsertionCheck(input, admit);

  const changeText = useCallback(
    (text: string) => {
      if (admit(text)) {
        onChange?.(text);
      }
    },
    [admit, onChange],
  );

  return {changeText, refusal: refused?.kept === value ? refused.message : undefined};
};
