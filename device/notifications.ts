import * as Notifications from 'expo-notifications';

import {NotificationGateway, Permission} from 'device/notificationGateway';
import {CHANNEL_NAME} from 'wording/notifying';

const CHANNEL_ID = 'markers';

// Without a handler, a crossing found while the app is in front would show nothing.
Notifications.setNotificationHandler({
  handleNotification: () => Promise.resolve({shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false}),
});

// Android shows no permission prompt until a channel exists. On iOS this does nothing.
const createChannel = () => Notifications.setNotificationChannelAsync(CHANNEL_ID, {name: CHANNEL_NAME, importance: Notifications.AndroidImportance.DEFAULT});

const readPermission = ({status}: {status: string}): Permission => (status === 'granted' ? 'granted' : 'denied');

export const notifications: NotificationGateway = {
  isSupported: true,

  async requestPermission() {
    await createChannel();
    return readPermission(await Notifications.requestPermissionsAsync({ios: {allowAlert: true, allowSound: true, allowBadge: false}}));
  },

  async checkPermission() {
    const permission = readPermission(await Notifications.getPermissionsAsync());
    // iOS has no channels, and gives null.
    const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
    return permission === 'granted' && channel?.importance === Notifications.AndroidImportance.NONE ? 'channel_blocked' : permission;
  },

  async notify(title, body, watchpointId) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({identifier: watchpointId, content: {title, body}, trigger: {channelId: CHANNEL_ID}});
  },

  dismiss: watchpointId => Notifications.dismissNotificationAsync(watchpointId),

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  onTap(listener) {
    const report = (response: Notifications.NotificationResponse | null) => {
      if (response) {
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.identifier);
      }
    };
    report(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};
