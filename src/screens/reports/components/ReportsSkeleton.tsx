import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Columns, Skeleton } from '../../../components';
import { useTheme } from '../../../theme';

const FIGURE_HEIGHT = 72;
const CHART_HEIGHT = 140;

function CardSkeleton({ height }: { height: number }): ReactElement {
  return (
    <Card>
      <Skeleton width="50%" />
      <Skeleton height={height} radius="tile" />
    </Card>
  );
}

export function ReportsSkeleton(): ReactElement {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={{ gap: spacing.md }}>
      <Columns>
        <CardSkeleton height={FIGURE_HEIGHT} />
        <CardSkeleton height={FIGURE_HEIGHT} />
      </Columns>
      <CardSkeleton height={CHART_HEIGHT} />
      <CardSkeleton height={CHART_HEIGHT} />
    </View>
  );
}
