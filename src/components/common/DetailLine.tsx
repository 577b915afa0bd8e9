import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLongestWordWidth } from '../../hooks/useLongestWordWidth';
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
  const labelVariant = isTotal ? 'section' : 'body';
  const minLabelWidth = useLongestWordWidth(label, labelVariant);
  return (
    <View accessible style={styles.line}>
      <AppText
        variant={labelVariant}
        color={isTotal ? 'text' : 'secondary'}
        style={[styles.label, { flexBasis: minLabelWidth }]}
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
  // A value that does not fit beside the label wraps below it.
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  label: { flexGrow: 1, flexShrink: 1 },
  value: { maxWidth: '100%', marginLeft: 'auto', fontVariant: ['tabular-nums'] },
}));
