import * as Notifications from 'expo-notifications';
import {Platform} from 'react-native';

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
    const {status}: {status: string} = await Notifications.getPermissionsAsync();
    if (status !== 'granted') {
      return status === 'undetermined' ? 'unasked' : 'denied';
    }
    const channel = Platform.OS === 'android' ? await Notifications.getNotificationChannelAsync(CHANNEL_ID) : null;
    return channel?.importance === Notifications.AndroidImportance.NONE ? 'channel_blocked' : 'granted';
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
