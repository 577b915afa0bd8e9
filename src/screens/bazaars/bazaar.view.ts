import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import Bike from 'lucide-react-native/icons/bike';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import Store from 'lucide-react-native/icons/store';
import Tags from 'lucide-react-native/icons/tags';

import type { BazaarType } from '../../api/generated';

export const bazaarTypeIcons: Record<BazaarType, LucideIcon> = {
  children: Baby,
  bicycle: Bike,
  ski: MountainSnow,
  second_hand_shop: Store,
  other: Tags,
};

export const bazaarTypes = Object.keys(bazaarTypeIcons) as BazaarType[];
