import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Card, FittedText } from '../../../components';
import { RatioBar } from '../../../components/charts/RatioBar';
import { createStylesHook } from '../../../theme';
import { ExportButton, type ReportProps } from './ExportButton';

interface FigureCardProps extends ReportProps {
  figure: string;
  caption: string;
  ratio?: number;
}

export function FigureCard({ figure, caption, ratio, ...report }: FigureCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View accessible style={styles.texts}>
        <FittedText variant="overline" color="secondary">
          {report.title}
        </FittedText>
        <FittedText variant="figure">{figure}</FittedText>
        {ratio !== undefined && <RatioBar ratio={ratio} />}
        <AppText variant="caption" color="secondary">
          {caption}
        </AppText>
      </View>
      <ExportButton {...report} />
    </Card>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  card: { flexGrow: 1, justifyContent: 'space-between' },
  texts: { gap: spacing.xs },
}));
