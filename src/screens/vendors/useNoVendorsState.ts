import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import type { EmptyStateProps } from '../../components/common/EmptyState';
import { useBazaar } from '../../hooks/useBazaar';
import { canAddVendors } from '../items/intakeAccess';

export function useNoVendorsState(): EmptyStateProps {
  const { t } = useTranslation('vendors');
  const navigation = useNavigation();
  const bazaar = useBazaar();

  if (!canAddVendors(bazaar)) {
    return { icon: Users, title: t('empty.title'), message: t('empty.readOnlyMessage') };
  }
  return {
    icon: Users,
    title: t('empty.title'),
    message: t('empty.message'),
    action: {
      label: t('add'),
      icon: Plus,
      onPress: (): void => {
        navigation.navigate('VendorForm');
      },
    },
    secondaryAction: {
      label: t('empty.import'),
      icon: FileUp,
      onPress: (): void => {
        navigation.navigate('Import', { kind: 'vendors' });
      },
    },
  };
}
