import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton, Sheet } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import type { CartLine } from '../../../storage/types';
import { getPriceLimits, parseCents } from '../../../utils/amount';
import { getAmountErrorMessage } from '../../../utils/fieldSchemas';
import { joinCaption } from '../../../utils/text';
import { PRICE_DIGITS } from '../keypadText';
import { getLineTitle } from '../line.view';
import { AmountEntry } from './AmountEntry';

interface PriceSheetProps {
  line: CartLine;
  onSubmit: (priceCents: number) => void;
  onClose: () => void;
}

export function PriceSheet({ line, onSubmit, onClose }: PriceSheetProps): ReactElement {
  const { t } = useTranslation('register');
  const formatter = useFormatter();
  const [text, setText] = useState('');
  const [refusedText, setRefusedText] = useState<string | null>(null);
  const errorMessage = getAmountErrorMessage(text, getPriceLimits(), formatter);
  const labelPrice =
    line.item && t('line.labelPrice', { amount: formatter.formatAmount(line.item.priceCents) });

  function submitPrice(): void {
    if (errorMessage !== undefined) {
      setRefusedText(text);
      return;
    }
    onSubmit(parseCents(text));
    onClose();
  }

  return (
    <Sheet
      isOpen
      title={t('price.title')}
      subtitle={joinCaption(getLineTitle(line), labelPrice)}
      onClose={onClose}
    >
      <AmountEntry
        label={t('price.field')}
        text={text}
        onChangeText={setText}
        digitLimits={PRICE_DIGITS}
        placeholderCents={line.priceCents}
        errorMessage={text === refusedText ? errorMessage : undefined}
      />
      <AppButton label={t('price.submit')} isDisabled={text === ''} onPress={submitPrice} />
    </Sheet>
  );
}
