import Copy from 'lucide-react-native/icons/copy';
import PackageX from 'lucide-react-native/icons/package-x';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, IconButton, RowGroup } from '../../../components';
import type { CartLine } from '../../../storage/types';
import { joinCaption } from '../../../utils/text';
import { LineRow } from '../../register/components/LineRow';
import { getLineTitle } from '../../register/line.view';
import { LineCorrectionSheet } from '../../sales/components/LineCorrectionSheet';
import type { LineCorrections } from '../../sales/correction.model';
import { addDefaultRemovals, type Candidate, type Dispute } from '../conflict.model';

interface DisputeListProps {
  candidate: Candidate;
  corrections: LineCorrections;
  /** Absent while the selected resolution ignores `corrections`. */
  onChange?: (corrections: LineCorrections) => void;
}

export function DisputeList({ candidate, corrections, onChange }: DisputeListProps): ReactElement {
  const { t } = useTranslation(['conflicts', 'vendors']);
  const [editedLine, setEditedLine] = useState<CartLine | null>(null);

  function renderDispute({ line, reason }: Dispute): ReactElement {
    const correctedLine = onChange && corrections[line.id];
    return (
      <RowGroup key={line.id}>
        <LineRow
          line={line}
          icon={reason === 'already_sold' ? Copy : PackageX}
          tone="error"
          caption={joinCaption(
            line.item?.code,
            t('vendors:numbered', { number: line.vendorNumber }),
            reason !== 'already_sold' && t(`dispute.${reason}`),
          )}
          accessory={
            onChange && (
              <IconButton
                icon={Pencil}
                label={t('correctLine', { title: getLineTitle(line) })}
                variant="plain"
                color="accent"
                onPress={() => {
                  setEditedLine(line);
                }}
              />
            )
          }
        />
        {correctedLine && (
          <LineRow line={correctedLine} badge={<Badge label={t('instead')} tone="success" />} />
        )}
      </RowGroup>
    );
  }

  return (
    <>
      {candidate.disputes.map(renderDispute)}
      {onChange && editedLine && (
        <LineCorrectionSheet
          line={editedLine}
          saleLines={candidate.sale.lines}
          corrections={addDefaultRemovals(candidate, corrections)}
          canKeep={false}
          onChange={onChange}
          onClose={() => {
            setEditedLine(null);
          }}
        />
      )}
    </>
  );
}
