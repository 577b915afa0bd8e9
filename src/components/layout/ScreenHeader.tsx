import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../theme';
import { AppText } from '../common/AppText';
import { FittedText } from '../common/FittedText';
import { Skeleton } from '../common/Skeleton';

export interface ScreenHeaderProps {
  title: string;
  /** `null` shows a skeleton, for a count that is not known yet. */
  subtitle?: string | null;
  actions?: ReactNode;
}

/** A header with a back button has a small title, and one without has a large title. */
export function ScreenHeader({
  title,
  subtitle,
  actions,
  backButton,
}: ScreenHeaderProps & { backButton?: ReactElement }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {backButton}
      <View style={styles.titles}>
        {backButton ? (
          <AppText role="heading" variant="section" numberOfLines={3}>
            {title}
          </AppText>
        ) : (
          <FittedText role="heading" variant="title">
            {title}
          </FittedText>
        )}
        {subtitle !== undefined && (
          <View style={styles.subtitle}>
            {subtitle === null ? (
              <Skeleton width="35%" />
            ) : (
              <AppText variant="caption" color="secondary" numberOfLines={2}>
                {subtitle}
              </AppText>
            )}
          </View>
        )}
      </View>
      {Boolean(actions) && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing, typography }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1 },
  subtitle: { justifyContent: 'center', minHeight: typography.caption.lineHeight },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '70%' },
}));
