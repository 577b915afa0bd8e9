import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, ListScreen, SectionHeader, useDiscardPrompt } from '../../components';
import { useBazaar } from '../../hooks/useBazaar';
import { useFormatter } from '../../hooks/useFormatter';
import type { CartLine } from '../../storage/types';
import type { StackScreenProps } from '../../types/navigation';
import { joinCaption } from '../../utils/text';
import { CorrectedLineRow } from './components/CorrectedLineRow';
import { LineCorrectionSheet } from './components/LineCorrectionSheet';
import { SaleActions } from './components/SaleActions';
import { SaleBadge } from './components/SaleBadge';
import { SaleSummary } from './components/SaleSummary';
import { applyCorrections, type LineCorrections } from './correction.model';
import { useSaleRecord } from './useSaleRecord';

export function SaleDetailScreen({ route }: StackScreenProps<'SaleDetail'>): ReactElement {
  // A saved correction changes `saleId` on the same screen.
  return <SaleDetail key={route.params.saleId} saleId={route.params.saleId} />;
}

function SaleDetail({ saleId }: { saleId: string }): ReactElement {
  const { t } = useTranslation(['sales', 'common']);
  const { role } = useBazaar();
  const { formatDateTime } = useFormatter();
  const query = useSaleRecord(saleId);
  const [corrections, setCorrections] = useState<LineCorrections>({});
  const [editedLine, setEditedLine] = useState<CartLine | null>(null);

  const sale = query.data;
  const isVoidOffered = role === 'organizer' && sale?.status === 'completed';
  // `isSettled` is undefined until the server's record has loaded.
  const canVoid = isVoidOffered && sale.isSettled === false;
  const hasCorrections = canVoid && Object.values(corrections).some((line) => line !== undefined);
  useDiscardPrompt(hasCorrections);

  function getVoidHint(): string {
    if (sale?.isSettled) {
      return t('detail.settledHint');
    }
    const isUnreachable = !canVoid && (sale?.syncState === 'pending' || Boolean(query.error));
    return t(isUnreachable ? 'detail.onlineHint' : 'detail.correctionHint');
  }

  return (
    <ListScreen
      layout="stack"
      title={t('detail.title')}
      subtitle={sale ? joinCaption(formatDateTime(sale.createdAt), sale.registerName) : null}
      actions={sale && <SaleBadge sale={sale} />}
      banner={null}
      header={
        sale && (
          <>
            <SaleSummary sale={sale} />
            <View>
              <SectionHeader title={t('common:counts.items', { count: sale.lines.length })} />
              {isVoidOffered && (
                <AppText variant="caption" color="secondary">
                  {getVoidHint()}
                </AppText>
              )}
            </View>
          </>
        )
      }
      items={sale?.lines}
      query={query}
      renderItem={(line) => (
        <CorrectedLineRow
          line={line}
          correction={canVoid ? corrections[line.id] : undefined}
          hasChevron={canVoid}
          onPress={
            canVoid
              ? (): void => {
                  setEditedLine(line);
                }
              : undefined
          }
        />
      )}
      emptyState={{ icon: ReceiptText, title: t('empty.title'), message: t('empty.allMessage') }}
      footer={
        sale && (
          <SaleActions
            sale={sale}
            canVoid={canVoid}
            correctedLines={hasCorrections ? applyCorrections(sale.lines, corrections) : null}
          />
        )
      }
    >
      {canVoid && editedLine && (
        <LineCorrectionSheet
          line={editedLine}
          saleLines={sale.lines}
          corrections={corrections}
          canKeep
          onChange={setCorrections}
          onClose={() => {
            setEditedLine(null);
          }}
        />
      )}
    </ListScreen>
  );
}
