import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '../../types/navigation';
import { countUnsoldItems } from '../../utils/itemCounts';
import { VendorListScreen } from '../vendors/components/VendorListScreen';

export function PickupScreen({ navigation }: StackScreenProps<'Pickup'>): ReactElement {
  const { t } = useTranslation(['pickup', 'common']);
  return (
    <VendorListScreen
      layout="stack"
      title={t('common:destinations.Pickup')}
      subtitle={t('chooseVendor')}
      formatCaption={(itemCounts) => t('unsoldCount', { count: countUnsoldItems(itemCounts) })}
      onSelect={(vendorId) => {
        navigation.navigate('VendorPickup', { vendorId });
      }}
    />
  );
}
