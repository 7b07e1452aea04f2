/** The app's own words only: Android reads them as HTML and shows them on the lock screen. */
export interface NotificationContent {
  /** Names this kind of notification in Android's settings. */
  readonly channelName: string;
  readonly title: string;
  readonly body: string;
}

/** One local notification, which opens the app when tapped. */
export interface Notifications {
  /** Prompts if the system still allows it. It needs a visible app. */
  requestPermission(): Promise<void>;
  /** Replaces the previous notification. Without permission nothing appears. */
  showNotification(content: NotificationContent): Promise<void>;
  dismissNotification(): Promise<void>;
}
