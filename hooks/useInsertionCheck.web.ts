import {RefObject, useEffect} from 'react';

/** A browser lays a paste out before it reports the change, so the text that would result is checked beforehand. */
export const useInsertionCheck = (input: RefObject<unknown>, admit: (text: string) => boolean): void => {
  useEffect(() => {
    const field = input.current as HTMLInputElement;
    const check = (event: InputEvent) => {
      const {value, selectionStart, selectionEnd} = field;
      if (event.data !== null && !admit(value.slice(0, selectionStart ?? 0) + event.data + value.slice(selectionEnd ?? 0))) {
        event.preventDefault();
      }
    };
    field.addEventListener('beforeinput', check);
    return () => field.removeEventListener('beforeinput', check);
  }, [input, admit]);
};
