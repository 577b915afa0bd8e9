import type { ReactElement } from 'react';

import { ScreenFrame } from '../components';
import { UnavailableState } from '../components/common/UnavailableState';
import { useBazaar } from '../hooks/useBazaar';
import { getDenialReason, type ScreenAccess } from './screenAccess';

interface ScreenGuardProps {
  access: ScreenAccess;
  children: ReactElement;
}

/** Renders `UnavailableState` instead of `children` if the role or a module denies `access`. */
export function ScreenGuard({ access, children }: ScreenGuardProps): ReactElement {
  const reason = getDenialReason(access, useBazaar());
  if (reason === null) {
    return children;
  }
  return (
    <ScreenFrame>
      <UnavailableState reason={reason} />
    </ScreenFrame>
  );
}
