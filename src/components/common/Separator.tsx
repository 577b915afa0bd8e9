import type { ReactElement } from 'react';
import { Divider } from 'react-native-paper';

export function Separator(): ReactElement {
  return <Divider bold />;
}
