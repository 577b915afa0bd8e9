import { Children, createContext, Fragment, isValidElement } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Separator } from './Separator';

/** A row inside a group draws no border of its own. */
export const IsInRowGroupContext = createContext(false);

/** One card around a short, fixed set of rows. Long lists belong in a `DataList`. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <IsInRowGroupContext value>
      <Card style={styles.group}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
      </Card>
    </IsInRowGroupContext>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, padding: 0, overflow: 'hidden' },
});
