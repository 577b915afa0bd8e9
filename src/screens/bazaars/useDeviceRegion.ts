import { useMemo } from 'react';

import { useServices } from '../../context/ServicesContext';
import type { Region } from './bazaar.model';
import { getDeviceRegion } from './region.model';

export function useDeviceRegion(): Region {
  const { deviceInfo } = useServices();
  return useMemo(() => getDeviceRegion(deviceInfo.getLocale()), [deviceInfo]);
}
