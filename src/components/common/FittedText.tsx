import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from './AppText';

/** One line that shrinks to its container, for figures and titles that must never be truncated. */
export function FittedText(props: AppTextProps): ReactElement {
  return <AppText numberOfLines={1} adjustsFontSizeToFit testID="fitted-text" {...props} />;
}
