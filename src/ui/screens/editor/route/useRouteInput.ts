import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import type { RouteInput } from '../../../../core/project/RouteInput';
import { useFlows } from '../../../shell/useFlows';
import { useOpenProject } from '../useOpenProject';

export function useRouteInput(): RouteInput {
  const { project, workout, crewWorkouts } = useOpenProject();
  const { privacySeed } = useAtomValue(useFlows().settings.settingsAtom);
  return useMemo(
    () => ({ project, workout, crewWorkouts, privacySeed }),
    [project, workout, crewWorkouts, privacySeed],
  );
}
