import {NotificationGateway} from 'device/notificationGateway';

/** expo-notifications cannot show a local notification in a browser, and the screens say so. */
export const notifications: NotificationGateway = {
  isSupported: false,
  requestPermission: () => Promise.resolve('denied'),
  checkPermission: () => Promise.resolve('denied'),
  notify: () => Promise.reject(new Error('A browser cannot show notifications.')),
  dismiss: () => Promise.resolve(),
  dismissAll: () => Promise.resolve(),
  onTap: () => () => undefined,
};
