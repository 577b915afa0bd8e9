import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DetailLine } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import type { LocalSale } from '../../../storage/types';
import { createStylesHook } from '../../../theme';
import { getSaleTotals } from '../sale.view';

export function SaleTotals({ sale }: { sale: LocalSale }): ReactElement {
  const styles = useStyles();
  const { formatAmount } = useFormatter();
  return (
    <View style={styles.totals}>
      {getSaleTotals(sale).map(({ label, cents }, index) => (
        <DetailLine key={label} label={label} value={formatAmount(cents)} isTotal={index === 0} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  totals: { gap: spacing.sm },
}));
