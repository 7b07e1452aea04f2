import { expect, test, vi } from 'vitest';
import { buildBasePorts } from '../../../test/builders/buildBasePorts';
import { buildFlowContext } from '../../../test/builders/buildFlowContext';

const getSettings = ({ store, settings }) => store.get(settings.settingsAtom);

test("a fresh install takes the phone's language and units, and hides 300 m", async () => {
  const { ports } = await buildBasePorts({ languageTags: ['es-US'] });
  expect(getSettings(await buildFlowContext(ports))).toMatchObject({
    language: 'es',
    videoLang: 'es',
    units: 'mi',
    privacyM: 300,
  });
});

test('the privacy seed is the same after a restart', async () => {
  const { ports } = await buildBasePorts();
  const { privacySeed } = getSettings(await buildFlowContext(ports));
  expect(getSettings(await buildFlowContext(ports)).privacySeed).toBe(privacySeed);
});

test('a chosen language stays, while one never chosen follows the phone', async () => {
  const { ports } = await buildBasePorts();
  await (await buildFlowContext(ports)).settings.updateSettings({ videoLang: 'ja' });
  vi.spyOn(ports.system, 'getLocale').mockReturnValue({ languageTags: ['de-CH'], units: 'km' });
  expect(getSettings(await buildFlowContext(ports))).toMatchObject({ language: 'de', videoLang: 'ja' });
});

test('crash reports that were turned off are never enabled after a restart', async () => {
  const { ports } = await buildBasePorts();
  await (await buildFlowContext(ports)).settings.updateSettings({ sendsCrashReports: false });
  const setEnabled = vi.spyOn(ports.monitor, 'setEnabled');
  await buildFlowContext(ports);
  expect(setEnabled.mock.calls).toEqual([[false]]);
});
