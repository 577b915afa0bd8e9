import CircleAlert from 'lucide-react-native/icons/circle-alert';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportRow } from '../../../api/generated';
import { Badge, Row } from '../../../components';
import { useBazaar } from '../../../hooks/useBazaar';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinCaption } from '../../../utils/text';
import { formatRowDetails, getRowErrorMessage } from '../import.view';

interface PreviewRowProps {
  row: ImportRow;
  skipDuplicates: boolean;
}

export function PreviewRow({ row, skipDuplicates }: PreviewRowProps): ReactElement {
  const { t } = useTranslation('import');
  const bazaar = useBazaar();
  const formatter = useFormatter();
  const rowLabel = t('preview.row', { rowNumber: row.rowNumber });
  const name = row.description ?? row.name;
  const vendorNumber = row.vendorNumber ?? row.number;

  if (row.errorCode) {
    return (
      <Row
        icon={CircleAlert}
        tone="error"
        title={joinCaption(rowLabel, name)}
        caption={getRowErrorMessage(row.errorCode, row.errorValue ?? '', bazaar, formatter)}
      />
    );
  }
  return (
    <Row
      icon={vendorNumber === undefined ? User : undefined}
      tileText={vendorNumber}
      title={name ?? rowLabel}
      caption={joinCaption(rowLabel, formatRowDetails(row))}
      amount={row.priceCents === undefined ? undefined : formatter.formatAmount(row.priceCents)}
      badge={
        row.isDuplicate && (
          <Badge
            label={t(skipDuplicates ? 'preview.skipped' : 'preview.duplicate')}
            tone="warning"
          />
        )
      }
    />
  );
}
