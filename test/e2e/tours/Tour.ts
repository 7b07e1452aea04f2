import type { MessageKey } from '../../../src/core/language/Catalogue';
import type { Language } from '../../../src/core/language/Language';
import { createTranslator, type MessageParameters } from '../../../src/core/language/Translator';
import { toFilePayloads } from '../support/importFiles';
import type { App } from '../support/openApp';

export type Tour = ReturnType<typeof createTour>;

/** Drives `app` by message keys, so that one sequence of steps works in every language. */
export function createTour(app: App, language: Language, onScreen: (screenName: string) => Promise<void>) {
  const t = createTranslator(language);
  const { page } = app;

  /** The last match is on the frontmost screen. */
  function locateMessage(key: MessageKey, parameters?: MessageParameters) {
    const text = t(key, parameters);
    const matches = page.getByText(text, { exact: true }).or(page.getByLabel(text, { exact: true }));
    return matches.filter({ visible: true }).last();
  }

  async function pressControls(...keys: MessageKey[]) {
    for (const key of keys) await locateMessage(key).click();
  }

  return {
    app,
    locateMessage,
    pressControls,
    /** Calls `onScreen` once the message `key` is shown. */
    async inspectScreen(screenName: string, key: MessageKey, parameters?: MessageParameters) {
      await locateMessage(key, parameters).waitFor();
      await onScreen(screenName);
    },
    async pickFiles(key: MessageKey, bytesByName: Record<string, Uint8Array>) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressControls(key)]);
      await chooser.setFiles(toFilePayloads(bytesByName));
    },
  };
}
