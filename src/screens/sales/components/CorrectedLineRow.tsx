import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components';
import type { CartLine } from '../../../storage/types';
import { LineRow } from '../../register/components/LineRow';

interface CorrectedLineRowProps extends ComponentProps<typeof LineRow> {
  /** `undefined` keeps the line, and `null` removes it. */
  correction: CartLine | null | undefined;
}

export function CorrectedLineRow({
  line,
  correction,
  ...rowProps
}: CorrectedLineRowProps): ReactElement {
  const { t } = useTranslation('sales');
  if (correction === undefined) {
    return <LineRow line={line} {...rowProps} />;
  }
  const badge = correction ? (
    <Badge label={t('correction.changed')} tone="info" />
  ) : (
    <Badge label={t('correction.removed')} tone="error" />
  );
  return <LineRow line={correction ?? line} badge={badge} {...rowProps} />;
}
