import {millisecondsInMinute} from 'date-fns/constants';
import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

const subscribe = (onChange: () => void) => {
  const timer = setInterval(onChange, millisecondsInMinute);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
};

const currentMinute = () => Math.floor(Date.now() / millisecondsInMinute) * millisecondsInMinute;

/** The time to the minute, so that "stale" and "Today" stay true on a screen left open. */
export const useNow = (): number => useSyncExternalStore(subscribe, currentMinute);
