import { createContext, use } from 'react';
import type { Flows } from '../../flows/createFlows';

export const FlowsContext = createContext<Flows | null>(null);

export function useFlows(): Flows {
  const flows = use(FlowsContext);
  if (!flows) throw new Error('useFlows was called outside <App>');
  return flows;
}
