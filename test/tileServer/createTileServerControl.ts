import { STAND_IN_TOKEN } from './createStandInProvider';

export interface TileFault {
  /** An HTTP status, a dropped connection, no reply at all, a captive portal's page or the start of a PNG file. */
  readonly reply: number | 'disconnect' | 'hang' | 'html' | 'damaged';
  /** Only paths that contain this text fail. */
  readonly pathIncludes?: string;
  /** Only the first requests of each path fail, counted since the log was cleared. */
  readonly attemptCount?: number;
  readonly retryAfterS?: number;
}

export interface NetworkConditions {
  readonly latencyMs?: number;
  readonly fault?: TileFault;
}

export interface LoggedRequest {
  /** Without the query. */
  readonly path: string;
  readonly receivedAtMs: number;
}

export interface TileServerControl {
  /** Replaces the earlier conditions; `{}` restores normal service. */
  setConditions(conditions: NetworkConditions): Promise<void>;
  listRequests(): Promise<LoggedRequest[]>;
  clearRequests(): Promise<void>;
}

/** Controls over HTTP, from Node or a browser, how the stand-in treats the requests that carry `token`. */
export function createTileServerControl(url: string, token = STAND_IN_TOKEN): TileServerControl {
  const getControlUrl = (resource: string) =>
    `${url}/control/${resource}?access_token=${encodeURIComponent(token)}`;
  return {
    async setConditions(conditions) {
      await fetch(getControlUrl('conditions'), { method: 'POST', body: JSON.stringify(conditions) });
    },
    async listRequests() {
      return (await (await fetch(getControlUrl('requests'))).json()) as LoggedRequest[];
    },
    async clearRequests() {
      await fetch(getControlUrl('clear'), { method: 'POST' });
    },
  };
}
