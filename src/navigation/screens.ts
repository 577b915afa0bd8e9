import type { BazaarStackRoutes, TabParamList } from '../types/navigation';
import { accountStackScreens, accountTabScreens } from './accountScreens';
import { catalogStackScreens, catalogTabScreens } from './catalogScreens';
import { registerStackScreens, registerTabScreens } from './registerScreens';
import type { StackScreenTable, TabScreenTable } from './screenTable';
import { settlementStackScreens, settlementTabScreens } from './settlementScreens';

export const tabScreens: TabScreenTable<TabParamList> = {
  ...accountTabScreens,
  ...catalogTabScreens,
  ...registerTabScreens,
  ...settlementTabScreens,
};

export const stackScreens: StackScreenTable<BazaarStackRoutes> = {
  ...accountStackScreens,
  ...catalogStackScreens,
  ...registerStackScreens,
  ...settlementStackScreens,
};
