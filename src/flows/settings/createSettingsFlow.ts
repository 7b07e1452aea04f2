import { atom } from 'jotai/vanilla';
import { matchLanguage } from '../../core/language/Language';
import { createTranslator } from '../../core/language/Translator';
import { DEFAULT_PRIVACY_M } from '../../core/route/privacyZone';
import { STORAGE_FULL_NOTICE } from '../createNotices';
import type { FlowContext } from '../FlowContext';
import type { PackageLicense } from './PackageLicense';
import type { Settings } from './Settings';

const RECORD_KEY = 'settings';

export type SettingsFlow = ReturnType<typeof createSettingsFlow>;

export function createSettingsFlow({
  ports,
  store,
  notices,
}: Pick<FlowContext, 'ports' | 'store' | 'notices'>) {
  const { storage, system, monitor } = ports;
  const { languageTags, units } = system.getLocale();
  const defaults: Settings = {
    language: matchLanguage(languageTags),
    videoLang: matchLanguage(languageTags),
    units,
    privacyM: DEFAULT_PRIVACY_M,
    sendsCrashReports: true,
    privacySeed: system.getRandomUint32(),
    lastMarker: null,
  };
  // Only the user's own choices are stored, so the others keep following the phone.
  const choicesAtom = atom<Partial<Settings>>({});
  const settingsAtom = atom((get): Settings => ({ ...defaults, ...get(choicesAtom) }));
  const languageAtom = atom((get) => get(settingsAtom).language);
  const translatorAtom = atom((get) => createTranslator(get(languageAtom)));

  function applyChoices(choices: Partial<Settings>) {
    store.set(choicesAtom, choices);
    monitor.setEnabled(store.get(settingsAtom).sendsCrashReports);
  }

  async function updateSettings(changes: Partial<Settings>): Promise<void> {
    applyChoices({ ...store.get(choicesAtom), ...changes });
    const result = await storage.writeRecord(RECORD_KEY, store.get(choicesAtom));
    if (!result.ok) notices.showNotice(STORAGE_FULL_NOTICE);
  }

  async function start(): Promise<void> {
    const choices = await storage.readRecord<Partial<Settings>>(RECORD_KEY);
    if (choices) applyChoices(choices);
    else await updateSettings({ privacySeed: defaults.privacySeed });
  }

  async function readLicenses(): Promise<PackageLicense[]> {
    const bytes = await ports.bundledAssets.readAsset('bundled:src/generated/licenses.txt');
    return JSON.parse(new TextDecoder().decode(bytes)) as PackageLicense[];
  }

  return {
    settingsAtom,
    /** In the app's language. */
    translatorAtom,
    appVersion: system.appVersion,
    mapAttributions: ports.mapProvider.attributions,
    start,
    readLicenses,
    updateSettings,
    openAppSettings: () => system.openAppSettings(),
    openUrl: (url: string) => system.openUrl(url),
  };
}
