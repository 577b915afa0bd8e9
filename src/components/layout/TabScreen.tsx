import type { ReactElement } from 'react';

import { ScreenFrame, type ScreenBodyProps } from './ScreenFrame';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** A top-level screen: it has a large title and no back button. */
export function TabScreen({
  title,
  subtitle,
  actions,
  ...bodyProps
}: ScreenHeaderProps & ScreenBodyProps): ReactElement {
  return (
    <ScreenFrame
      header={<ScreenHeader title={title} subtitle={subtitle} actions={actions} />}
      {...bodyProps}
    />
  );
}
