import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { LOCAL_SALES_QUERY_PREFIX } from '../api/queryKeys';
import { useDevice } from '../context/DeviceContext';
import type { LocalSale } from '../storage/types';
import { findLocalSale, listLocalSales } from '../sync/localSales';
import { retrySale } from '../sync/saleUpload';
import { useBazaarId } from './useBazaar';

/** This register's sales in the selected bazaar, newest first. */
export function useLocalSales(): UseQueryResult<LocalSale[]> {
  const device = useDevice();
  const bazaarId = useBazaarId();
  return useQuery({
    queryKey: [...LOCAL_SALES_QUERY_PREFIX, 'sales', bazaarId],
    queryFn: () => listLocalSales(device, bazaarId),
  });
}

export function useLocalSale(saleId: string): UseQueryResult<LocalSale | null> {
  const device = useDevice();
  return useQuery({
    queryKey: [...LOCAL_SALES_QUERY_PREFIX, 'sale', saleId],
    queryFn: () => findLocalSale(device, saleId),
  });
}

export function useRetrySale(): (saleId: string) => void {
  const device = useDevice();
  return useCallback(
    (saleId) => {
      retrySale(device, saleId);
    },
    [device],
  );
}
