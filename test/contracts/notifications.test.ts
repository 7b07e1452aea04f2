import { describe, expect, test, vi } from 'vitest';
import { createObservable } from '../../dev/standIns/createObservable';
import {
  createExportStandInPorts,
  createExportStandInState,
} from '../../dev/standIns/export/createExportStandInPorts';

// The library's own JavaScript runs, validators included, over a fake of its native module.
vi.mock('react-native/Libraries/vendor/emitter/EventEmitter', () => import('node:events'));
vi.stubGlobal('__DEV__', true);

const CONTENT = { channelName: 'Videos', title: 'Making your video', body: 'About 5 seconds left' };

function createNativeModule({ allowsNotifications, isInBackground }, headlessTasks) {
  const displayed = new Map();
  const phone = { displayed, service: null, serviceTask: null };
  let authorizationStatus = -1;
  const getNotificationSettings = async () => ({ authorizationStatus, android: {}, ios: {} });
  const nativeModule = {
    getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
    getNotificationSettings,
    requestPermission() {
      authorizationStatus = Number(allowsNotifications);
      return getNotificationSettings();
    },
    createChannel: async () => {},
    async displayNotification(notification) {
      if (!notification.android?.asForegroundService) {
        if (authorizationStatus !== 1) throw new Error('Notifications are not allowed for this application');
        displayed.set(notification.id, notification);
        return;
      }
      if (isInBackground) throw new Error('ForegroundServiceStartNotAllowedException');
      phone.service = notification;
      phone.serviceTask ??= headlessTasks.get('app.notifee.foreground-service-headless-task')()({
        notification,
      });
    },
    cancelNotification: async (id) => displayed.delete(id),
    cancelAllNotificationsWithIds: async (ids) => ids.forEach((id) => displayed.delete(id)),
    stopForegroundService: async () => (phone.service = null),
  };
  return { nativeModule, phone };
}

async function createPhoneSubject(platform, conditions) {
  const headlessTasks = new Map();
  const { nativeModule, phone } = createNativeModule(conditions, headlessTasks);
  vi.resetModules();
  vi.doMock('react-native', () => ({
    Platform: { OS: platform },
    AppRegistry: { registerHeadlessTask: (name, getTask) => headlessTasks.set(name, getTask) },
    TurboModuleRegistry: { getEnforcing: () => nativeModule },
    NativeEventEmitter: class {
      addListener() {}
    },
  }));
  vi.doMock('react-native-notify-kit', () => import('../../node_modules/react-native-notify-kit/src/index'));
  const { createNotifications } = await import('../../src/adapters/phone/export/createNotifications');
  const { createBackgroundService } = await import('../../src/adapters/phone/export/createBackgroundService');
  return {
    notifications: createNotifications(),
    backgroundService: createBackgroundService(),
    listTitles: () => [...phone.displayed.values()].map(({ title }) => title),
    getServicePercent: () => phone.service?.android.progress.current ?? null,
    phone,
  };
}

function createStandInSubject(platform, { allowsNotifications, isInBackground }) {
  const state = createExportStandInState();
  state.platform.set(platform);
  state.allowsNotifications.set(allowsNotifications);
  return {
    ...createExportStandInPorts(state, {
      appState: createObservable(isInBackground ? 'background' : 'active'),
    }),
    listTitles: () => (state.notification.get() ? [state.notification.get().title] : []),
    getServicePercent: () => state.serviceNotification.get()?.percent ?? null,
  };
}

describe.each([
  { name: 'the stand-in', createSubject: createStandInSubject },
  { name: 'the phone adapter', createSubject: createPhoneSubject },
])('$name', ({ createSubject }) => {
  describe.each(['android', 'ios'])('Notifications on %s', (platform) => {
    async function showFirstNotification(allowsNotifications) {
      const subject = await createSubject(platform, { allowsNotifications });
      await subject.notifications.requestPermission();
      await subject.notifications.showNotification(CONTENT);
      return subject;
    }

    test('a notification replaces the previous one', async () => {
      const { notifications, listTitles } = await showFirstNotification(true);
      await notifications.showNotification({ ...CONTENT, title: 'Your video is ready' });
      expect(listTitles()).toEqual(['Your video is ready']);
    });

    test('a dismissed notification disappears', async () => {
      const { notifications, listTitles } = await showFirstNotification(true);
      await notifications.dismissNotification();
      expect(listTitles()).toEqual([]);
    });

    test('without permission nothing appears', async () => {
      expect((await showFirstNotification(false)).listTitles()).toEqual([]);
    });
  });

  describe('BackgroundService', () => {
    async function startService(platform, conditions = {}) {
      const subject = await createSubject(platform, conditions);
      return {
        ...subject,
        isStarted: await subject.backgroundService.startService({ ...CONTENT, percent: 0 }),
      };
    }

    test.each([
      { platform: 'android', isInBackground: false, expected: true },
      { platform: 'android', isInBackground: true, expected: false },
      { platform: 'ios', isInBackground: false, expected: false },
    ])('on $platform with isInBackground $isInBackground, starting gives $expected', async (row) => {
      expect((await startService(row.platform, row)).isStarted).toBe(row.expected);
    });

    test('its notification shows the latest progress', async () => {
      const { backgroundService, getServicePercent } = await startService('android');
      await backgroundService.updateProgress({ ...CONTENT, percent: 100 });
      expect(getServicePercent()).toBe(100);
    });

    test('stopping removes its notification', async () => {
      const { backgroundService, getServicePercent } = await startService('android');
      await backgroundService.stopService();
      expect(getServicePercent()).toBeNull();
    });
  });
});

test("Android's headless task is pending until the service is stopped", async () => {
  const { backgroundService, phone } = await createPhoneSubject('android', {});
  const getTaskState = () => Promise.race([phone.serviceTask, 'pending']);
  await backgroundService.startService({ ...CONTENT, percent: 0 });
  expect(await getTaskState()).toBe('pending');
  await backgroundService.stopService();
  expect(await getTaskState()).toBeUndefined();
});
