import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListScreen } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLocalSales } from '../../../hooks/useLocalSales';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { useRegister } from '../../../hooks/useRegister';
import type { LocalSale } from '../../../storage/types';
import { joinCaption } from '../../../utils/text';
import { SyncBanner } from '../../register/components/SyncBanner';
import { selectVisibleSales, summarizeSales } from '../sale.model';
import { SaleRow } from './SaleRow';

interface OwnSaleListProps {
  isTodayOnly: boolean;
  toolbar: ReactNode;
}

/** This register's sales, read from the device. */
export function OwnSaleList({ isTodayOnly, toolbar }: OwnSaleListProps): ReactElement {
  const { t } = useTranslation(['sales', 'common']);
  const { registerName } = useRegister();
  const { formatAmount, isSameDay } = useFormatter();
  const { clock } = useServices();
  const openTab = useOpenTab();
  const query = useLocalSales();

  function isInPeriod({ createdAt }: LocalSale): boolean {
    return !isTodayOnly || isSameDay(createdAt, clock.now());
  }

  const summary = query.data && summarizeSales(query.data.filter(isInPeriod));
  return (
    <ListScreen
      title={t('common:destinations.Sales')}
      subtitle={
        summary
          ? joinCaption(
              registerName,
              t('common:counts.sales', { count: summary.saleCount }),
              formatAmount(summary.revenueCents),
            )
          : null
      }
      banner={<SyncBanner hasLink={false} />}
      toolbar={toolbar}
      items={query.data && selectVisibleSales(query.data, isInPeriod)}
      query={query}
      renderItem={(sale) => <SaleRow sale={sale} />}
      emptyState={{
        icon: ReceiptText,
        title: t(isTodayOnly ? 'empty.today' : 'empty.title'),
        message: t('empty.ownMessage'),
        action: {
          label: t('empty.action'),
          onPress: () => {
            openTab('Register');
          },
        },
      }}
    />
  );
}
