import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Conflict } from '../../../api/generated';
import { AppButton, AppText, StackScreen } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import type { LineCorrections } from '../../sales/correction.model';
import { describeVoid, getVoidLabel } from '../../sales/sale.view';
import { useSaleReplacement } from '../../sales/useSaleReplacement';
import {
  getOtherCandidates,
  getOwnCandidate,
  getReplacementLines,
  getResolutions,
  type Resolution,
} from '../conflict.model';
import { DisputeList } from './DisputeList';
import { ResolutionChoice } from './ResolutionChoice';
import { SaleChoice } from './SaleChoice';
import { SaleOverview } from './SaleOverview';

interface ConflictFormProps {
  conflict: Conflict;
  subtitle: string;
  actions: ReactNode;
  banner: ReactNode;
  /** Follows the resolutions. */
  children: ReactNode;
}

export function ConflictForm({
  conflict,
  banner,
  children,
  ...headerProps
}: ConflictFormProps): ReactElement {
  const { t } = useTranslation('conflicts');
  const formatter = useFormatter();
  const { replaceSale, isBusy } = useSaleReplacement();
  const [selectedSaleId, setSelectedSaleId] = useState(conflict.sale.id);
  const [selectedResolution, setSelectedResolution] = useState<Resolution | null>(null);
  const [corrections, setCorrections] = useState<LineCorrections>({});

  const ownCandidate = getOwnCandidate(conflict);
  const candidates = [...getOtherCandidates(conflict), ownCandidate];
  const candidate = candidates.find(({ sale }) => sale.id === selectedSaleId) ?? ownCandidate;
  const resolutions = getResolutions(conflict);
  const resolution = resolutions.find((value) => value === selectedResolution) ?? resolutions[0];
  const lines = getReplacementLines(candidate, resolution, corrections);
  const { sale } = candidate;
  const isKept = resolution === 'countLateSale' || resolution === 'keepItems';

  return (
    <StackScreen
      title={
        conflict.sale.conflictReason ? t(`reason.${conflict.sale.conflictReason}`) : t('title')
      }
      {...headerProps}
      footer={
        <>
          <AppText variant="caption" color="secondary" align="center">
            {isKept
              ? t('keptEffect', {
                  register: sale.registerName,
                  total: formatter.formatAmount(sale.totalCents),
                })
              : describeVoid(sale, lines, formatter)}
          </AppText>
          <AppButton
            label={isKept ? t('countSale') : getVoidLabel(lines)}
            isLoading={isBusy}
            onPress={() => {
              replaceSale(sale.id, lines, t('resolved'));
            }}
          />
        </>
      }
    >
      {banner}
      <DisputeList
        candidate={candidate}
        corrections={corrections}
        onChange={resolution === 'correctLines' ? setCorrections : undefined}
      />
      {candidates.length > 1 ? (
        <SaleChoice
          sales={candidates.map((option) => option.sale)}
          selectedId={sale.id}
          onSelect={setSelectedSaleId}
        />
      ) : (
        <SaleOverview sale={sale} />
      )}
      <ResolutionChoice
        resolutions={resolutions}
        disputes={candidate.disputes}
        selectedResolution={resolution}
        onSelect={setSelectedResolution}
      />
      {children}
    </StackScreen>
  );
}
