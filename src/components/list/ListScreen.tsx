import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../theme';
import { StaleDataBanner } from '../common/StaleDataBanner';
import type { ScreenHeaderProps } from '../layout/ScreenHeader';
import { StackScreen } from '../layout/StackScreen';
import { TabScreen } from '../layout/TabScreen';
import { DataList, type DataListProps } from './DataList';

interface ListScreenProps<Item> extends ScreenHeaderProps, DataListProps<Item> {
  layout?: 'tab' | 'stack';
  /** Replaces the offline and failed-refresh banner. `null` shows none. */
  banner?: ReactNode;
  /** Stays above the rows: the search field and the filter chips. */
  toolbar?: ReactNode;
  footer?: ReactNode;
  /** The screen's sheets. */
  children?: ReactNode;
}

export function ListScreen<Item extends { id: string }>({
  layout = 'tab',
  title,
  subtitle,
  actions,
  banner,
  toolbar,
  footer,
  children,
  ...listProps
}: ListScreenProps<Item>): ReactElement {
  const styles = useStyles();
  const Screen = layout === 'tab' ? TabScreen : StackScreen;
  const { items, query } = listProps;

  return (
    <Screen
      title={title}
      subtitle={subtitle === null && query.error ? undefined : subtitle}
      actions={actions}
      footer={footer}
      isScrollable={false}
    >
      {banner === undefined ? items && <StaleDataBanner query={query} /> : banner}
      {toolbar}
      <View style={styles.list}>
        <DataList {...listProps} />
      </View>
      {children}
    </Screen>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  // The list pads its own content, so that its scroll indicator lies at the edge of the screen.
  list: { flex: 1, marginHorizontal: -spacing.page },
}));
