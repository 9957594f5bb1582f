import {PropsWithChildren} from 'react';
import {Modal} from 'react-native';

import type {OverlayProps} from 'components/content/Overlay';

/** In a browser, `Modal` holds the focus and closes on Escape. */
export const Overlay = ({label, onRequestClose, children}: OverlayProps) => (
  <Modal transparent aria-label={label} onRequestClose={onRequestClose}>
    {children}
  </Modal>
);

export const OverlayHost = ({children}: PropsWithChildren) => children;
