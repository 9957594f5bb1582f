import {useEffect} from 'react';
import {AppState} from 'react-native';

import {onReconnect} from 'device/connectivity';

/** Calls `catchUp` at once, on each return to the front, and when the connection returns, but never in the background. */
export const useWhileInFront = (catchUp: () => void): void => {
  useEffect(() => {
    // iOS can mount the app for a background run, which must keep to its own work.
    const unlessInBackground = () => AppState.currentState !== 'background' && catchUp();
    unlessInBackground();
    const subscription = AppState.addEventListener('change', state => state === 'active' && catchUp());
    const stopListening = onReconnect(unlessInBackground);
    return () => {
      subscription.remove();
      stopListening();
    };
  }, [catchUp]);
};
