import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Card, DetailLine, Separator } from '../../../components';
import { useBazaar } from '../../../hooks/useBazaar';
import type { SaleRecord } from '../sale.model';
import { getReceiptNumber } from '../sale.view';
import { RejectionBanner } from './RejectionBanner';
import { SaleTotals } from './SaleTotals';

/** A sale's totals, below the banners that explain its state and link to related sales. */
export function SaleSummary({ sale }: { sale: SaleRecord }): ReactElement {
  const { t } = useTranslation(['sales', 'conflicts', 'common']);
  const navigation = useNavigation();
  const isOrganizer = useBazaar().role === 'organizer';
  const isVoided = sale.status === 'voided';

  function createSaleLink(saleId: string): () => void {
    return () => {
      // `navigate` would reuse this screen and discard its unsent corrections.
      navigation.dispatch(StackActions.push('SaleDetail', { saleId }));
    };
  }

  function openConflicts(): void {
    navigation.navigate('Conflicts', undefined, { pop: true });
  }

  return (
    <>
      <RejectionBanner sale={sale} />
      {sale.syncState === 'pending' && sale.rejectionCode === null && (
        <Banner tone="warning" title={t('detail.pending')} message={t('detail.pendingMessage')} />
      )}
      {sale.syncState === 'conflict' && sale.conflictReason && (
        <Banner
          tone="error"
          title={t(`conflicts:reason.${sale.conflictReason}`)}
          message={t(isOrganizer ? 'detail.resolveConflict' : 'detail.conflictMessage')}
          onPress={isOrganizer ? openConflicts : undefined}
        />
      )}
      {isVoided &&
        (sale.replacedBySaleId === undefined ? (
          <Banner tone="error" title={t('detail.voided')} />
        ) : (
          <Banner
            tone="info"
            title={t('detail.replaced')}
            message={t('detail.showReplacement')}
            onPress={createSaleLink(sale.replacedBySaleId)}
          />
        ))}
      {sale.replacesSaleId !== null && (
        <Banner
          tone="info"
          title={t('detail.replacement')}
          message={t('detail.showOriginal')}
          onPress={createSaleLink(sale.replacesSaleId)}
        />
      )}
      <Card>
        <SaleTotals sale={sale} />
        <Separator />
        <DetailLine label={t('detail.receiptNumber')} value={getReceiptNumber(sale)} />
        {sale.cashierName ? (
          <DetailLine label={t('detail.cashier')} value={sale.cashierName} />
        ) : null}
      </Card>
    </>
  );
}
