import {create} from 'zustand';

import {Permission} from 'device/notificationGateway';
import {notifications} from 'device/notifications';

/** Null until the system has been asked. It can change in system settings at any time, so it is never stored. */
export const usePermission = create<Permission | null>(() => null);

const remember = async (answer: Promise<Permission>): Promise<Permission> => {
  const permission = await answer.catch(() => 'denied' as const);
  usePermission.setState(permission, true);
  return permission;
};

export const recheckPermission = (): Promise<Permission> => remember(notifications.checkPermission());

export const askPermission = (): Promise<Permission> => remember(notifications.requestPermission());
