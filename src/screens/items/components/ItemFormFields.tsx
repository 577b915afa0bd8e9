import type { ReactElement } from 'react';
import type { Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import { AmountField, TextField, type AppForm } from '../../../components';
import { useBazaar } from '../../../hooks/useBazaar';
import { useFontScale } from '../../../hooks/useFontScale';
import { useFormatter } from '../../../hooks/useFormatter';
import { createStylesHook } from '../../../theme';
import { MIN_PRICE_CENTS } from '../../../utils/amount';
import type { ItemFormValues } from '../item.model';

/** In points at a font scale of 1. A column that does not fit wraps to the next row. */
const MIN_COLUMN_WIDTHS = { size: 90, price: 120, quantity: 80 };

interface ItemFormFieldsProps<Values extends ItemFormValues> {
  form: AppForm<Values>;
  submitLabel: string;
  autoFocus?: boolean;
  quantityField?: ReactElement;
}

/** The return key moves the focus from description to size to price, and then submits. */
export function ItemFormFields<Values extends ItemFormValues>({
  form: { control, setFocus, submitForm },
  submitLabel,
  autoFocus,
  quantityField,
}: ItemFormFieldsProps<Values>): ReactElement {
  const { t } = useTranslation(['items', 'common']);
  const styles = useStyles();
  const fontScale = useFontScale();
  const { priceStepCents } = useBazaar();
  const step = useFormatter().formatAmount(priceStepCents);

  function getColumnStyle(minWidth: number): ViewStyle {
    return { flexGrow: minWidth, flexBasis: minWidth * fontScale };
  }

  // react-hook-form cannot derive `Path` from a generic type's constraint.
  return (
    <>
      <TextField
        control={control}
        name={'description' as Path<Values>}
        label={t('fields.description')}
        placeholder={t('fields.descriptionPlaceholder')}
        autoFocus={autoFocus}
        onNext={() => {
          setFocus('size' as Path<Values>);
        }}
      />
      <View style={styles.row}>
        <View style={getColumnStyle(MIN_COLUMN_WIDTHS.size)}>
          <TextField
            control={control}
            name={'size' as Path<Values>}
            label={t('fields.size')}
            placeholder={t('common:fields.optional')}
            kind="code"
            onNext={() => {
              setFocus('price' as Path<Values>);
            }}
          />
        </View>
        <View style={getColumnStyle(MIN_COLUMN_WIDTHS.price)}>
          <AmountField
            control={control}
            name={'price' as Path<Values>}
            label={t('fields.price')}
            hint={priceStepCents > MIN_PRICE_CENTS ? t('fields.priceStep', { step }) : undefined}
            inputAccessoryViewButtonLabel={submitLabel}
            onNext={submitForm}
          />
        </View>
        {quantityField && (
          <View style={getColumnStyle(MIN_COLUMN_WIDTHS.quantity)}>{quantityField}</View>
        )}
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
