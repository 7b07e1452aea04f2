import { getRaceTitle } from './headings';
import type { OverlaySpec } from './OverlaySpec';

/** With the Finisher theme, the race name and the official time replace the workout's title and time. */
export function applyRaceResult(spec: OverlaySpec): OverlaySpec {
  if (spec.themeId !== 'finisher') return spec;
  const { summary, race } = spec;
  const totals = { ...summary.totals, elapsedS: race.finishTimeS || summary.totals.elapsedS };
  return { ...spec, summary: { ...summary, title: getRaceTitle(spec), totals } };
}
