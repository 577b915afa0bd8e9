import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppButton, AppText, Card, Separator } from '../../../components';
import { useBazaar } from '../../../hooks/useBazaar';
import { useFormatter } from '../../../hooks/useFormatter';
import { createStylesHook } from '../../../theme';
import { joinCaption } from '../../../utils/text';
import { getLineTitle } from '../../register/line.view';
import { SaleBadge } from '../../sales/components/SaleBadge';
import { SaleTotals } from '../../sales/components/SaleTotals';
import type { SaleRecord } from '../../sales/sale.model';

/** A sale has up to 999 lines. The sale's own screen lists them all, virtualized. */
const MAX_VISIBLE_LINE_COUNT = 8;

export function ReceiptCard({ sale }: { sale: SaleRecord }): ReactElement {
  const { t } = useTranslation('register');
  const styles = useStyles();
  const navigation = useNavigation();
  const bazaar = useBazaar();
  const { formatAmount, formatDateTime } = useFormatter();

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="rowTitle">{bazaar.name}</AppText>
          <AppText variant="caption" color="secondary">
            {joinCaption(formatDateTime(sale.createdAt), sale.registerName)}
          </AppText>
        </View>
        <SaleBadge sale={sale} />
      </View>
      <Separator />
      <View style={styles.lines}>
        {sale.lines.slice(0, MAX_VISIBLE_LINE_COUNT).map((line) => (
          <View key={line.id} accessible style={styles.line}>
            <View style={styles.item}>
              <AppText color="secondary" style={styles.code}>
                {line.item?.code ?? t('line.noCode')}
              </AppText>
              <AppText style={styles.description}>{getLineTitle(line)}</AppText>
            </View>
            <AppText style={styles.amount}>{formatAmount(line.priceCents)}</AppText>
          </View>
        ))}
        {sale.lines.length > MAX_VISIBLE_LINE_COUNT && (
          <AppButton
            label={t('receipt.showAll', { lineCount: sale.lines.length })}
            variant="text"
            onPress={() => {
              navigation.navigate('SaleDetail', { saleId: sale.id });
            }}
          />
        )}
      </View>
      <Separator />
      <SaleTotals sale={sale} />
    </Card>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  titles: { flexGrow: 1, flexBasis: '62%' },
  lines: { gap: spacing.sm },
  line: { flexDirection: 'row', gap: spacing.sm },
  // A description that needs more than one line starts below its code.
  item: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  code: { minWidth: '28%', fontVariant: ['tabular-nums'] },
  description: { maxWidth: '100%' },
  amount: { fontVariant: ['tabular-nums'] },
}));
