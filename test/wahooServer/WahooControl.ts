export type WahooCondition = 'normal' | 'empty' | 'rateLimited' | 'down';

export interface WahooCommand {
  readonly condition?: WahooCondition;
  /** `expire` leaves the refresh tokens valid; `revoke` does not. */
  readonly tokens?: 'expire' | 'revoke';
}

/** Changes how the stand-in treats one client id, so that tests which share a server do not affect each other. */
export async function sendWahooCommand(
  serverUrl: string,
  clientId: string,
  command: WahooCommand,
): Promise<void> {
  await fetch(`${serverUrl}/stand-in/${clientId}`, { method: 'POST', body: JSON.stringify(command) });
}
