import {useEffect} from 'react';
import {AppState} from 'react-native';

import {reconcileRegistration} from 'background/registration';
import {onReconnect} from 'device/connectivity';
import {recheckPermission} from 'store/permission';
import {refreshDue} from 'store/refresh';
import {useStore} from 'store/state';
import {loadStore} from 'store/storage';

/** Loads the store, and catches up whenever the app comes to the front or the connection returns. */
export const useForegroundWork = (): void => {
  const isReady = useStore(state => state.load === 'ready');

  useEffect(() => {
    const catchUp = () => void (isReady ? Promise.all([reconcileRegistration(), recheckPermission(), refreshDue()]) : loadStore());
    // iOS can mount the app for a background run, which must keep to its own limit of watchpoints.
    if (!isReady || AppState.currentState !== 'background') {
      catchUp();
    }
    const subscription = AppState.addEventListener('change', state => state === 'active' && catchUp());
    const stopListening = onReconnect(() => AppState.currentState !== 'background' && catchUp());
    return () => {
      subscription.remove();
      stopListening();
    };
  }, [isReady]);
};
