import { randomBytes, randomUUID } from 'node:crypto';
import type { WahooEnvironment } from '../../src/adapters/sync/WahooEnvironment';

/** Acts as the user on the stand-in's sign-in page, and returns the URL that it redirects to. */
export async function followSignInLink(
  pageUrl: string,
  label: 'Authorize' | 'Deny' = 'Authorize',
): Promise<string> {
  const page = await (await fetch(pageUrl)).text();
  return new RegExp(`href="([^"]+)">${label}`).exec(page)![1]!;
}

/** A new client of the stand-in server at `apiUrl`, whose user authorizes every sign-in. */
export function buildWahooEnvironment(apiUrl: string): WahooEnvironment & { clientId: string } {
  let storedSecret: string | null = null;
  return {
    apiUrl,
    clientId: randomUUID(),
    redirectUri: 'flyover://wahoo',
    fetch,
    openSignInPage: followSignInLink,
    getRandomBytes: randomBytes,
    computeSha256: (bytes) => crypto.subtle.digest('SHA-256', bytes),
    secretStore: {
      readSecret: async () => storedSecret,
      writeSecret: async (secret) => void (storedSecret = secret),
      deleteSecret: async () => void (storedSecret = null),
    },
  };
}
