import { NO_VALUE } from '../language/formatQuantity';
import { getZoneIndex } from '../workout/heartRateZones';
import type { Stat } from './Stat';

/** From zone 1 to zone 5, in the colours that watches use. */
export const ZONE_COLORS = ['#B4BEC8', '#4DB2FF', '#4ADE80', '#FFB020', '#FF6257'] as const;

export const heartRateZone: Stat = {
  nameKey: 'stat.heartRateZones',
  isAvailable: ({ heartRateZones }) => heartRateZones !== null,
  figures: {
    readLive({ heartRateBpm }, { t }, { heartRateZones }) {
      const label = t('stat.zone');
      if (heartRateBpm === null || heartRateZones === null) return { label, value: NO_VALUE, unit: '' };
      const zoneIndex = getZoneIndex(heartRateBpm, heartRateZones.maxHeartRateBpm);
      return { label, value: String(zoneIndex + 1), unit: '', zoneIndex };
    },
    readTotal: () => null,
  },
};
