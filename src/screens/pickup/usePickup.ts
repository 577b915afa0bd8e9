import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { PickupStatus } from '../../api/generated';
import { useAllVendorItems } from '../../api/items';
import { usePendingPickupEntries, useRecordPickup } from '../../api/pickup';
import { useToast } from '../../context/ToastContext';
import { useScanFeedback } from '../../hooks/useScanFeedback';
import type { VendorSummary } from '../../types/catalog';
import { classifyScan, getPickupItems, type PickupItem, type PickupScan } from './pickup.model';

export interface Pickup {
  query: UseQueryResult;
  items: PickupItem[] | undefined;
  /** The status that a scan or a tick records. */
  status: PickupStatus;
  setStatus: (status: PickupStatus) => void;
  lastScan: PickupScan | undefined;
  dismissScan: () => void;
  scanCode: (code: string) => void;
  refuseScan: (text: string) => void;
  toggleItem: (item: PickupItem) => void;
  recordItems: (items: readonly PickupItem[], pickupStatus: PickupStatus | undefined) => void;
}

export function usePickup(vendor: VendorSummary): Pickup {
  const { showError } = useToast();
  const playFeedback = useScanFeedback();
  const query = useAllVendorItems(vendor.id);
  const recordPickup = useRecordPickup(vendor.id);
  const pendingEntries = usePendingPickupEntries();
  const [status, setStatus] = useState<PickupStatus>('returned');
  const [lastScan, setLastScan] = useState<PickupScan>();

  function dismissScan(): void {
    setLastScan(undefined);
  }

  function recordItems(items: readonly PickupItem[], pickupStatus: PickupStatus | undefined): void {
    dismissScan();
    recordPickup
      .mutateAsync(items.map(({ id }) => ({ itemId: id, pickupStatus })))
      .catch((error: unknown) => {
        dismissScan();
        playFeedback('refused');
        showError(error);
      });
  }

  function scanCode(code: string): void {
    const scan = classifyScan(code, vendor.number, query.data ?? []);
    if (scan.outcome === 'accepted') {
      // A scanned item is present, so it cannot be missing.
      recordItems([scan.item], status === 'missing' ? 'returned' : status);
    }
    playFeedback(scan.outcome === 'accepted' ? 'accepted' : 'refused');
    setLastScan(scan);
  }

  function refuseScan(text: string): void {
    playFeedback('refused');
    setLastScan({ outcome: 'unknownCode', code: text });
  }

  function toggleItem(item: PickupItem): void {
    recordItems([item], item.pickupStatus === status ? undefined : status);
  }

  return {
    query,
    items: query.data && getPickupItems(query.data, pendingEntries),
    status,
    setStatus,
    lastScan,
    dismissScan,
    scanCode,
    refuseScan,
    toggleItem,
    recordItems,
  };
}
