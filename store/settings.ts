import {inWriteQueue, putSettings} from 'store/storage';

export const storeBackgroundEnabled = (backgroundEnabled: boolean): Promise<void> => inWriteQueue(({settings}) => putSettings({...settings, backgroundEnabled}));

/** A run that ends after "Delete all data" finds the toggle off, and leaves no trace. */
export const recordBackgroundRun = (): Promise<void> =>
  inWriteQueue(async ({settings}) => {
    if (settings.backgroundEnabled) {
      await putSettings({...settings, lastBackgroundRun: Date.now()});
    }
  });
