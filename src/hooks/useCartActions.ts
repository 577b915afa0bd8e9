import { useMemo } from 'react';

import { useDevice } from '../context/DeviceContext';
import { createCartActions, type CartActions } from '../sync/cartActions';
import { useBazaarId } from './useBazaar';

export function useCartActions(): CartActions {
  const device = useDevice();
  const bazaarId = useBazaarId();
  return useMemo(() => createCartActions(device, bazaarId), [device, bazaarId]);
}
