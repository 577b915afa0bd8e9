import { useNavigation } from '@react-navigation/native';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { Dispatch, ReactElement, SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';

import { useGenerateSettlements, type SettlementFilters } from '../../../api/settlements';
import { AppButton, FilterChips, IconButton, ListScreen, SearchField } from '../../../components';
import { useBazaar } from '../../../hooks/useBazaar';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { DraftActionsSheet } from './DraftActionsSheet';
import { ExportSheet } from './ExportSheet';
import { SettlementBanners } from './SettlementBanners';
import { SettlementRow } from './SettlementRow';
import type { StepProps } from './stepProps';
import { TotalsCard } from './TotalsCard';

interface PayoutListStepProps extends StepProps {
  query: UseInfiniteQueryResult;
  filters: SettlementFilters;
  onChangeFilters: Dispatch<SetStateAction<SettlementFilters>>;
}

export function PayoutListStep({
  header,
  list,
  query,
  filters,
  onChangeFilters,
}: PayoutListStepProps): ReactElement {
  const { t } = useTranslation(['settlement', 'common']);
  const navigation = useNavigation();
  const isDraft = useBazaar().status === 'closed';
  const generateSettlements = useGenerateSettlements();
  const exportSheet = useDisclosure();
  const draftSheet = useDisclosure();
  const { totals } = list;
  const isFiltered = filters.search !== undefined || filters.payment !== undefined;

  function clearFilters(): void {
    onChangeFilters({});
  }

  const draftButton = list.isOutdated ? (
    <AppButton
      icon={RefreshCw}
      label={t('regenerate.action')}
      isDisabled={list.conflictCount > 0}
      isLoading={generateSettlements.isPending}
      onPress={() => {
        generateSettlements.mutate();
      }}
    />
  ) : (
    <AppButton
      icon={Lock}
      label={t('finalize.action')}
      onPress={() => {
        navigation.navigate('Finalization', {});
      }}
    />
  );

  return (
    <ListScreen
      {...header}
      actions={
        <>
          <IconButton icon={Download} label={t('export.title')} onPress={exportSheet.onOpen} />
          {isDraft && (
            <IconButton icon={Ellipsis} label={t('draftActions')} onPress={draftSheet.onOpen} />
          )}
        </>
      }
      header={
        // During a search, the header would push the results behind the keyboard.
        filters.search === undefined && (
          <>
            <TotalsCard totals={totals} isDraft={isDraft} />
            <SettlementBanners list={list} />
          </>
        )
      }
      toolbar={
        <>
          <SearchField
            label={t('search')}
            value={filters.search ?? ''}
            onChange={(search) => {
              onChangeFilters((current) => ({ ...current, search: search || undefined }));
            }}
          />
          {!isDraft && (
            <FilterChips
              label={t('filters.label')}
              options={[
                { value: 'all', label: t('common:all'), count: totals.vendorCount },
                { value: 'unpaid', label: t('filters.unpaid'), count: totals.unpaidCount },
                { value: 'paid', label: t('common:status.paid'), count: totals.paidCount },
              ]}
              value={filters.payment ?? 'all'}
              onChange={(value) => {
                const payment = value === 'all' ? undefined : value;
                onChangeFilters((current) => ({ ...current, payment }));
              }}
            />
          )}
        </>
      }
      footer={isDraft && draftButton}
      query={query}
      items={list.data}
      renderItem={(settlement) => <SettlementRow settlement={settlement} />}
      emptyState={{ icon: HandCoins, title: t('noVendors.title'), message: t('noVendors.message') }}
      onClearFilters={isFiltered ? clearFilters : undefined}
    >
      <ExportSheet isOpen={exportSheet.isOpen} onClose={exportSheet.onClose} />
      <DraftActionsSheet isOpen={draftSheet.isOpen} onClose={draftSheet.onClose} />
    </ListScreen>
  );
}
