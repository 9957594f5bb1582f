import {CommonActions, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

import {PlainRoute, WatchpointRoute} from 'routes';

/** A press handler that opens a screen. */
export const useOpen = (...[name, id]: [name: PlainRoute] | [name: WatchpointRoute, id: string]): (() => void) => {
  const navigation = useNavigation();
  return useCallback(() => navigation.dispatch(CommonActions.navigate(name, id === undefined ? undefined : {id})), [navigation, name, id]);
};
