export type MonitoredOperation = 'import' | 'export' | 'storage' | 'engine' | 'purchase' | 'screen';

/** Crash and performance reports. Implementations send no user data, whatever an error's message holds. */
export interface Monitor {
  setEnabled(isEnabled: boolean): void;
  reportError(operation: MonitoredOperation, error: unknown): void;
  traceOperation<Value>(operation: MonitoredOperation, run: () => Promise<Value>): Promise<Value>;
}
