import type { ReactElement } from 'react';
import type { Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountField, TextField, type AppForm } from '../../../components';
import { useBazaar } from '../../../hooks/useBazaar';
import { useFormatter } from '../../../hooks/useFormatter';
import { createStylesHook } from '../../../theme';
import { MIN_PRICE_CENTS } from '../../../utils/amount';
import type { ItemFormValues } from '../item.model';

interface ItemFormFieldsProps<Values extends ItemFormValues> {
  form: AppForm<Values>;
  autoFocus?: boolean;
  quantityField?: ReactElement;
}

/** The return key moves the focus from description to size to price, and then submits. */
export function ItemFormFields<Values extends ItemFormValues>({
  form: { control, setFocus, submitForm },
  autoFocus,
  quantityField,
}: ItemFormFieldsProps<Values>): ReactElement {
  const { t } = useTranslation(['items', 'common']);
  const styles = useStyles();
  const { priceStepCents } = useBazaar();
  const step = useFormatter().formatAmount(priceStepCents);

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
        <View style={styles.size}>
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
        <View style={styles.price}>
          <AmountField
            control={control}
            name={'price' as Path<Values>}
            label={t('fields.price')}
            hint={priceStepCents > MIN_PRICE_CENTS ? t('fields.priceStep', { step }) : undefined}
            onNext={submitForm}
          />
        </View>
        {quantityField && <View style={styles.quantity}>{quantityField}</View>}
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  size: { flex: 4 },
  price: { flex: 5 },
  quantity: { flex: 3.5 },
}));
