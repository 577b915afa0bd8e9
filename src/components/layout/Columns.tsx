import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../theme';

interface ColumnsProps {
  /** Stacks a pair of buttons whose labels do not fit side by side. */
  canWrap?: boolean;
  children: ReactNode;
}

/** Lays its children out in columns of equal width: a pair of fields, buttons or figures. */
export function Columns({ canWrap = false, children }: ColumnsProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.columns, canWrap && styles.wrappingColumns]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={canWrap ? styles.wrappingColumn : styles.column}>
            {child}
          </View>
        ))}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  columns: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1 },
  wrappingColumns: { flexWrap: 'wrap' },
  wrappingColumn: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
}));
