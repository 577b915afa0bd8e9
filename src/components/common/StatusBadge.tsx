import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../../theme';
import { Badge } from './Badge';

const statusTones = {
  active: 'success',
  open: 'success',
  paid: 'success',
  sold: 'success',
  synced: 'success',
  draft: 'info',
  labeled: 'info',
  setup: 'info',
  closed: 'warning',
  final: 'warning',
  pending: 'warning',
  conflict: 'error',
  voided: 'error',
  invited: 'neutral',
  registered: 'neutral',
  withdrawn: 'neutral',
  settled: 'purple',
} satisfies Record<string, Tone>;

interface StatusBadgeProps {
  /** The status of a bazaar, item, sale, settlement or membership, or a sale's sync state. */
  status: keyof typeof statusTones;
}

export function StatusBadge({ status }: StatusBadgeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge label={t(`status.${status}`)} tone={statusTones[status]} hasDot={status === 'open'} />
  );
}
