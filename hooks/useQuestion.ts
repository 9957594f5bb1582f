import {useCallback, useState} from 'react';

/** `ask` waits for the user. `answer` exists while it does, and takes null for backing out. */
export const useQuestion = <Answer>() => {
  const [open, setOpen] = useState<{answer: (answer: Answer | null) => void}>();
  const ask = useCallback(() => new Promise<Answer | null>(answer => setOpen({answer})).finally(() => setOpen(undefined)), []);
  return {ask, answer: open?.answer};
};
