import type { ComponentProps, ReactElement } from 'react';

import { Row } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import type { CartLine } from '../../../storage/types';
import { getLineCaption, getLineTitle } from '../line.view';

/** A line of a cart or a sale. */
export function LineRow({
  line,
  ...rowProps
}: { line: CartLine } & Partial<ComponentProps<typeof Row>>): ReactElement {
  const formatter = useFormatter();
  return (
    <Row
      tileText={line.vendorNumber}
      title={getLineTitle(line)}
      caption={getLineCaption(line, formatter)}
      amount={formatter.formatAmount(line.priceCents)}
      {...rowProps}
    />
  );
}
