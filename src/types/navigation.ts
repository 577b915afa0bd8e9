import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type {
  AccountStackRoutes,
  AccountTabRoutes,
  SignedOutRoutes,
  UserRoutes,
} from './accountRoutes';
import type { CatalogStackRoutes, CatalogTabRoutes } from './catalogRoutes';
import type { RegisterStackRoutes, RegisterTabRoutes } from './registerRoutes';
import type { SettlementStackRoutes, SettlementTabRoutes } from './settlementRoutes';

/** React Navigation needs the implicit index signature that a mapped type has. */
type ParamList<Routes> = { [Name in keyof Routes]: Routes[Name] };

export type TabParamList = ParamList<
  AccountTabRoutes & CatalogTabRoutes & RegisterTabRoutes & SettlementTabRoutes
>;

/** The stack routes that belong to the selected bazaar. */
export type BazaarStackRoutes = AccountStackRoutes &
  CatalogStackRoutes &
  RegisterStackRoutes &
  SettlementStackRoutes;

export type StackParamList = ParamList<
  SignedOutRoutes &
    UserRoutes &
    BazaarStackRoutes & { Tabs: NavigatorScreenParams<TabParamList> | undefined }
>;

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<StackParamList>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's extension point
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges declarations
    interface RootParamList extends StackParamList {}
  }
}
