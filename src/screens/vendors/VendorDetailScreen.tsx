import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorKind } from '../../api/apiError';
import { AppButton, Banner, IconButton, SectionHeader } from '../../components';
import { PendingScreen } from '../../components/layout/PendingScreen';
import { useBazaar } from '../../hooks/useBazaar';
import { useCatalogVendor } from '../../hooks/useCatalog';
import type { StackScreenProps } from '../../types/navigation';
import { countAllItems } from '../../utils/itemCounts';
import { ItemListScreen } from '../items/components/ItemListScreen';
import { UnsavedItemsBanner } from '../items/components/UnsavedItemsBanner';
import { hasIntakeRole } from '../items/intakeAccess';
import { useNoItemsState } from '../items/useNoItemsState';
import { VendorActions } from './components/VendorActions';
import { VendorContactCard } from './components/VendorContactCard';
import { VendorCounts } from './components/VendorCounts';
import { getVendorName } from './vendor.view';

export function VendorDetailScreen({
  navigation,
  route,
}: StackScreenProps<'VendorDetail'>): ReactElement {
  const { t } = useTranslation(['vendors', 'common']);
  const { vendorId } = route.params;
  const canEdit = hasIntakeRole(useBazaar());
  const query = useCatalogVendor(vendorId);
  const { icon, title, message, action: addAction } = useNoItemsState(vendorId);
  const vendor = query.data;

  function openForm(): void {
    navigation.navigate('VendorForm', { vendorId });
  }

  if (!vendor || getErrorKind(query.error) === 'notFound') {
    return <PendingScreen title={t('detail.title')} query={query} />;
  }
  return (
    <ItemListScreen
      layout="stack"
      title={getVendorName(vendor)}
      subtitle={t('numbered', { number: vendor.number })}
      actions={canEdit && <IconButton icon={Pencil} label={t('edit')} onPress={openForm} />}
      filter={{ vendorId }}
      header={
        <>
          {canEdit && vendor.isPlaceholder && (
            <Banner
              tone="warning"
              title={t('detail.placeholderTitle')}
              message={t('detail.placeholderMessage')}
              onPress={openForm}
            />
          )}
          <UnsavedItemsBanner />
          <VendorCounts itemCounts={vendor.itemCounts} />
          {canEdit && <VendorActions vendor={vendor} />}
          <VendorContactCard vendor={vendor} />
          {countAllItems(vendor.itemCounts) > 0 && (
            <SectionHeader title={t('common:destinations.Items')} />
          )}
        </>
      }
      emptyState={{ icon, title, message }}
      footer={addAction && <AppButton {...addAction} />}
    />
  );
}
