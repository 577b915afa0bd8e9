import { CarryOverScreen } from '../screens/bazaars/CarryOverScreen';
import { CopyBazaarScreen } from '../screens/bazaars/CopyBazaarScreen';
import { EditBazaarScreen } from '../screens/bazaars/EditBazaarScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { InviteMemberScreen } from '../screens/team/InviteMemberScreen';
import { TeamScreen } from '../screens/team/TeamScreen';
import type { AccountStackRoutes, AccountTabRoutes } from '../types/accountRoutes';
import { ALL_ROLES } from './screenAccess';
import type { StackScreenTable, TabScreenTable } from './screenTable';

export const accountTabScreens: TabScreenTable<AccountTabRoutes> = {
  Overview: { component: DashboardScreen, roles: ALL_ROLES },
  Team: { component: TeamScreen, roles: ['organizer'] },
};

export const accountStackScreens: StackScreenTable<AccountStackRoutes> = {
  BazaarForm: { component: EditBazaarScreen, roles: ['organizer'] },
  CopyBazaar: { component: CopyBazaarScreen, roles: ['organizer'] },
  CarryOver: { component: CarryOverScreen, roles: ['organizer'] },
  InviteMember: { component: InviteMemberScreen, roles: ['organizer'] },
};
