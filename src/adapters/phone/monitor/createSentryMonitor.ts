import * as Sentry from '@sentry/react-native';
import pLimit from 'p-limit';
import type { Monitor } from '../../../ports/Monitor';
import { scrubErrorEvent, scrubTransactionEvent } from './scrubEvent';

/** Only imports and exports are traced, a few a day for each user. */
const TRACES_SAMPLE_RATE = 1;

/** A native crash report bypasses `beforeSend`, so nothing may collect requests: a tile URL is a location. */
const NO_REQUEST_TRACKING: Sentry.ReactNativeOptions = {
  maxBreadcrumbs: 0,
  enableAutoBreadcrumbTracking: false,
  enableNetworkBreadcrumbs: false,
  enableCaptureFailedRequests: false,
  enableAutoPerformanceTracing: false,
  tracePropagationTargets: [],
};

/** Sentry runs only while there is a `dsn` and the monitor is enabled. Its native side queues reports while offline. */
export function createSentryMonitor(dsn: string | undefined): Monitor {
  let isEnabled = false;
  // `close` is asynchronous, and would shut down a native SDK that a later `init` has started.
  const runExclusively = pLimit(1);

  function startSentry(): void {
    Sentry.init({
      dsn,
      ...NO_REQUEST_TRACKING,
      enableAutoSessionTracking: false,
      enableAppStartTracking: false,
      tracesSampleRate: TRACES_SAMPLE_RATE,
      beforeSend: (event) => (isEnabled ? scrubErrorEvent(event) : null),
      beforeSendTransaction: (event) => (isEnabled ? scrubTransactionEvent(event) : null),
    });
  }

  return {
    setEnabled(shouldEnable) {
      if (!dsn || shouldEnable === isEnabled) return;
      isEnabled = shouldEnable;
      void runExclusively(isEnabled ? startSentry : Sentry.close);
    },
    reportError(operation, error) {
      if (isEnabled) Sentry.captureException(error, { tags: { operation } });
    },
    traceOperation: (operation, run) =>
      isEnabled ? Sentry.startSpan({ name: operation, op: operation, parentSpan: null }, run) : run(),
  };
}
