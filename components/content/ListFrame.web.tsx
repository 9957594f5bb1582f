import {useIsFocused} from '@react-navigation/native';
import {Activity, PropsWithChildren} from 'react';

/**
 * In a browser a covered screen is `display: none`. FlashList would measure every row as zero high, mount them all
 * and lose its place, so its effects are paused until the screen shows again.
 */
export const ListFrame = ({children}: PropsWithChildren) => <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
