import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';

import type { EmptyStateProps } from '../../components/common/EmptyState';
import { useBazaar } from '../../hooks/useBazaar';
import { canEditItems } from './intakeAccess';

/** `action` adds items, for `vendorId` or else for a vendor that the user chooses first. */
export function useNoItemsState(vendorId: string | undefined): EmptyStateProps {
  const { t } = useTranslation('items');
  const navigation = useNavigation();
  const bazaar = useBazaar();

  function openItemEntry(): void {
    if (vendorId === undefined) {
      navigation.navigate('VendorPicker', { destination: 'ItemEntry' });
    } else {
      navigation.navigate('ItemEntry', { vendorId });
    }
  }

  function openImport(): void {
    navigation.navigate('Import', { kind: 'items', vendorId });
  }

  if (!canEditItems(bazaar)) {
    return { icon: Tag, title: t('empty.title'), message: t('empty.readOnlyMessage') };
  }
  return {
    icon: Tag,
    title: t('empty.title'),
    message: t('empty.message'),
    action: { label: t('add'), icon: Plus, onPress: openItemEntry },
    secondaryAction: { label: t('empty.import'), icon: FileUp, onPress: openImport },
  };
}
