import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSummary } from '../../api/bazaars';
import {
  AppText,
  Card,
  DetailLine,
  RowGroup,
  SectionHeader,
  StackScreen,
  StaleDataBanner,
} from '../../components';
import { useBazaar } from '../../hooks/useBazaar';
import { useFormatter } from '../../hooks/useFormatter';
import type { StackScreenProps } from '../../types/navigation';
import { MailingRow } from './components/MailingRow';
import { SignUpSection } from './components/SignUpSection';

export function VendorPortalScreen({ navigation }: StackScreenProps<'VendorPortal'>): ReactElement {
  const { t } = useTranslation(['portal', 'common']);
  const bazaar = useBazaar();
  const { formatAmount, formatDateTime } = useFormatter();
  const summaryQuery = useSummary();
  const vendorCount = summaryQuery.data?.vendorCount;
  const { maxVendorCount, maxItemsPerVendor } = bazaar;

  function openBazaarForm(): void {
    navigation.navigate('BazaarForm');
  }

  return (
    <StackScreen title={t('common:destinations.VendorPortal')} subtitle={bazaar.name}>
      <StaleDataBanner query={summaryQuery} />
      <AppText color="secondary">{t('introduction')}</AppText>
      <RowGroup>
        <MailingRow kind="links" />
        <MailingRow kind="results" />
      </RowGroup>
      <SignUpSection />
      <SectionHeader
        title={t('rules.title')}
        action={{ label: t('common:actions.edit'), onPress: openBazaarForm }}
      />
      <Card>
        <DetailLine
          label={t('rules.deadline')}
          value={formatDateTime(bazaar.itemEntryEndsAt ?? bazaar.startsAt)}
        />
        {maxVendorCount !== undefined && vendorCount !== undefined && (
          <DetailLine
            label={t('rules.vendorCount')}
            value={t('rules.vendorCountValue', { vendorCount, maxVendorCount })}
          />
        )}
        <DetailLine
          label={t('rules.maxItems')}
          value={maxItemsPerVendor?.toString() ?? t('rules.noLimit')}
        />
        <DetailLine label={t('rules.priceStep')} value={formatAmount(bazaar.priceStepCents)} />
      </Card>
    </StackScreen>
  );
}
