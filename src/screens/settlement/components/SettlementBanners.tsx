import { useNavigation } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SettlementList } from '../../../api/generated';
import { useRegisterList } from '../../../api/registers';
import { Banner } from '../../../components';
import { useBazaar } from '../../../hooks/useBazaar';
import { useFormatter } from '../../../hooks/useFormatter';
import { ConflictBanner } from '../../conflicts/components/ConflictBanner';
import { getIncompleteRegisters } from '../../registers/register.model';
import { getRegisterName } from '../../registers/register.view';
import { getLatePayoutCents } from '../settlement.model';
import { PlaceholderVendorBanner } from './PlaceholderVendorBanner';

/** Renders a banner for each condition that makes the figures of `list` incomplete. */
export function SettlementBanners({ list }: { list: SettlementList }): ReactElement {
  const { t } = useTranslation('settlement');
  const navigation = useNavigation();
  const { status, settlementMode } = useBazaar();
  const { formatAmount } = useFormatter();
  const { data: registers = [] } = useRegisterList();
  const incompleteRegisters = getIncompleteRegisters(registers);
  const incompleteRegister = incompleteRegisters.at(0);
  const placeholderVendor = list.placeholderVendors.at(0);
  const latePayoutCents = status === 'settled' ? getLatePayoutCents(list.totals) : 0;

  return (
    <>
      <ConflictBanner conflictCount={list.conflictCount} />
      {list.isOutdated && (
        <Banner
          tone="warning"
          title={t('checks.outdated')}
          message={t(`checks.outdatedMessage.${settlementMode}`)}
        />
      )}
      {incompleteRegister && (
        <Banner
          tone="warning"
          icon={WifiOff}
          title={t('checks.registers', {
            count: incompleteRegisters.length,
            name: getRegisterName(incompleteRegister),
          })}
          message={t('checks.registersMessage', { count: incompleteRegisters.length })}
          onPress={() => {
            navigation.navigate('Registers');
          }}
        />
      )}
      {latePayoutCents > 0 && list.totals.unpaidCount > 0 && (
        <Banner
          tone="info"
          title={t('lateSales.title', { amount: formatAmount(latePayoutCents) })}
          message={t('lateSales.message')}
        />
      )}
      {placeholderVendor && (
        <PlaceholderVendorBanner
          vendorId={placeholderVendor.id}
          vendorNumber={placeholderVendor.number}
        />
      )}
    </>
  );
}
