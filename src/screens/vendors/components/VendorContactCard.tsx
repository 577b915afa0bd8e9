import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CollapsibleSection, DetailLine } from '../../../components';
import { useBazaar } from '../../../hooks/useBazaar';
import { useFormatter } from '../../../hooks/useFormatter';
import type { VendorDetails } from '../../../types/catalog';
import { formatIban } from '../vendor.view';

/** Lists the optional fields that are set. The server omits those that the role may not see. */
export function VendorContactCard({ vendor }: { vendor: VendorDetails }): ReactElement | null {
  const { t } = useTranslation('vendors');
  const { role } = useBazaar();
  const { formatPercentage } = useFormatter();
  const { phone = '', email = '', payoutNote = '', iban = '', commissionPct } = vendor;
  const feeStatus = vendor.participationFeeStatus ?? 'due';

  const lines = [
    { label: t('fields.phone'), value: phone },
    { label: t('fields.email'), value: email },
    { label: t('fields.payoutNote'), value: payoutNote },
    { label: t('fields.iban'), value: role === 'organizer' ? formatIban(iban) : '' },
    {
      label: t('fields.commission'),
      value: commissionPct === undefined ? '' : formatPercentage(commissionPct),
    },
    {
      label: t('fields.participationFee'),
      value: feeStatus === 'due' ? '' : t(`feeStatus.${feeStatus}`),
    },
  ].filter(({ value }) => value !== '');
  const summary = lines.at(0)?.value;

  if (summary === undefined) {
    return null;
  }
  return (
    <CollapsibleSection icon={User} title={t('detail.contact')} summary={summary}>
      {lines.map((line) => (
        <DetailLine key={line.label} {...line} />
      ))}
    </CollapsibleSection>
  );
}
