import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../theme';
import { AppText } from './AppText';

interface DetailLineProps {
  label: string;
  value: string;
  isTotal?: boolean;
}

/** A label and its value on one line of a card, as on a receipt. */
export function DetailLine({ label, value, isTotal = false }: DetailLineProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.line}>
      <AppText
        variant={isTotal ? 'section' : 'body'}
        color={isTotal ? 'text' : 'secondary'}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText
        variant={isTotal ? 'figureSmall' : 'body'}
        color={isTotal ? 'accent' : 'text'}
        align="right"
        style={styles.value}
      >
        {value}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  value: { maxWidth: '65%', fontVariant: ['tabular-nums'] },
}));
