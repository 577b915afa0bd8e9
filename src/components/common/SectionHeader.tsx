import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../theme';
import { AppButton, type Action } from './AppButton';
import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  variant?: 'section' | 'overline';
  action?: Action;
}

export function SectionHeader({
  title,
  variant = 'section',
  action,
}: SectionHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant={variant}
        color={variant === 'overline' ? 'secondary' : 'text'}
        style={styles.title}
      >
        {title}
      </AppText>
      {action && <AppButton variant="text" style={styles.action} {...action} />}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.sm },
  title: { flex: 1 },
  // The touch target extends into the surrounding gaps, so that the header keeps its height.
  action: { marginVertical: -spacing.md, marginRight: -spacing.sm, maxWidth: '60%' },
}));
