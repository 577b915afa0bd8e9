import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';

import type { TabParamList } from '../types/navigation';

type OpenTab = <Name extends keyof TabParamList>(screen: Name, params?: TabParamList[Name]) => void;

/** Returns a function that shows a tab, and closes the stack screens above the tabs. */
export function useOpenTab(): OpenTab {
  const navigation = useNavigation();
  return (screen, params) => {
    const tabParams = { screen, params } as NavigatorScreenParams<TabParamList>;
    navigation.navigate('Tabs', tabParams, { pop: true });
  };
}
