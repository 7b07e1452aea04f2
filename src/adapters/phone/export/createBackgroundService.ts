import { Platform } from 'react-native';
import notifee, { AndroidImportance } from 'react-native-notify-kit';
import type { BackgroundService, ProgressNotification } from '../../../ports/BackgroundService';
import { NOTIFICATION_ICON } from './createNotifications';

const CHANNEL_ID = 'export-progress';
const NOTIFICATION_ID = 'export-progress';

/** The first call starts the service, with the type that the manifest declares. Later calls update its notification. */
async function displayProgress({ title, body, percent }: ProgressNotification): Promise<void> {
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    title,
    body,
    android: {
      channelId: CHANNEL_ID,
      smallIcon: NOTIFICATION_ICON,
      asForegroundService: true,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      progress: { max: 100, current: percent },
    },
  });
}

/** An Android foreground service. */
export function createBackgroundService(): BackgroundService {
  let isStarted = false;
  let finishTask: (() => void) | null = null;
  // The service stays in the foreground for as long as this task is pending.
  notifee.registerForegroundService(
    () =>
      new Promise((resolve) => {
        if (isStarted) finishTask = resolve;
        else resolve();
      }),
  );

  return {
    async startService(notification) {
      // iOS gives an app in the background no GPU.
      if (Platform.OS !== 'android') return false;
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: notification.channelName,
        importance: AndroidImportance.LOW,
      });
      isStarted = true;
      // Android 12 and later refuse a service that is started from the background.
      await displayProgress(notification).catch(() => (isStarted = false));
      return isStarted;
    },

    updateProgress: displayProgress,

    async stopService() {
      isStarted = false;
      finishTask?.();
      await notifee.stopForegroundService();
    },
  };
}
