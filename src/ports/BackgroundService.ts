import type { NotificationContent } from './Notifications';

export interface ProgressNotification extends NotificationContent {
  /** An integer, 0..100. */
  readonly percent: number;
}

/** Keeps the app and its engine page running while another app is in front, and shows a progress notification. */
export interface BackgroundService {
  /** Resolves to false where the system refuses, as iOS always does. It needs no notification permission. */
  startService(notification: ProgressNotification): Promise<boolean>;
  /** Call only while the service runs. */
  updateProgress(notification: ProgressNotification): Promise<void>;
  stopService(): Promise<void>;
}
