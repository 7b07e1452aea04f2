/** Sentry's JavaScript runs unchanged, and hands each finished payload to `captureEnvelope`. */
export const nativeSentry = {
  initNativeSdk: jest.fn(async () => true),
  closeNativeSdk: jest.fn(async () => undefined),
  captureEnvelope: jest.fn(async () => true),
  fetchNativeRelease: async () => ({ id: 'com.example.flyover', version: '1.0.0', build: '1' }),
  fetchNativeDeviceContexts: jest.fn(async () => ({})),
  fetchNativeStackFramesBy: () => null,
  fetchNativePackageName: () => null,
};

/** A copy, since Sentry replaces the module's methods with wrappers. The methods that are not listed do nothing. */
export const nativeSentryModule = new Proxy(
  { ...nativeSentry },
  {
    get: (methods, name) => methods[name] ?? (async () => null),
  },
);

export function listSentEnvelopes(): string[] {
  return nativeSentry.captureEnvelope.mock.calls.map(([base64]) => Buffer.from(base64, 'base64').toString());
}

/** An envelope's lines are its header, then the header and the payload of each item. */
export function listSentEvents() {
  return listSentEnvelopes().map((envelope) => JSON.parse(envelope.split('\n')[2]));
}
