import {RefObject} from 'react';

/** A phone reports a paste only once it is made. The field then goes back to its value. */
export const useInsertionCheck = (_input: RefObject<unknown>, _admit: (text: string) => boolean): void => undefined;
