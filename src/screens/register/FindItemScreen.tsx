import Hash from 'lucide-react-native/icons/hash';
import PackageSearch from 'lucide-react-native/icons/package-search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppButton,
  Badge,
  Keypad,
  ListScreen,
  Row,
  SearchField,
  Sheet,
  StatusBadge,
} from '../../components';
import { getItemCaption } from '../../components/scanning/itemText';
import { useCart } from '../../hooks/useCart';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocalItems } from '../../hooks/useLocalCatalog';
import type { LocalItem } from '../../storage/types';
import { createStylesHook } from '../../theme';
import type { StackScreenProps } from '../../types/navigation';
import { isItemForSale } from '../../utils/itemStatus';
import { KeypadDisplay } from './components/KeypadDisplay';
import { RefusalNotice } from './components/RefusalNotice';
import { applyKey, VENDOR_NUMBER_DIGITS } from './keypadText';
import { useCartInput } from './useCartInput';

/** Finds an item whose label is torn, in the device's catalog. */
export function FindItemScreen({ navigation }: StackScreenProps<'FindItem'>): ReactElement {
  const { t } = useTranslation(['register', 'common', 'vendors']);
  const styles = useStyles();
  const { formatAmount } = useFormatter();
  const { lines } = useCart();
  const vendorSheet = useDisclosure();
  const [vendorText, setVendorText] = useState('');
  const [search, setSearch] = useState('');
  const vendorNumber = vendorText === '' ? undefined : Number(vendorText);
  const query = useLocalItems({ vendorNumber, search });
  const cartInput = useCartInput(returnToRegister);

  function returnToRegister(): void {
    navigation.popTo('Tabs');
  }

  function clearVendor(): void {
    setVendorText('');
  }

  function clearFilters(): void {
    clearVendor();
    setSearch('');
  }

  function renderBadge(item: LocalItem): ReactElement | null {
    if (lines.some((line) => line.item?.id === item.id)) {
      return <Badge label={t('find.inCart')} tone="accent" />;
    }
    return isItemForSale(item) ? null : <StatusBadge status={item.status} />;
  }

  return (
    <ListScreen
      layout="stack"
      title={t('find.title')}
      subtitle={t('find.subtitle')}
      banner={<RefusalNotice cartInput={cartInput} />}
      toolbar={
        <View style={styles.toolbar}>
          <AppButton
            label={vendorText || t('manual.vendor')}
            accessibilityLabel={t('vendors:numbered', { number: vendorText }).trim()}
            icon={Hash}
            variant={vendorText === '' ? 'secondary' : 'tinted'}
            onPress={vendorSheet.onOpen}
          />
          <View style={styles.search}>
            <SearchField label={t('find.search')} value={search} onChange={setSearch} />
          </View>
        </View>
      }
      items={query.data}
      query={query}
      renderItem={(item) => (
        <Row
          tileText={item.vendorNumber}
          title={item.description}
          caption={getItemCaption(item)}
          amount={formatAmount(item.priceCents)}
          badge={renderBadge(item)}
          onPress={() => {
            cartInput.addCode(item.code);
          }}
        />
      )}
      emptyState={{
        icon: PackageSearch,
        title: t('find.empty.title'),
        message: t('find.empty.message'),
        action: { label: t('backToRegister'), onPress: returnToRegister },
      }}
      onClearFilters={vendorText === '' && search === '' ? undefined : clearFilters}
    >
      <Sheet
        title={t('find.vendorTitle')}
        isOpen={vendorSheet.isOpen}
        onClose={vendorSheet.onClose}
      >
        <KeypadDisplay
          label={t('manual.vendor')}
          value={vendorText}
          placeholder={t('common:all')}
        />
        <Keypad
          extraKey={null}
          onKeyPress={(key) => {
            setVendorText((text) => applyKey(text, key, VENDOR_NUMBER_DIGITS));
          }}
          onClear={clearVendor}
        />
        <AppButton label={t('find.showItems')} onPress={vendorSheet.onClose} />
      </Sheet>
    </ListScreen>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  toolbar: { flexDirection: 'row', gap: spacing.sm },
  search: { flex: 1 },
}));
