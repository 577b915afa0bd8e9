import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Card } from '../../../components';
import { createStylesHook } from '../../../theme';
import { ExportButton, type ReportProps } from './ExportButton';

interface ChartCardProps extends ReportProps {
  caption?: string;
  children: ReactNode;
}

export function ChartCard({ caption, children, ...report }: ChartCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="rowTitle">
            {report.title}
          </AppText>
          {caption !== undefined && (
            <AppText variant="caption" color="secondary">
              {caption}
            </AppText>
          )}
        </View>
        <ExportButton {...report} />
      </View>
      {children}
    </Card>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  header: { flexDirection: 'row', gap: spacing.lg },
  titles: { flex: 1 },
}));
