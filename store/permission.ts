import {create} from 'zustand';

import {Delivery} from 'device/notificationGateway';
import {notifications} from 'device/notifications';

/** Null until the system has been asked. It can change in system settings at any time, so it is never stored. */
export const usePermission = create<Delivery | null>(() => null);

const remember = async (answer: Promise<Delivery>): Promise<Delivery> => {
  const permission = await answer.catch(() => 'denied' as const);
  usePermission.setState(permission, true);
  return permission;
};

export const recheckPermission = (): Promise<Delivery> => remember(notifications.checkPermission());

export const askPermission = (): Promise<Delivery> => remember(notifications.requestPermission().then(answer => (answer === 'granted' ? notifications.checkPermission() : answer)));
