import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Card, FittedText, SectionHeader } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIsCompactWidth } from '../../../hooks/useIsCompactWidth';
import { createStylesHook } from '../../../theme';
import { formatRecentTime } from '../../../utils/formatter';
import { joinCaption } from '../../../utils/text';
import type { SaleRecord } from '../../sales/sale.model';

interface SaleChoiceProps {
  sales: SaleRecord[];
  selectedId: string;
  onSelect: (saleId: string) => void;
}

export function SaleChoice({ sales, selectedId, onSelect }: SaleChoiceProps): ReactElement {
  const { t } = useTranslation(['conflicts', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const isCompact = useIsCompactWidth();
  const { clock } = useServices();

  return (
    <>
      <SectionHeader
        variant="overline"
        title={t('whichSale')}
        action={{
          label: t('showSale'),
          onPress: () => {
            navigation.navigate('SaleDetail', { saleId: selectedId });
          },
        }}
      />
      <View role="radiogroup" aria-label={t('whichSale')} style={styles.options}>
        {sales.map((sale) => (
          <Card
            key={sale.id}
            role="radio"
            aria-checked={sale.id === selectedId}
            isHighlighted={sale.id === selectedId}
            isDisabled={sale.isSettled}
            onPress={() => {
              onSelect(sale.id);
            }}
            style={[styles.option, isCompact && styles.stackedOption]}
          >
            <AppText variant="rowTitle">{sale.registerName}</AppText>
            <AppText variant="caption" color="secondary">
              {joinCaption(
                formatRecentTime(sale.createdAt, clock.now(), formatter),
                t('common:counts.items', { count: sale.lines.length }),
                sale.isSettled && t('common:status.settled'),
              )}
            </AppText>
            <FittedText variant="figureSmall" style={styles.total}>
              {formatter.formatAmount(sale.totalCents)}
            </FittedText>
          </Card>
        ))}
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: { flexGrow: 1, flexBasis: '45%', gap: 0, padding: spacing.md },
  stackedOption: { flexBasis: '100%' },
  total: { marginTop: 'auto', paddingTop: spacing.xs },
}));
