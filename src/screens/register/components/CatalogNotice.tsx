import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Card, DetailLine } from '../../../components';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useCatalogStatus } from '../../../hooks/useLocalCatalog';
import { createStylesHook } from '../../../theme';

export function CatalogNotice(): ReactElement | null {
  const { t } = useTranslation('register');
  const styles = useStyles();
  const { formatPercentage } = useFormatter();
  const { isReady, downloadProgress } = useCatalogStatus();
  const isOnline = useIsOnline();

  if (isOnline ? downloadProgress === null : isReady) {
    return null;
  }
  if (!isOnline) {
    return (
      <Banner
        tone="info"
        title={t('catalog.incomplete')}
        message={t('catalog.incompleteMessage')}
      />
    );
  }
  const progress = downloadProgress ?? 0;
  return (
    <Card style={styles.card}>
      <DetailLine
        label={t('catalog.downloading')}
        value={formatPercentage(Math.round(progress * 100))}
      />
      <ProgressBar label={t('catalog.downloading')} progress={progress} />
    </Card>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  card: { gap: spacing.sm, padding: spacing.md },
}));
