import PackageOpen from 'lucide-react-native/icons/package-open';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOutputSlip, useSettlement } from '../../api/settlements';
import { IconButton, ListScreen, OnlineNeededState, StackScreen } from '../../components';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { StackScreenProps } from '../../types/navigation';
import { DetailEntryRow } from './components/DetailEntryRow';
import { PaymentButtons } from './components/PaymentButtons';
import { SettlementSummary } from './components/SettlementSummary';
import { getDetailEntries, getSettlementVendorName } from './settlement.view';

export function SettlementDetailScreen({
  route,
}: StackScreenProps<'SettlementDetail'>): ReactElement {
  const { t } = useTranslation(['settlement', 'common', 'vendors']);
  const { settlementId } = route.params;
  const query = useSettlement(settlementId);
  const isOffline = useIsOffline(query.error);
  const outputSlip = useOutputSlip();
  const settlement = query.data;
  const title = settlement
    ? t('vendors:numbered', { number: settlement.vendorNumber })
    : t('common:destinations.Settlement');

  if (isOffline) {
    return (
      <StackScreen title={title}>
        <OnlineNeededState onRetry={query.refetch} />
      </StackScreen>
    );
  }

  function renderSlipButton(output: 'print' | 'share', number: number): ReactElement {
    return (
      <IconButton
        icon={output === 'print' ? Printer : Share}
        label={t(`detail.${output}`)}
        isDisabled={outputSlip.isPending}
        onPress={() => {
          outputSlip.mutate({ settlementId, output, fileName: t('files.slip', { number }) });
        }}
      />
    );
  }

  return (
    <ListScreen
      layout="stack"
      title={title}
      subtitle={settlement ? getSettlementVendorName(settlement) : null}
      actions={
        settlement && (
          <>
            {renderSlipButton('print', settlement.vendorNumber)}
            {renderSlipButton('share', settlement.vendorNumber)}
          </>
        )
      }
      header={settlement && <SettlementSummary settlement={settlement} />}
      footer={settlement && <PaymentButtons settlement={settlement} />}
      query={query}
      items={settlement && getDetailEntries(settlement)}
      renderItem={(entry) => <DetailEntryRow entry={entry} />}
      emptyState={{
        icon: PackageOpen,
        tone: 'neutral',
        title: t('detail.empty.title'),
        message: t('detail.empty.message'),
      }}
    />
  );
}
