import type { Aspect } from '../basics/frameGeometry';
import { clamp } from '../basics/interpolation';
import type { Destination, ExportSettings, Project, ProjectEdit } from './Project';

export const DEFAULT_SPEEDUP = 60;
export const SPEEDUP_RANGE = { min: 1, max: 10_000 };
export const FIXED_LENGTH_RANGE_S = { min: 10, max: 600 };

type DestinationPreset = Pick<ExportSettings, 'aspect' | 'lengthMode'> & { readonly fixedS?: number };

const DESTINATION_PRESETS: Readonly<Record<Destination, DestinationPreset>> = {
  story: { aspect: '9:16', lengthMode: 'fixed', fixedS: 30 },
  reels: { aspect: '9:16', lengthMode: 'fixed', fixedS: 45 },
  shorts: { aspect: '9:16', lengthMode: 'fixed', fixedS: 60 },
  youtube: { aspect: '16:9', lengthMode: 'auto' },
};

export function setDestination(destination: Destination): ProjectEdit {
  return (project) => ({ ...project, ...DESTINATION_PRESETS[destination], destination });
}

function matchesPreset(project: Project, { aspect, fixedS }: DestinationPreset): boolean {
  const hasLength = fixedS === undefined || (project.lengthMode === 'fixed' && project.fixedS === fixedS);
  return project.aspect === aspect && hasLength;
}

/** The destination is cleared once the settings are no longer its own. */
function updateSettings(settings: Partial<ExportSettings>): ProjectEdit {
  return (project) => {
    const updated = { ...project, ...settings };
    const { destination } = project;
    return destination && matchesPreset(updated, DESTINATION_PRESETS[destination])
      ? updated
      : { ...updated, destination: null };
  };
}

export function setAspect(aspect: Aspect): ProjectEdit {
  return updateSettings({ aspect });
}

export function setFixedLength(fixedS: number): ProjectEdit {
  const { min, max } = FIXED_LENGTH_RANGE_S;
  return updateSettings({ lengthMode: 'fixed', fixedS: clamp(fixedS, min, max) });
}

export function setSpeedup(speedup: number): ProjectEdit {
  return updateSettings({
    lengthMode: 'speedup',
    speedup: clamp(speedup, SPEEDUP_RANGE.min, SPEEDUP_RANGE.max),
  });
}

export function setAutoLength(): ProjectEdit {
  return updateSettings({ lengthMode: 'auto', speedup: DEFAULT_SPEEDUP });
}
