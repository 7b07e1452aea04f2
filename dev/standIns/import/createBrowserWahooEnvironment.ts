import type { WahooEnvironment } from '../../../src/adapters/sync/WahooEnvironment';
import type { StandInContext } from '../StandInContext';

const SECRET_KEY = 'wahoo-tokens';

/** Stands in for the system's sign-in browser: a dialog over the app, until the page redirects to this origin. */
function openSignInPage(url: string): Promise<string | null> {
  const dialog = document.createElement('dialog');
  const closeButton = Object.assign(document.createElement('button'), { textContent: 'Close browser' });
  const frame = Object.assign(document.createElement('iframe'), { title: 'Sign-in', src: url });
  frame.style.cssText = 'display:block;width:75vw;height:60vh;border:0';
  dialog.append(closeButton, frame);
  document.body.append(dialog);
  dialog.showModal();
  closeButton.onclick = () => dialog.close();
  frame.onload = () => {
    if (frame.contentDocument) dialog.close(frame.contentDocument.URL);
  };
  return new Promise((resolve) => {
    dialog.onclose = () => {
      resolve(dialog.returnValue || null);
      dialog.remove();
    };
  });
}

/** Lets the real Wahoo client run in the browser, against the stand-in server. */
export function createBrowserWahooEnvironment(
  { config, device }: StandInContext,
  clientId: string,
): WahooEnvironment {
  return {
    apiUrl: config.wahooUrl,
    clientId,
    redirectUri: `${location.origin}/signed-in.html`,
    fetch: (url, init) =>
      device.isAirplaneMode.get()
        ? Promise.reject(new TypeError('Network request failed'))
        : fetch(url, init),
    openSignInPage,
    getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    computeSha256: (bytes) => crypto.subtle.digest('SHA-256', bytes),
    secretStore: {
      readSecret: () => Promise.resolve(localStorage.getItem(SECRET_KEY)),
      writeSecret: (secret) => Promise.resolve(localStorage.setItem(SECRET_KEY, secret)),
      deleteSecret: () => Promise.resolve(localStorage.removeItem(SECRET_KEY)),
    },
  };
}
