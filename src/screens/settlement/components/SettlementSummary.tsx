import Landmark from 'lucide-react-native/icons/landmark';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SettlementDetail } from '../../../api/generated';
import { AppText, Card, QrCode, Row, Separator, Sheet } from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatIban } from '../../vendors/vendor.view';
import { getPayoutLines, getSettlementVendorName } from '../settlement.view';
import { AmountHeading } from './AmountHeading';
import { CashBreakdownCard } from './CashBreakdownCard';
import { PayoutCalculation } from './PayoutCalculation';
import { PlaceholderVendorBanner } from './PlaceholderVendorBanner';
import { SettlementBadge } from './SettlementBadge';

/** One vendor's payout, how it is calculated, and how to hand it over. */
export function SettlementSummary({ settlement }: { settlement: SettlementDetail }): ReactElement {
  const { t } = useTranslation('settlement');
  const formatter = useFormatter();
  const transferSheet = useDisclosure();
  const { paidAt, payoutNote, epcPayload } = settlement;
  const groupedIban = settlement.iban ? formatIban(settlement.iban) : undefined;

  return (
    <>
      {settlement.isPlaceholder && (
        <PlaceholderVendorBanner
          vendorId={settlement.vendorId}
          vendorNumber={settlement.vendorNumber}
        />
      )}
      <Card>
        <AmountHeading
          label={t('lines.payout')}
          cents={settlement.payoutCents}
          badge={<SettlementBadge settlement={settlement} />}
        />
        {paidAt !== undefined && (
          <AppText variant="caption" color="secondary">
            {t('payment.paidAt', { time: formatter.formatDateTime(paidAt) })}
          </AppText>
        )}
        <Separator />
        <PayoutCalculation
          lines={getPayoutLines(settlement, formatter)}
          amounts={settlement}
          isDraft={settlement.status === 'draft'}
        />
      </Card>
      {Boolean(payoutNote) && (
        <Row icon={StickyNote} tone="info" title={t('detail.payoutNote')} caption={payoutNote} />
      )}
      {groupedIban !== undefined && (
        <Row
          icon={Landmark}
          tone="info"
          title={t(epcPayload === undefined ? 'transfer.account' : 'transfer.title')}
          caption={groupedIban}
          hasChevron={epcPayload !== undefined}
          onPress={epcPayload === undefined ? undefined : transferSheet.onOpen}
        />
      )}
      <CashBreakdownCard breakdown={settlement.cashBreakdown} />
      {epcPayload !== undefined && (
        <Sheet
          isOpen={transferSheet.isOpen}
          onClose={transferSheet.onClose}
          title={t('transfer.heading', {
            amount: formatter.formatAmount(settlement.outstandingCents),
            name: getSettlementVendorName(settlement),
          })}
          subtitle={groupedIban}
        >
          <QrCode value={epcPayload} label={t('transfer.qrCode')} />
          <AppText color="secondary" align="center">
            {t('transfer.message')}
          </AppText>
        </Sheet>
      )}
    </>
  );
}
