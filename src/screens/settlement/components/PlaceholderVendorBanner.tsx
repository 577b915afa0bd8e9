import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components';

interface PlaceholderVendorBannerProps {
  vendorId: string;
  vendorNumber: number;
}

export function PlaceholderVendorBanner({
  vendorId,
  vendorNumber,
}: PlaceholderVendorBannerProps): ReactElement {
  const { t } = useTranslation('settlement');
  const navigation = useNavigation();
  return (
    <Banner
      tone="info"
      title={t('placeholder.title', { number: vendorNumber })}
      message={t('placeholder.message')}
      onPress={() => {
        navigation.navigate('VendorForm', { vendorId });
      }}
    />
  );
}
