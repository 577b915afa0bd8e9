import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';

import { createStylesHook } from '../../theme';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. Without it the bar is indeterminate. */
  progress?: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <PaperProgressBar
        aria-label={label}
        progress={progress}
        indeterminate={progress === undefined}
        style={styles.track}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ spacing, radii }) => ({
  track: { height: spacing.sm, borderRadius: radii.pill },
}));
