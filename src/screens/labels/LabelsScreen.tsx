import type { ReactElement } from 'react';

import { StackScreen, TabScreen } from '../../components';
import type { StackScreenProps, TabScreenProps } from '../../types/navigation';
import { LabelsContent } from './components/LabelsContent';

export function LabelsScreen({ navigation, route }: TabScreenProps<'Labels'>): ReactElement {
  return (
    <LabelsContent
      key={route.params?.vendorId}
      Screen={TabScreen}
      routeName={route.name}
      selection={route.params ?? {}}
      onChangeVendor={() => {
        navigation.navigate('VendorPicker', { destination: route.name });
      }}
    />
  );
}

/** The same screen above a vendor, an item or an import, to which its back button returns. */
export function LabelPrintScreen({ route }: StackScreenProps<'LabelPrint'>): ReactElement {
  return <LabelsContent Screen={StackScreen} routeName={route.name} selection={route.params} />;
}
