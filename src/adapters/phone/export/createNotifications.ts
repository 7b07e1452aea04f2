import notifee, { AndroidImportance, AuthorizationStatus } from 'react-native-notify-kit';
import type { Notifications } from '../../../ports/Notifications';

/** The drawable that the library's config plugin generates. */
export const NOTIFICATION_ICON = 'ic_notification';

const CHANNEL_ID = 'export-result';
const NOTIFICATION_ID = 'export-result';

export function createNotifications(): Notifications {
  // The library requires a handler. A tap opens the app without one.
  notifee.onBackgroundEvent(() => Promise.resolve());

  return {
    async requestPermission() {
      await notifee.requestPermission({ badge: false, carPlay: false });
    },

    async showNotification({ channelName, title, body }) {
      // The library rejects with any error that iOS reports for an unauthorized notification.
      const { authorizationStatus } = await notifee.getNotificationSettings();
      if (authorizationStatus < AuthorizationStatus.AUTHORIZED) return;
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.DEFAULT,
      });
      await notifee.displayNotification({
        id: NOTIFICATION_ID,
        title,
        body,
        android: { channelId: CHANNEL_ID, smallIcon: NOTIFICATION_ICON },
      });
    },

    dismissNotification: () => notifee.cancelNotification(NOTIFICATION_ID),
  };
}
