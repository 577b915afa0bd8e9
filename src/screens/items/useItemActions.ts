import { useNavigation, useRoute } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';

import { useBazaar } from '../../hooks/useBazaar';
import type { Tone } from '../../theme';
import type { ItemSummary } from '../../types/catalog';
import { getItemActionNames, type ItemActionName } from './intakeAccess';
import { useItemOperations } from './useItemOperations';

interface ItemAction {
  title: string;
  icon: LucideIcon;
  tone?: Tone;
  onPress: () => void;
}

export function useItemActions(item: ItemSummary): ItemAction[] {
  const { t } = useTranslation('items');
  const navigation = useNavigation();
  const route = useRoute();
  const bazaar = useBazaar();
  const { withdrawItem, restoreItem, deleteItem } = useItemOperations(item);
  const { id: itemId, vendorId } = item;

  const actions: Record<ItemActionName, Omit<ItemAction, 'title'>> = {
    edit: {
      icon: Pencil,
      onPress: () => {
        navigation.navigate('ItemForm', { itemId });
      },
    },
    printLabel: {
      icon: Printer,
      onPress: () => {
        navigation.navigate('LabelPrint', { vendorId, itemIds: [itemId] });
      },
    },
    openVendor: {
      icon: User,
      onPress: () => {
        navigation.navigate('VendorDetail', { vendorId });
      },
    },
    withdraw: { icon: PackageMinus, tone: 'neutral', onPress: withdrawItem },
    restore: { icon: Undo, tone: 'success', onPress: restoreItem },
    delete: { icon: Trash, tone: 'error', onPress: () => void deleteItem() },
  };

  // Every other screen with an item sheet already belongs to the item's vendor.
  return getItemActionNames(item, bazaar)
    .filter((name) => name !== 'openVendor' || route.name === 'Items')
    .map((name) => ({ title: t(`actions.${name}`), ...actions[name] }));
}
