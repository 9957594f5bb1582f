import {PropsWithChildren} from 'react';

/** On a phone a covered screen keeps its layout, so its list needs nothing. See the browser's twin. */
export const ListFrame = ({children}: PropsWithChildren) => children;
