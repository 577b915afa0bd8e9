import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../../../components';
import { useManualLineForm, type ManualLine } from '../useManualLineForm';
import { ManualLineEntry } from './ManualLineEntry';

interface ManualLineSheetProps {
  title?: string;
  submitLabel?: string;
  initialLine?: Partial<ManualLine>;
  /** Returns whether the line was accepted, which closes the sheet. */
  onSubmit: (line: ManualLine) => Promise<boolean> | boolean;
  onClose: () => void;
}

export function ManualLineSheet({
  title,
  submitLabel,
  initialLine,
  onSubmit,
  onClose,
}: ManualLineSheetProps): ReactElement {
  const { t } = useTranslation('register');
  const form = useManualLineForm(async (line) => {
    const isAccepted = await onSubmit(line);
    if (isAccepted) {
      onClose();
    }
    return isAccepted;
  }, initialLine);

  return (
    <Sheet
      isOpen
      title={title ?? t('manual.title')}
      subtitle={t('manual.subtitle')}
      onClose={onClose}
    >
      <ManualLineEntry form={form} submitLabel={submitLabel ?? t('addToCart')} />
    </Sheet>
  );
}
