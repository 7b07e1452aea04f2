import type { z } from 'zod';
import { fail, succeed, type Result } from '../../core/basics/Result';
import type { SyncFailure } from '../../ports/SyncAccount';
import type { WahooEnvironment } from './WahooEnvironment';

const DEFAULT_TIMEOUT_MS = 20_000;

export interface Reply {
  readonly status: number;
  readonly body: Uint8Array;
}

/** A timeout, an abort and a network error all fail as `offline`. Any HTTP status is a reply. */
export async function sendRequest(
  { fetch }: WahooEnvironment,
  url: string,
  init: RequestInit,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Result<Reply, SyncFailure>> {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), timeoutMs);
  init.signal?.addEventListener('abort', () => controller.abort());
  try {
    const response = await fetch(url, { ...init, signal: controller.signal });
    return succeed({ status: response.status, body: new Uint8Array(await response.arrayBuffer()) });
  } catch {
    return fail({ kind: 'offline' });
  } finally {
    clearTimeout(timeout);
  }
}

export function readBody(reply: Result<Reply, SyncFailure>): Result<Uint8Array, SyncFailure> {
  if (!reply.ok) return reply;
  const { status, body } = reply.value;
  return status === 200 ? succeed(body) : fail({ kind: status === 429 ? 'rateLimited' : 'sourceFailed' });
}

export function parseBody<Value>(
  reply: Result<Reply, SyncFailure>,
  schema: z.ZodType<Value>,
): Result<Value, SyncFailure> {
  const body = readBody(reply);
  if (!body.ok) return body;
  try {
    return succeed(schema.parse(JSON.parse(new TextDecoder().decode(body.value))));
  } catch {
    return fail({ kind: 'sourceFailed' });
  }
}
