import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConflictList } from '../../api/sales';
import {
  EmptyState,
  IconButton,
  QueryContent,
  StackScreen,
  StaleDataBanner,
} from '../../components';
import type { StackScreenProps } from '../../types/navigation';
import { AcceptLateSalesButton } from './components/AcceptLateSalesButton';
import { ConflictForm } from './components/ConflictForm';
import { isLateSale } from './conflict.model';

/** Renders one conflict at a time, the one at `selectedIndex`. */
export function ConflictsScreen({ navigation }: StackScreenProps<'Conflicts'>): ReactElement {
  const { t } = useTranslation(['conflicts', 'common']);
  const query = useConflictList();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const list = query.data;
  const index = selectedIndex < (list?.data.length ?? 0) ? selectedIndex : 0;
  const conflict = list?.data[index];

  async function skipConflict(): Promise<void> {
    if (query.hasNextPage && index + 1 === list?.data.length) {
      await query.fetchNextPage();
    }
    setSelectedIndex(index + 1 === list?.totalCount ? 0 : index + 1);
  }

  if (!list || !conflict) {
    return (
      <StackScreen title={t('title')}>
        <QueryContent query={query}>
          {() => (
            <EmptyState
              icon={CircleCheck}
              tone="success"
              title={t('empty.title')}
              message={t('empty.message')}
              action={{
                label: t('common:actions.done'),
                onPress: () => {
                  navigation.goBack();
                },
              }}
            />
          )}
        </QueryContent>
      </StackScreen>
    );
  }
  return (
    <ConflictForm
      // Correcting an earlier sale can leave the same sale in conflict over fewer lines.
      key={[
        conflict.sale.id,
        ...conflict.disputedLines.map(({ otherSale }) => otherSale?.id),
      ].join()}
      conflict={conflict}
      subtitle={t('position', { position: index + 1, totalCount: list.totalCount })}
      actions={
        list.totalCount > 1 && (
          <IconButton icon={ChevronsRight} label={t('skip')} onPress={() => void skipConflict()} />
        )
      }
      banner={<StaleDataBanner query={query} />}
    >
      {isLateSale(conflict) && list.lateSaleCount > 1 && (
        <AcceptLateSalesButton
          saleCount={list.lateSaleCount}
          totalCents={list.lateSaleTotalCents}
        />
      )}
    </ConflictForm>
  );
}
