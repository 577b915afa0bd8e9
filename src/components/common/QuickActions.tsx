import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook, type Tone } from '../../theme';
import type { Action } from './AppButton';
import { AppText } from './AppText';
import { Card } from './Card';
import { Tile } from './Tile';

export interface QuickAction extends Action {
  icon: LucideIcon;
  tone?: Tone;
}

/** Two to four icon buttons side by side. They wrap when large text needs the width. */
export function QuickActions({ actions }: { actions: readonly QuickAction[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.actions}>
      {actions.map(({ label, icon, tone, onPress }) => (
        <Card key={label} onPress={onPress} style={styles.action}>
          <Tile icon={icon} tone={tone} />
          <AppText variant="badge">{label}</AppText>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    minWidth: '22%',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
}));
