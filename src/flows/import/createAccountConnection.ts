import { atom, type Atom } from 'jotai/vanilla';
import type { SyncFailure } from '../../ports/SyncAccount';
import type { FlowContext } from '../FlowContext';

interface AccountState {
  readonly isConnected: boolean;
  readonly isBusy: boolean;
  /** Why the account is not connected, unless the user wants it so. */
  readonly failure: SyncFailure | null;
}

export function createAccountConnection({
  ports: { syncAccount },
  store,
}: Pick<FlowContext, 'ports' | 'store'>) {
  const accountAtom = atom<AccountState>({ isConnected: false, isBusy: false, failure: null });

  /** Resolves to whether the user signed in. */
  async function connect(): Promise<boolean> {
    store.set(accountAtom, { isConnected: false, isBusy: true, failure: null });
    const result = await syncAccount.connect();
    const failure = result.ok || result.failure.kind === 'cancelled' ? null : result.failure;
    store.set(accountAtom, { isConnected: result.ok, isBusy: false, failure });
    return result.ok;
  }

  async function disconnect(): Promise<void> {
    store.set(accountAtom, (account) => ({ ...account, isBusy: true }));
    await syncAccount.disconnect();
    store.set(accountAtom, { isConnected: false, isBusy: false, failure: null });
  }

  /** Reads whether a token is stored. Any request can reveal that the provider has revoked it. */
  async function refreshState(): Promise<void> {
    const isConnected = await syncAccount.isConnected();
    const account = store.get(accountAtom);
    if (account.isBusy || account.isConnected === isConnected) return;
    store.set(accountAtom, {
      isConnected,
      isBusy: false,
      failure: isConnected ? null : { kind: 'signedOut' },
    });
  }

  return { accountAtom: accountAtom as Atom<AccountState>, connect, disconnect, refreshState };
}
