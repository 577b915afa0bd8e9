import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../theme';

/** Lays its children out in columns of equal width: a pair of fields, buttons or figures. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.columns}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={styles.column}>
            {child}
          </View>
        ))}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  columns: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1 },
}));
