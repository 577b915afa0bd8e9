import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TabScreenProps } from '../../types/navigation';
import { ImportExportMenu } from '../import/components/ImportExportMenu';
import { VendorListScreen } from './components/VendorListScreen';
import { useNoVendorsState } from './useNoVendorsState';

export function VendorsScreen({ navigation }: TabScreenProps<'Vendors'>): ReactElement {
  const { t } = useTranslation();
  const addAction = useNoVendorsState().action;

  return (
    <VendorListScreen
      title={t('destinations.Vendors')}
      actions={<ImportExportMenu kind="vendors" />}
      addAction={addAction}
      onSelect={(vendorId) => {
        navigation.navigate('VendorDetail', { vendorId });
      }}
    />
  );
}
