import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppButton, Keypad, type Action } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import { createStylesHook } from '../../../theme';
import { parseCents } from '../../../utils/amount';
import type { ManualLineForm } from '../useManualLineForm';
import { KeypadDisplay, KeypadError } from './KeypadDisplay';

interface ManualLineEntryProps {
  form: ManualLineForm;
  submitLabel: string;
  /** Puts the button beside the fields, for a screen whose main action is another one. */
  isInline?: boolean;
}

/** One button selects the price after the vendor number, and then submits the line. */
export function ManualLineEntry({
  form,
  submitLabel,
  isInline = false,
}: ManualLineEntryProps): ReactElement {
  const { t } = useTranslation('register');
  const styles = useStyles();
  const { formatAmount } = useFormatter();
  const isVendorActive = form.activeField === 'vendor';
  const hasError = form.errorMessage !== undefined;

  function selectPrice(): void {
    form.selectField('price');
  }

  const action: Action =
    isVendorActive && form.price === ''
      ? { label: t('manual.next'), icon: ArrowRight, onPress: selectPrice }
      : {
          label: submitLabel,
          icon: isInline ? Plus : undefined,
          onPress: () => void form.submitLine(),
        };

  return (
    <View style={styles.entry}>
      <View style={styles.fields}>
        <KeypadDisplay
          label={t('manual.vendor')}
          value={form.vendor}
          placeholder={t('manual.vendorPlaceholder')}
          isActive={isVendorActive}
          hasError={hasError && isVendorActive}
          onPress={() => {
            form.selectField('vendor');
          }}
          style={styles.vendor}
        />
        <KeypadDisplay
          label={t('manual.price')}
          value={form.price && formatAmount(parseCents(form.price))}
          placeholder={formatAmount(0)}
          isActive={!isVendorActive}
          hasError={hasError && !isVendorActive}
          onPress={selectPrice}
          style={styles.price}
        />
        {isInline && <AppButton variant="tinted" style={styles.inlineButton} {...action} />}
      </View>
      <KeypadError message={form.errorMessage} />
      <Keypad onKeyPress={form.pressKey} onClear={form.clearField} />
      {!isInline && <AppButton style={styles.button} {...action} />}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  entry: { gap: spacing.sm },
  fields: { flexDirection: 'row', gap: spacing.sm },
  vendor: { width: '26%' },
  price: { flex: 1 },
  inlineButton: { minWidth: '25%', gap: spacing.xs, paddingHorizontal: spacing.sm },
  button: { marginTop: spacing.xs },
}));
