import Bike from 'lucide-react-native/icons/bike';
import Footprints from 'lucide-react-native/icons/footprints';
import Medal from 'lucide-react-native/icons/medal';
import SportShoe from 'lucide-react-native/icons/sport-shoe';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';
import type { Sport } from '../../core/workout/Workout';
import type { IconComponent } from './Icon';

export const SPORT_ICONS: Readonly<Record<Sport, IconComponent>> = {
  run: SportShoe,
  ride: Bike,
  walk: Footprints,
  swim: WavesLadder,
  multi: Medal,
};
