import type { Getter } from 'jotai/vanilla';
import { compileStoryboard } from '../../core/storyboard/compileStoryboard';
import type { Storyboard } from '../../core/storyboard/Storyboard';
import type { FlowContext } from '../FlowContext';
import type { LoadedProject } from './LoadedProject';

/** Compiles `loaded` for this install's tier, map provider and privacy seed. */
export function compileProject(
  loaded: LoadedProject,
  { ports, settings, purchases }: Pick<FlowContext, 'ports' | 'settings' | 'purchases'>,
  get: Getter,
): Storyboard {
  return compileStoryboard({
    ...loaded,
    tier: get(purchases.tierAtom),
    mapProvider: ports.mapProvider,
    privacySeed: get(settings.settingsAtom).privacySeed,
  });
}
