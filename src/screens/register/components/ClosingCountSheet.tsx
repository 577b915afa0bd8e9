import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton, Sheet } from '../../../components';
import { useToast } from '../../../context/ToastContext';
import { useRegister } from '../../../hooks/useRegister';
import { parseCents } from '../../../utils/amount';
import { CASH_DIGITS } from '../keypadText';
import { AmountEntry } from './AmountEntry';

/**
 * Closes the register with an optional count, or records the count of one that no longer sells.
 * The expected amount is left out, so that it cannot bias the count.
 */
export function ClosingCountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('register');
  const { sellingBlock, countedCents, closeRegister } = useRegister();
  const { showError } = useToast();
  const [text, setText] = useState('');
  const [isClosing] = useState(sellingBlock === null);
  const hasCount = text !== '';
  const closeLabel = t(hasCount ? 'closing.submit' : 'closing.submitWithoutCount');

  async function saveCount(): Promise<void> {
    await closeRegister(hasCount ? parseCents(text) : null);
    onClose();
  }

  return (
    <Sheet
      isOpen
      title={t(isClosing ? 'closing.title' : 'closing.count')}
      subtitle={t('closing.subtitle')}
      onClose={onClose}
    >
      <AmountEntry
        label={t('closing.label')}
        text={text}
        onChangeText={setText}
        digitLimits={CASH_DIGITS}
        placeholderCents={countedCents ?? 0}
      />
      <AppButton
        label={isClosing ? closeLabel : t('closing.saveCount')}
        isDisabled={!isClosing && !hasCount}
        onPress={() => void saveCount().catch(showError)}
      />
    </Sheet>
  );
}
