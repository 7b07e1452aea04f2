import { fail, succeed } from '../../../src/core/basics/Result';
import type { ProgressNotification } from '../../../src/ports/BackgroundService';
import type { ExportPorts } from '../../../src/ports/ExportPorts';
import type { NotificationContent } from '../../../src/ports/Notifications';
import type { DeviceState } from '../base/DeviceState';
import { createObservable, type Observable } from '../createObservable';

export type ExportStandInState = ReturnType<typeof createExportStandInState>;

/** `createSetting` makes the values that belong to the phone, and so outlive the app. */
export function createExportStandInState(
  createSetting: <Value>(key: string, value: Value) => Observable<Value> = (_key, value) =>
    createObservable(value),
) {
  return {
    platform: createSetting<'android' | 'ios'>('export.platform', 'android'),
    /** The user's answers, which take effect once the app has asked. */
    allowsGallery: createSetting('export.allowsGallery', true),
    allowsNotifications: createSetting('export.allowsNotifications', true),
    hasAskedForGallery: createSetting('export.hasAskedForGallery', false),
    hasAskedForNotifications: createSetting('export.hasAskedForNotifications', false),
    galleryFiles: createObservable<readonly File[]>([]),
    sharedUri: createObservable<string | null>(null),
    clipboardText: createObservable(''),
    notification: createObservable<NotificationContent | null>(null),
    /** Null while the foreground service is stopped. */
    serviceNotification: createObservable<ProgressNotification | null>(null),
    wakeLockCount: createObservable(0),
  };
}

/** They need nothing but `state` and `device`, so they run in Node too. */
export function createExportStandInPorts(
  state: ExportStandInState,
  device: Pick<DeviceState, 'appState' | 'freeBytes'>,
): ExportPorts {
  const { galleryFiles, wakeLockCount } = state;
  return {
    gallery: {
      requestAddAccess() {
        state.hasAskedForGallery.set(true);
        return Promise.resolve(state.allowsGallery.get());
      },
      async addFile(fileUri) {
        if (!state.hasAskedForGallery.get() || !state.allowsGallery.get()) return fail({ kind: 'denied' });
        const blob = await (await fetch(fileUri)).blob();
        if (blob.size > device.freeBytes.get()) return fail({ kind: 'diskFull' });
        const name = `flyover-${galleryFiles.get().length + 1}.${blob.type.split('/')[1]}`;
        galleryFiles.set([...galleryFiles.get(), new File([blob], name, { type: blob.type })]);
        return succeed();
      },
    },
    sharing: {
      shareVideo: (fileUri) => Promise.resolve(state.sharedUri.set(fileUri)),
      copyText: (text) => Promise.resolve(state.clipboardText.set(text)),
    },
    notifications: {
      requestPermission: () => Promise.resolve(state.hasAskedForNotifications.set(true)),
      showNotification(content) {
        if (state.hasAskedForNotifications.get() && state.allowsNotifications.get())
          state.notification.set(content);
        return Promise.resolve();
      },
      dismissNotification: () => Promise.resolve(state.notification.set(null)),
    },
    backgroundService: {
      startService(notification) {
        const isAllowed = state.platform.get() === 'android' && device.appState.get() === 'active';
        if (isAllowed) state.serviceNotification.set(notification);
        return Promise.resolve(isAllowed);
      },
      updateProgress: (notification) => Promise.resolve(state.serviceNotification.set(notification)),
      stopService: () => Promise.resolve(state.serviceNotification.set(null)),
    },
    keepAwake: {
      acquireLock() {
        wakeLockCount.set(wakeLockCount.get() + 1);
        return () => wakeLockCount.set(wakeLockCount.get() - 1);
      },
    },
  };
}
