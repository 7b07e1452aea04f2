import { createContext, use, type ComponentType } from 'react';
import type { EngineClient } from '../../flows/engineClient/EngineClient';

export type EngineHost = ComponentType<Pick<EngineClient, 'endpoint'>>;

export const EngineHostContext = createContext<EngineHost | null>(null);

/** Hosts the page of `client` for as long as it is mounted. It fills its parent and takes no touches. */
export function EngineView({ client }: { readonly client: EngineClient }) {
  const Host = use(EngineHostContext);
  if (!Host) throw new Error('<EngineView> was rendered outside <App>');
  return <Host endpoint={client.endpoint} />;
}
