import {PropsWithChildren, ReactNode, useEffect} from 'react';
import {AccessibilityInfo, BackHandler, Keyboard, StyleSheet, View} from 'react-native';
import {create} from 'zustand';

import {Column} from 'components/core';

const useOverlay = create<{content: ReactNode}>(() => ({content: null}));

export interface OverlayProps extends PropsWithChildren {
  label: string;
  onRequestClose: () => void;
}

/**
 * Draws its children over the whole app. It is a plain view, since a native `Modal` that opens while a screen is leaving
 * can freeze iOS: https://github.com/software-mansion/react-native-screens/issues/2125
 */
export const Overlay = ({label, onRequestClose, children}: OverlayProps) => {
  useEffect(() => {
    useOverlay.setState({content: children});
    return () => useOverlay.setState({content: null});
  }, [children]);

  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(label);
  }, [label]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onRequestClose();
      return true;
    });
    return () => subscription.remove();
  }, [onRequestClose]);

  return null;
};

export const OverlayHost = ({children}: PropsWithChildren) => {
  const {content} = useOverlay();
  return (
    <>
      <Column grow collapsable={false} aria-hidden={content !== null}>
        {children}
      </Column>
      {content !== null && (
        <View aria-modal style={StyleSheet.absoluteFill}>
          {content}
        </View>
      )}
    </>
  );
};
