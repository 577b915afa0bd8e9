import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type {
  StackParamList,
  StackScreenProps,
  TabParamList,
  TabScreenProps,
} from '../types/navigation';
import type { ScreenAccess } from './screenAccess';

export type TabScreenTable<Routes> = {
  [Name in keyof Routes & keyof TabParamList]: ScreenAccess & {
    component: ComponentType<TabScreenProps<Name>>;
  };
};

export type StackScreenTable<Routes> = {
  [Name in keyof Routes & keyof StackParamList]: ScreenAccess & {
    component: ComponentType<StackScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
  };
};
