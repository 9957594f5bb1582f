import {useCallback, useEffect} from 'react';

import {reconcileRegistration} from 'background/registration';
import {files} from 'device/files';
import {useWhileInFront} from 'hooks/useWhileInFront';
import {recheckClockStyle} from 'store/clockStyle';
import {recheckPermission} from 'store/permission';
import {refreshDue} from 'store/refresh';
import {useStore} from 'store/state';
import {loadStore} from 'store/storage';

/** Loads the store, and catches up with whatever changed while the app was away. */
export const useForegroundWork = (): void => {
  const isReady = useStore(state => state.load === 'ready');
  useEffect(() => {
    void loadStore();
    files.discardOffered();
  }, []);
  useWhileInFront(
    useCallback(() => {
      recheckClockStyle();
      void (isReady ? Promise.all([reconcileRegistration(), recheckPermission(), refreshDue()]) : loadStore());
    }, [isReady]),
  );
};
