import type { ErrorEvent, Event, Exception, StackFrame, TransactionEvent } from '@sentry/react-native';

const EVENT_FIELDS = [
  'event_id',
  'timestamp',
  'level',
  'platform',
  'release',
  'dist',
  'environment',
  'sdk',
  'debug_meta',
] as const;

const CONTEXT_FIELDS = {
  app: ['app_identifier', 'app_version', 'app_build', 'app_memory', 'in_foreground'],
  device: ['manufacturer', 'model', 'arch', 'memory_size', 'free_memory', 'free_storage', 'simulator'],
  os: ['name', 'version'],
  trace: ['trace_id', 'span_id', 'op', 'status'],
};

const ERROR_NAME_PATTERN = /\b(?:(?:[A-Z]\w*)?(?:Error|Exception)|(?:ERR|SQLITE)_[A-Z_]+)\b/g;
const BUNDLE_FILENAME_PATTERN = /^app:\/\/\/(?:index\.android\.bundle|main\.jsbundle)$/;
const FUNCTION_NAME_PATTERN = /^[a-z_$?][\w$#.]*$/i;

function pickFields<Source extends object, Key extends keyof Source>(source: Source, keys: readonly Key[]) {
  return Object.fromEntries(keys.map((key) => [key, source[key]])) as Pick<Source, Key>;
}

/** No pattern can recognize a title or a file name, so a message keeps only the error classes and codes in it. */
function extractErrorNames(text: string | undefined): string {
  return text?.match(ERROR_NAME_PATTERN)?.join(' ') ?? '';
}

/** Sentry's stack parser also turns lines of the message into frames. */
function isBundleFrame({ filename = '', function: functionName = '?', colno }: StackFrame): boolean {
  return (
    colno !== undefined && BUNDLE_FILENAME_PATTERN.test(filename) && FUNCTION_NAME_PATTERN.test(functionName)
  );
}

function scrubException({ type, value, mechanism, stacktrace }: Exception): Exception {
  return {
    type: extractErrorNames(type) || 'Error',
    value: extractErrorNames(value),
    mechanism: mechanism && pickFields(mechanism, ['type', 'handled']),
    stacktrace: stacktrace && { frames: stacktrace.frames?.filter(isBundleFrame) },
  };
}

/** Copies listed fields only, so that a field added by a later version of Sentry is not sent. */
function scrubCommonFields(event: Event): Event {
  const contexts = Object.entries(CONTEXT_FIELDS).map(
    ([name, keys]) => [name, pickFields(event.contexts?.[name] ?? {}, keys)] as const,
  );
  return { ...pickFields(event, EVENT_FIELDS), contexts: Object.fromEntries(contexts) };
}

export function scrubErrorEvent(event: ErrorEvent): ErrorEvent {
  return {
    ...scrubCommonFields(event),
    type: undefined,
    tags: { operation: event.tags?.operation },
    exception: { values: event.exception?.values?.map(scrubException) },
  };
}

export function scrubTransactionEvent(event: TransactionEvent): TransactionEvent {
  return {
    ...scrubCommonFields(event),
    ...pickFields(event, ['type', 'transaction', 'start_timestamp', 'measurements']),
  };
}
