import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components';
import { RatioBar } from '../../../components/charts/RatioBar';
import { createStylesHook } from '../../../theme';
import type { RankingEntry } from '../report.view';

export function RankingRow({ entry }: { entry: RankingEntry }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <View style={styles.texts}>
        <AppText style={styles.label}>{entry.label}</AppText>
        <AppText variant="amount">{entry.valueText}</AppText>
      </View>
      <RatioBar ratio={entry.ratio} />
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  row: { gap: spacing.xs },
  texts: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  label: { flex: 1 },
}));
