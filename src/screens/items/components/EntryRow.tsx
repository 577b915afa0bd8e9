import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, IconButton, Row } from '../../../components';
import { formatSize } from '../../../components/scanning/itemText';
import { useToast } from '../../../context/ToastContext';
import { useFormatter } from '../../../hooks/useFormatter';
import { getErrorMessage } from '../../../i18n/errorMessage';
import type { ItemEntry } from '../itemEntry.model';
import type { EntryQueue } from '../useEntryUpload';

interface EntryRowProps {
  entry: ItemEntry;
  queue: EntryQueue;
  hasVendorTile: boolean;
  /** Moves the entry back into the form. */
  onEdit?: (entry: ItemEntry) => void;
}

/** An entry that the server has not saved yet. */
export function EntryRow({ entry, queue, hasVendorTile, onEdit }: EntryRowProps): ReactElement {
  const { t } = useTranslation(['items', 'common']);
  const { formatAmount } = useFormatter();
  const { showToast } = useToast();
  const { description, itemIds } = entry;
  const refusal = queue.refusals[entry.id];
  const waitingBadge = <Badge label={t('entry.waiting')} tone="warning" />;
  const rowProps = {
    tileText: hasVendorTile ? entry.vendorNumber : undefined,
    title: itemIds.length === 1 ? description : `${String(itemIds.length)} × ${description}`,
    caption: refusal === undefined ? formatSize(entry.size) : getErrorMessage(refusal),
    amount: formatAmount(entry.priceCents),
  };

  function restoreEntry(): void {
    queue.addEntry(entry);
  }

  function removeEntry(): void {
    queue.removeEntry(entry.id);
    showToast({
      tone: 'info',
      message: t('entry.removed', { description }),
      action: { label: t('common:actions.undo'), onPress: restoreEntry },
    });
  }

  if (refusal === undefined && !queue.isPaused) {
    return <Row {...rowProps} badge={<Badge label={t('entry.saving')} tone="neutral" />} />;
  }
  // Editing it could create its items twice, and removing it would not delete them.
  if (refusal === undefined && entry.isSent) {
    return <Row {...rowProps} badge={waitingBadge} />;
  }
  return (
    <Row
      {...rowProps}
      badge={
        refusal === undefined ? waitingBadge : <Badge label={t('entry.refused')} tone="error" />
      }
      onPress={onEdit?.bind(null, entry)}
      accessory={
        <IconButton
          icon={X}
          label={t('entry.remove', { description })}
          variant="plain"
          onPress={removeEntry}
        />
      }
    />
  );
}
