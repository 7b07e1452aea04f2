import { HighlightsSection } from './HighlightsSection';
import { MapSections } from './MapSections';
import { ModeSection } from './ModeSection';
import { ViewSection } from './ViewSection';

export function CameraTab() {
  return (
    <>
      <ModeSection />
      <MapSections />
      <ViewSection />
      <HighlightsSection />
    </>
  );
}
