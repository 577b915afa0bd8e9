import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import Link from 'lucide-react-native/icons/link';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QuickActions } from '../../../components';
import { useBazaar } from '../../../hooks/useBazaar';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type { VendorSummary } from '../../../types/catalog';
import { canEditItems, canShareVendorLink } from '../../items/intakeAccess';
import { VendorLinkSheet } from '../../portal/components/VendorLinkSheet';

export function VendorActions({ vendor }: { vendor: VendorSummary }): ReactElement {
  const { t } = useTranslation(['vendors', 'common']);
  const navigation = useNavigation();
  const bazaar = useBazaar();
  const linkSheet = useDisclosure();
  const vendorId = vendor.id;

  const actions = [
    {
      isAvailable: bazaar.useLabels,
      label: t('common:destinations.Labels'),
      icon: Printer,
      tone: 'accent',
      onPress: (): void => {
        navigation.navigate('LabelPrint', { vendorId });
      },
    },
    {
      isAvailable: canEditItems(bazaar),
      label: t('detail.import'),
      icon: FileUp,
      tone: 'info',
      onPress: (): void => {
        navigation.navigate('Import', { kind: 'items', vendorId });
      },
    },
    {
      isAvailable: bazaar.useVendorPortal && canShareVendorLink(bazaar),
      label: t('detail.link'),
      icon: Link,
      tone: 'purple',
      onPress: linkSheet.onOpen,
    },
    {
      isAvailable: bazaar.status !== 'setup',
      label: t('common:destinations.Pickup'),
      icon: PackageCheck,
      tone: 'success',
      onPress: (): void => {
        navigation.navigate('VendorPickup', { vendorId });
      },
    },
  ] as const;

  return (
    <>
      <QuickActions actions={actions.filter(({ isAvailable }) => isAvailable)} />
      {linkSheet.isOpen && <VendorLinkSheet vendor={vendor} onClose={linkSheet.onClose} />}
    </>
  );
}
