import type { Project } from '../../../../core/project/Project';
import { STAT_IDS } from '../../../../core/stats/StatId';
import { RouteThumbnail } from '../RouteThumbnail';

const NO_STATS = Object.fromEntries(STAT_IDS.map((statId) => [statId, false])) as Project['statToggles'];

/** A picture of the flight without panel or decorations, which would hide the map at this size. */
export function SceneThumbnail({ variant }: { readonly variant: Project }) {
  return <RouteThumbnail variant={{ ...variant, statToggles: NO_STATS, decorations: [] }} moment="flight" />;
}
