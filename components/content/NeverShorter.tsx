import {PropsWithChildren, useCallback, useState} from 'react';
import {LayoutChangeEvent} from 'react-native';

import {Column} from 'components/core';

/** Keeps the greatest height that it has had. A page that got shorter would scroll what is above it. */
export const NeverShorter = ({children}: PropsWithChildren) => {
  const [minHeight, setMinHeight] = useState(0);
  const remember = useCallback(({nativeEvent}: LayoutChangeEvent) => setMinHeight(before => Math.max(before, nativeEvent.layout.height)), []);
  return (
    <Column onLayout={remember} style={{minHeight}}>
      {children}
    </Column>
  );
};
