import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppButton, Banner, Keypad, StackScreen } from '../../components';
import { ScannerField } from '../../components/scanning/ScannerField';
import { useToast } from '../../context/ToastContext';
import { useCart } from '../../hooks/useCart';
import { useCartActions } from '../../hooks/useCartActions';
import { useFormatter } from '../../hooks/useFormatter';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useRegister } from '../../hooks/useRegister';
import { useScanFeedback } from '../../hooks/useScanFeedback';
import { createStylesHook } from '../../theme';
import type { StackScreenProps } from '../../types/navigation';
import { parseCents } from '../../utils/amount';
import { applyKey, CASH_DIGITS } from '../register/keypadText';
import { HeadlineAmount } from './components/HeadlineAmount';
import { QuickAmounts } from './components/QuickAmounts';
import { TenderSummary } from './components/TenderSummary';

export function PaymentScreen({ navigation }: StackScreenProps<'Payment'>): ReactElement {
  const { t } = useTranslation(['register', 'common']);
  const styles = useStyles();
  const liveCart = useCart();
  const { completeSale } = useCartActions();
  const { sellingBlock } = useRegister();
  const { formatAmount } = useFormatter();
  const { showToast } = useToast();
  const playFeedback = useScanFeedback();
  // Completing the sale empties the cart before the receipt has replaced this screen.
  const [submittedCart, setSubmittedCart] = useState<typeof liveCart | null>(null);
  const [hasStorageFailed, setHasStorageFailed] = useState(false);
  // A key press after a quick amount starts a new amount.
  const [tender, setTender] = useState<{ text: string; quickCents?: number }>({ text: '' });
  useKeepAwake(true);

  const { lines, totalCents } = submittedCart ?? liveCart;
  const tenderedCents = tender.quickCents ?? parseCents(tender.text);

  async function submitSale(): Promise<void> {
    setSubmittedCart(liveCart);
    setHasStorageFailed(false);
    const result = await completeSale(tenderedCents);
    if (result.outcome !== 'completed') {
      setSubmittedCart(null);
      setHasStorageFailed(result.outcome === 'storageFailed');
    } else if (navigation.isFocused()) {
      navigation.replace('Receipt', { saleId: result.saleId });
    } else {
      // The user went back during the storage write, and must still see the change.
      navigation.navigate('Receipt', { saleId: result.saleId });
    }
  }

  function refuseScan(): void {
    playFeedback('refused');
    showToast({ tone: 'warning', message: t('payment.scanRefused') });
  }

  return (
    <StackScreen
      title={t('payCash')}
      subtitle={t('common:counts.items', { count: lines.length })}
      hasPadding={false}
      footer={
        <>
          {/* The body can be scrolled down to the keypad, where a banner at its top is hidden. */}
          {sellingBlock && (
            <Banner
              tone="error"
              title={t(`blocked.${sellingBlock}.title`)}
              message={t('payment.blocked')}
            />
          )}
          {hasStorageFailed && (
            <Banner
              tone="error"
              title={t('payment.storageFailed')}
              message={t('payment.storageFailedMessage')}
            />
          )}
          <AppButton
            label={t('payment.complete')}
            icon={Check}
            isLoading={submittedCart !== null}
            isDisabled={sellingBlock !== null || lines.length === 0 || tenderedCents < totalCents}
            onPress={() => void submitSale()}
          />
          {/* Without a focused field, the scanner's Enter key would press a focused button. */}
          <ScannerField onScan={refuseScan} />
        </>
      }
    >
      <View style={styles.body}>
        <View style={styles.figures}>
          <HeadlineAmount label={t('payment.total')} amount={formatAmount(totalCents)} />
          <TenderSummary totalCents={totalCents} tenderedCents={tenderedCents} />
        </View>
        <QuickAmounts
          totalCents={totalCents}
          tenderedCents={tenderedCents}
          onSelect={(quickCents) => {
            setTender({ text: '', quickCents });
          }}
        />
        <Keypad
          onKeyPress={(key) => {
            setTender(({ text }) => ({ text: applyKey(text, key, CASH_DIGITS) }));
          }}
          onClear={() => {
            setTender({ text: '' });
          }}
        />
      </View>
    </StackScreen>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  body: {
    flexGrow: 1,
    gap: spacing.sm,
    marginBottom: -spacing.md,
    paddingHorizontal: spacing.page,
  },
  figures: { flexGrow: 1, justifyContent: 'space-evenly', gap: spacing.sm },
}));
