import { useOpenProject } from '../useOpenProject';
import { CrewSection } from './CrewSection';
import { CrewSettings } from './CrewSettings';
import { DriveHomeOffer } from './DriveHomeOffer';
import { LegsSection } from './LegsSection';
import { PrivacySection } from './PrivacySection';
import { StopsSection } from './StopsSection';
import { TrimSection } from './TrimSection';

export function RouteTab() {
  const { project, workout } = useOpenProject();
  return (
    <>
      <DriveHomeOffer />
      <PrivacySection />
      <TrimSection />
      <StopsSection />
      {workout.isTimed && <LegsSection />}
      <CrewSection />
      {project.crew.length > 0 && <CrewSettings />}
    </>
  );
}
