import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildGpx } from '../builders/buildGpx';
import { listSentEnvelopes, listSentEvents, nativeSentry } from './support/nativeSentry';
import { findText, importFile, pressButton, renderReleaseApp, startExport } from './support/releaseApp';
import { scriptedEngine } from './support/ScriptedWebView';
import { sqliteConnection } from './support/sqliteConnection';

const PRIVATE_VALUES = {
  latitude: '46.55123',
  longitude: '9.32456',
  tileAddress: '14/8616/5793',
  heartRate: '173 bpm',
  title: 'Birthday loop',
  fileName: 'from-annas-door',
  token: 'pk.private-token',
};
const TILE_URL = `https://tiles.invalid/${PRIVATE_VALUES.tileAddress}@2x.jpg90?access_token=${PRIVATE_VALUES.token}`;
const FILE_NAME = `${PRIVATE_VALUES.fileName}.gpx`;
const FILE_BYTES = buildGpx({ intervalS: 10, name: PRIVATE_VALUES.title });

/** The worst case: an error that quotes every private value, in its message, its properties, its cause and the log. */
function throwRevealingError(): never {
  const text = [...Object.values(PRIVATE_VALUES), TILE_URL, `file:///cache/${FILE_NAME}`].join('\n');
  console.info(text);
  throw Object.assign(new RangeError(`ERR_FAILED ${text}`, { cause: new Error(text) }), PRIVATE_VALUES);
}

async function runFailingImport() {
  jest.spyOn(sqliteConnection, 'runAsync').mockImplementationOnce(throwRevealingError);
  await importFile(FILE_NAME, FILE_BYTES);
  await findText(/Couldn.t read this file/);
}

async function runFailingExport() {
  scriptedEngine.exportVideo.mockImplementationOnce(throwRevealingError);
  await importFile(FILE_NAME, FILE_BYTES);
  await startExport();
  await findText(/Couldn.t make this video/);
}

function waitForReports(operation: string) {
  return waitFor(() => {
    const error = listSentEvents().find((event) => event.tags?.operation === operation);
    const trace = listSentEvents().find((event) => event.transaction === operation);
    expect([error, trace]).not.toContain(undefined);
    return { error, trace };
  });
}

async function toggleCrashReports() {
  await pressButton('Settings');
  await fireEvent.press(await screen.findByRole('switch', { name: /Send crash reports/ }));
  await pressButton('Back');
}

beforeAll(() => {
  process.env.EXPO_PUBLIC_SENTRY_DSN = 'https://key@sentry.invalid/1';
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = PRIVATE_VALUES.token;
  jest.spyOn(console, 'info').mockImplementation();
  nativeSentry.fetchNativeDeviceContexts.mockResolvedValue({
    breadcrumbs: [{ type: 'http', data: { url: TILE_URL } }],
    contexts: { device: { model: 'Phone 1' } },
  });
});

beforeEach(async () => {
  await renderReleaseApp();
  nativeSentry.captureEnvelope.mockClear();
});

describe.each([
  ['import', runFailingImport],
  ['export', runFailingExport],
])('the reports of a failing %s', (operation, runFailingOperation) => {
  test('hold no private value', async () => {
    await runFailingOperation();
    await waitForReports(operation);
    const sentText = listSentEnvelopes().join('\n');
    expect(Object.values(PRIVATE_VALUES).filter((value) => sentText.includes(value))).toEqual([]);
  });

  test("keep the error's code, its stack and the phone's model", async () => {
    await runFailingOperation();
    const { error } = await waitForReports(operation);
    const [exception] = error.exception.values;
    expect(exception.value).toContain('ERR_FAILED');
    expect(exception.stacktrace.frames).not.toHaveLength(0);
    expect(error.contexts.device.model).toBe('Phone 1');
  });
});

test('the native SDK, whose reports cannot be scrubbed, collects no requests', () => {
  expect(nativeSentry.initNativeSdk).toHaveBeenLastCalledWith(
    expect.objectContaining({
      maxBreadcrumbs: 0,
      enableNetworkBreadcrumbs: false,
      enableCaptureFailedRequests: false,
    }),
  );
});

test('the switch in Settings stops and restarts reporting', async () => {
  await toggleCrashReports();
  await waitFor(() => expect(nativeSentry.closeNativeSdk).toHaveBeenCalled());
  await runFailingImport();
  await pressButton('Close');

  await toggleCrashReports();
  await runFailingExport();
  await waitForReports('export');
  expect(listSentEvents().flatMap((event) => event.tags?.operation ?? [])).toEqual(['export']);
});

test('a report that cannot be delivered is dropped silently', async () => {
  const consoleError = jest.spyOn(console, 'error');
  nativeSentry.captureEnvelope.mockRejectedValueOnce(new Error('unreachable'));
  await runFailingImport();
  await waitForReports('import');
  expect(consoleError).not.toHaveBeenCalled();
});
