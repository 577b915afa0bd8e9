import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Badge } from '../../../components';
import { createStylesHook } from '../../../theme';
import type { ImportTarget } from '../../../types/catalogRoutes';

const COLUMNS = {
  vendors: { required: ['name'], optional: ['number', 'phone', 'email', 'payoutNote', 'iban'] },
  items: { required: ['vendorNumber', 'description', 'priceCents'], optional: ['size', 'itemNo'] },
  vendorItems: { required: ['description', 'priceCents'], optional: ['size', 'itemNo'] },
} as const;

export function ColumnList({ target }: { target: ImportTarget }): ReactElement {
  const { t } = useTranslation('import');
  const styles = useStyles();
  const columns = COLUMNS[target.vendorId === undefined ? target.kind : 'vendorItems'];

  return (
    <View style={styles.groups}>
      {(['required', 'optional'] as const).map((group) => (
        <View key={group} accessible style={styles.group}>
          <AppText variant="label" style={styles.title}>
            {t(`source.${group}`)}
          </AppText>
          {columns[group].map((column) => (
            <Badge
              key={column}
              label={t(`columns.${column}`)}
              tone={group === 'required' ? 'accent' : 'neutral'}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  title: { width: '100%' },
  groups: { gap: spacing.md },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
}));
