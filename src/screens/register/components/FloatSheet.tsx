import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton, Sheet } from '../../../components';
import { useToast } from '../../../context/ToastContext';
import { useFormatter } from '../../../hooks/useFormatter';
import { useRegister } from '../../../hooks/useRegister';
import { parseCents } from '../../../utils/amount';
import { CASH_DIGITS } from '../keypadText';
import { AmountEntry } from './AmountEntry';

export function FloatSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('register');
  const { floatCents, setFloat } = useRegister();
  const { formatAmount } = useFormatter();
  const { showToast, showError } = useToast();
  const [text, setText] = useState('');

  async function saveFloat(): Promise<void> {
    const cents = parseCents(text);
    await setFloat(cents);
    showToast({ tone: 'success', message: t('float.saved', { amount: formatAmount(cents) }) });
    onClose();
  }

  return (
    <Sheet isOpen title={t('float.title')} subtitle={t('float.subtitle')} onClose={onClose}>
      <AmountEntry
        label={t('float.label')}
        text={text}
        onChangeText={setText}
        digitLimits={CASH_DIGITS}
        placeholderCents={floatCents ?? 0}
      />
      <AppButton
        label={t('float.submit')}
        isDisabled={text === ''}
        onPress={() => void saveFloat().catch(showError)}
      />
    </Sheet>
  );
}
