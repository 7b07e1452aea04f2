// The place table is that of the city-timezones package (MIT licence): about 7,300 towns and cities.
import { cityMapping } from 'city-timezones';
import { getDistanceM, type LatLon } from '../../src/core/geo/LatLon';
import { createTranslator } from '../../src/core/language/Translator';
import type { TitleSource } from '../../src/ports/TitleSource';

const MAX_DISTANCE_M = 50_000;
/** The village of the sample workout, which is too small for the package's table. */
const SAMPLE_PLACE = { city: 'St. Antönien', lat: 46.969, lng: 9.815 };
const PLACES = [...cityMapping, SAMPLE_PLACE];

function findNearestCityName(position: LatLon): string | null {
  let nearest: { name: string | null; distanceM: number } = { name: null, distanceM: MAX_DISTANCE_M };
  for (const { city, lat, lng } of PLACES) {
    const distanceM = getDistanceM(position, { latDeg: lat, lonDeg: lng });
    if (distanceM <= nearest.distanceM) nearest = { name: city, distanceM };
  }
  return nearest.name;
}

export const localTitleSource: TitleSource = {
  findTitle(start, sport, language) {
    const cityName = findNearestCityName(start);
    const sportName = createTranslator(language)(`sport.${sport}`);
    return cityName && `${cityName} ${language === 'en' ? sportName.toLowerCase() : sportName}`;
  },
};
