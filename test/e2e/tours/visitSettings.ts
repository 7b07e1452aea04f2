import type { Tour } from './Tour';

export async function visitSettings({ app, inspectScreen, pressControls }: Tour) {
  const setStoreAnswer = (answer) =>
    app.evaluate(({ standIns }, value) => standIns.purchases.setAnswer(value), answer);

  await pressControls('settings.title');
  await inspectScreen('Settings', 'settings.general');
  await pressControls('settings.videoLanguage');
  await inspectScreen('language list', 'common.close');
  await pressControls('common.close', 'settings.deleteAll');
  await inspectScreen('delete all data', 'settings.deleteAll.message');
  await pressControls('common.cancel', 'privacy.title');
  await inspectScreen('data use', 'privacy.device');
  await pressControls('common.back', 'settings.credits');
  await inspectScreen('credits', 'credits.software');

  await setStoreAnswer('unavailable');
  await pressControls('common.back', 'purchases.upgrade');
  await inspectScreen('store unavailable', 'purchases.unavailable');
  await setStoreAnswer('pending');
  await pressControls('common.retry');
  await inspectScreen('Paywall', 'paywall.startTrial');
  await pressControls('paywall.startTrial');
  await inspectScreen('payment pending', 'purchases.pending');
  await app.evaluate(({ standIns }) => standIns.purchases.approvePendingPurchases());
  await inspectScreen('Settings with Pro', 'purchases.manage');
}
