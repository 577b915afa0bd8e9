import { useNavigation } from '@react-navigation/native';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useTranslation } from 'react-i18next';

import type { Action } from '../../components';
import { useBazaar } from '../../hooks/useBazaar';
import { useOpenTab } from '../../hooks/useOpenTab';
import { isIntakeOpen } from '../items/intakeAccess';
import { needsItems } from './dashboard.model';

/** Returns the primary action for `role` and `status`, or `undefined` if there is none. */
export function useMainAction(): Action | undefined {
  const { t } = useTranslation('dashboard');
  const bazaar = useBazaar();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { role, status } = bazaar;

  if (role === 'cashier' && status === 'open') {
    return {
      label: t('startSelling'),
      icon: ScanBarcode,
      onPress: (): void => {
        openTab('Register');
      },
    };
  }
  if (role === 'helper' && isIntakeOpen(bazaar)) {
    return {
      label: t('registerVendor'),
      icon: Plus,
      onPress: (): void => {
        navigation.navigate('VendorForm');
      },
    };
  }
  if (role === 'helper' && needsItems(bazaar)) {
    return {
      label: t('startPickup'),
      icon: PackageCheck,
      onPress: (): void => {
        navigation.navigate('Pickup');
      },
    };
  }
  return undefined;
}
