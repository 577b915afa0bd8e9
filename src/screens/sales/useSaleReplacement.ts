import { v4 as generateUuid } from 'uuid';

import type { Sale } from '../../api/generated';
import { useVoidSale } from '../../api/sales';
import { useToast } from '../../context/ToastContext';
import type { CartLine } from '../../storage/types';

interface SaleReplacement {
  /** Voids the sale, and records `lines` as its replacement unless there are none. */
  replaceSale: (saleId: string, lines: CartLine[], successMessage: string) => void;
  /** Stays true after a success, because a sale is voided only once. */
  isBusy: boolean;
}

export function useSaleReplacement(onVoided?: (voidedSale: Sale) => void): SaleReplacement {
  const mutation = useVoidSale();
  const { showToast, showError } = useToast();

  function replaceSale(id: string, lines: CartLine[], message: string): void {
    const replacementLines = lines.map(({ item, vendorNumber, priceCents }) => ({
      id: generateUuid(),
      itemId: item?.id,
      vendorNumber,
      priceCents,
    }));
    // The toast follows the promise: a live event can unmount the caller before the response.
    mutation.mutateAsync({ id, replacementLines }, { onSuccess: onVoided }).then(() => {
      showToast({ tone: 'success', message });
    }, showError);
  }

  return { replaceSale, isBusy: mutation.isPending || mutation.isSuccess };
}
