export const WAHOO_API_URL = 'https://api.wahooligan.com';

/** The settings and device services that the Wahoo client runs on. */
export interface WahooEnvironment {
  readonly apiUrl: string;
  /** Of an app that is registered as not confidential. Without one, sign-in fails with `syncUnavailable`. */
  readonly clientId: string | undefined;
  /** Must equal the registered one exactly. */
  readonly redirectUri: string;
  readonly fetch: (url: string, init: RequestInit) => Promise<Response>;
  /** Resolves to the URL that the provider redirected to, or to null when the user closes the browser. */
  readonly openSignInPage: (url: string) => Promise<string | null>;
  readonly getRandomBytes: (byteCount: number) => Uint8Array;
  readonly computeSha256: (bytes: Uint8Array<ArrayBuffer>) => Promise<ArrayBuffer>;
  /** Holds one string in secure storage. */
  readonly secretStore: {
    readSecret(): Promise<string | null>;
    writeSecret(secret: string): Promise<void>;
    deleteSecret(): Promise<void>;
  };
}
