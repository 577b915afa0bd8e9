import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { getErrorKind } from '../../api/apiError';
import { useCatalogVendor } from '../../hooks/useCatalog';
import type { VendorSummary } from '../../types/catalog';
import type { TabScreenProps } from '../../types/navigation';

/** Returns the vendor of `vendorId`, and clears the route parameters on a 404. */
export function useVendorFilter(vendorId: string | undefined): VendorSummary | undefined {
  const navigation = useNavigation<TabScreenProps<'Items' | 'Labels'>['navigation']>();
  const { data: vendor, error } = useCatalogVendor(vendorId);
  const isDeleted = getErrorKind(error) === 'notFound';

  useEffect(() => {
    if (isDeleted) {
      navigation.replaceParams({});
    }
  }, [isDeleted, navigation]);

  return vendor;
}
