import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useShareExport } from '../../../api/fileSharing';
import type { ExportName } from '../../../api/generated';
import { AppButton } from '../../../components';
import { createStylesHook } from '../../../theme';

export interface ReportProps {
  title: string;
  exportName: ExportName;
  date: string | undefined;
}

export function ExportButton({ title, exportName, date }: ReportProps): ReactElement {
  const { t } = useTranslation('reports');
  const styles = useStyles();
  const shareExport = useShareExport();
  return (
    <AppButton
      variant="text"
      icon={Download}
      label={t('csv')}
      accessibilityLabel={t('exportReport', { title })}
      isLoading={shareExport.isPending}
      onPress={() => {
        shareExport.mutate({ name: exportName, fileName: date ? `${title} ${date}` : title, date });
      }}
      style={styles.button}
    />
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  // The touch target reaches into the card's padding, so that the label aligns with the content.
  button: { alignSelf: 'flex-start', margin: -spacing.md },
}));
