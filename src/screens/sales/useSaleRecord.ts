import { useSale } from '../../api/sales';
import { useBazaar } from '../../hooks/useBazaar';
import { useLocalSale } from '../../hooks/useLocalSales';
import { useRegister } from '../../hooks/useRegister';
import type { QueryStatus } from '../../types/queryStatus';
import { createSaleRecord, type SaleRecord } from './sale.model';

interface SaleRecordQuery extends QueryStatus {
  data: SaleRecord | undefined;
}

/** Reads a sale from the device. An organizer gets the server's record as soon as it has loaded. */
export function useSaleRecord(saleId: string): SaleRecordQuery {
  const { role } = useBazaar();
  const { registerName } = useRegister();
  const localQuery = useLocalSale(saleId);
  const localSale = localQuery.data;
  const isUploaded = localSale !== undefined && localSale?.syncState !== 'pending';
  const needsServer = isUploaded && (localSale === null || role === 'organizer');
  const serverQuery = useSale(saleId, { enabled: needsServer });
  const { error, refetch } = needsServer ? serverQuery : localQuery;

  if (needsServer && serverQuery.data) {
    return { data: createSaleRecord(serverQuery.data), error, refetch };
  }
  return { data: localSale ? { ...localSale, registerName } : undefined, error, refetch };
}
