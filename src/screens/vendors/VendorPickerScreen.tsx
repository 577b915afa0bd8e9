import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../components';
import { useOpenTab } from '../../hooks/useOpenTab';
import type { StackScreenProps } from '../../types/navigation';
import { VendorListScreen } from './components/VendorListScreen';

/** Passes the chosen vendor to the `destination` route. */
export function VendorPickerScreen({
  navigation,
  route,
}: StackScreenProps<'VendorPicker'>): ReactElement {
  const { t } = useTranslation('vendors');
  const openTab = useOpenTab();
  const { destination } = route.params;

  function selectVendor(vendorId: string): void {
    if (destination === 'ItemEntry') {
      navigation.replace(destination, { vendorId });
    } else {
      openTab(destination, { vendorId });
    }
  }

  return (
    <VendorListScreen
      layout="stack"
      title={t('picker.title')}
      subtitle={t(`picker.${destination}`)}
      header={
        destination !== 'ItemEntry' && (
          <Row
            icon={Users}
            title={t('all')}
            hasChevron
            onPress={() => {
              openTab(destination, {});
            }}
          />
        )
      }
      onSelect={selectVendor}
    />
  );
}
