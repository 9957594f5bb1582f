import NetInfo from '@react-native-community/netinfo';
import {AppState, Platform} from 'react-native';

// Left alone, NetInfo polls a Google address to test reachability.
NetInfo.configure({reachabilityShouldRun: () => false});

/** A phone keeps replies, with the searches and coordinates in their addresses, on disk. From a browser the provider refuses this header. */
export const NO_DISK_CACHE = Platform.OS === 'web' ? {} : {'Cache-Control': 'no-store'};

/** Only chooses the wording of a failure. It can be wrong, so it never stops a request. */
export const isOffline = async (): Promise<boolean> => (await NetInfo.refresh()).isConnected === false;

/** Returns a function that stops listening, as does the next. */
export const onReconnect = (listener: () => void): (() => void) => {
  let wasOffline = false;
  return NetInfo.addEventListener(({isConnected}) => {
    if (wasOffline && isConnected) {
      listener();
    }
    wasOffline = isConnected === false;
  });
};

/** The system may then suspend the app, which breaks its requests through no fault of theirs. */
export const onLeavingFront = (listener: () => void): (() => void) => {
  const subscription = AppState.addEventListener('change', state => state === 'background' && listener());
  return () => subscription.remove();
};
