import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { CodeReaderState } from '../../../components/scanning/useCodeReader';
import { useBazaar } from '../../../hooks/useBazaar';
import { useCart } from '../../../hooks/useCart';
import type { CartInput } from '../useCartInput';
import { useManualLineForm } from '../useManualLineForm';
import { CartList } from './CartList';
import { EmptyCart } from './EmptyCart';
import { EntryButtons } from './EntryButtons';
import { ManualLineEntry } from './ManualLineEntry';
import { TotalBar } from './TotalBar';

interface CheckoutProps {
  reader: CodeReaderState;
  cartInput: CartInput;
  onFindItem: () => void;
  onRename: () => void;
}

/** The cart, the inputs of the bazaar's scan mode, and the total. */
export function Checkout({ reader, cartInput, onFindItem, onRename }: CheckoutProps): ReactElement {
  const { t } = useTranslation('register');
  const navigation = useNavigation();
  const { scanMode } = useBazaar();
  const { lines, totalCents } = useCart();
  const form = useManualLineForm(cartInput.addManualLine);
  const hasTypedLine = scanMode === 'none' && !form.isEmpty;
  const isCompact = scanMode === 'none' || reader.cameraState !== 'closed';

  async function startPayment(): Promise<void> {
    // Submits the typed line first, because `totalCents` would otherwise exclude it.
    if (hasTypedLine && !(await form.submitLine())) {
      return;
    }
    cartInput.dismissRefusal();
    navigation.navigate('Payment');
  }

  return (
    <>
      {lines.length > 0 ? (
        <CartList lines={lines} isCompact={isCompact} />
      ) : (
        <EmptyCart isCompact={isCompact || cartInput.refusal !== null} onRename={onRename} />
      )}
      {scanMode === 'none' ? (
        <ScrollView
          keyboardShouldPersistTaps="always"
          alwaysBounceVertical={false}
          style={styles.keypad}
        >
          <ManualLineEntry form={form} submitLabel={t('manual.add')} isInline />
        </ScrollView>
      ) : (
        <EntryButtons reader={reader} cartInput={cartInput} onFindItem={onFindItem} />
      )}
      <TotalBar
        lineCount={lines.length}
        totalCents={totalCents}
        isDisabled={lines.length === 0 && !hasTypedLine}
        onPay={() => void startPayment()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // With large text on a small screen the keypad scrolls, so that the cart and total stay visible.
  keypad: { flexGrow: 0 },
});
