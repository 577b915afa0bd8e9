import type {
  ConflictReason,
  ErrorCode,
  ItemCounts,
  ItemStatus,
  SaleCreate,
  SaleStatus,
  SyncState,
} from '../api/generated';

/** An item as it was when it entered the cart. `priceCents` is the catalog's price. */
export interface CartItem {
  id: string;
  code: string;
  description: string;
  size: string | null;
  priceCents: number;
}

export interface CartLine {
  id: string;
  vendorNumber: number;
  /** What the customer pays. */
  priceCents: number;
  /** `null` for a manual line. */
  item: CartItem | null;
}

/** A sale as its register recorded it. It never changes, so every upload has the same body. */
export interface RecordedSale extends Omit<SaleCreate, 'lines'> {
  lines: CartLine[];
}

export interface QueueEntry {
  sale: RecordedSale;
  /** The server's reason for refusing the sale. The uploader skips an entry that has one. */
  rejectionCode: ErrorCode | null;
}

export interface LocalSale extends RecordedSale {
  status: SaleStatus;
  syncState: SyncState;
  conflictReason: ConflictReason | null;
  replacesSaleId: string | null;
  rejectionCode: ErrorCode | null;
}

export interface LocalVendor {
  id: string;
  number: number;
  name: string;
  itemCounts: ItemCounts;
}

export interface LocalItem extends CartItem {
  vendorId: string;
  vendorNumber: number;
  vendorName: string;
  status: ItemStatus;
  soldAt: string | null;
  soldDeviceName: string | null;
}

export type PauseReason = 'unauthorized' | 'forbidden' | 'notFound' | 'bazaarNotOpen';

/** An outcome of background work that the user is told about. */
export type DeviceNotice =
  | 'uploadFailed'
  | 'uploadForbidden'
  | 'uploadBeforeOpening'
  | 'saleInConflict'
  | 'saleRejected'
  | 'sessionExpired'
  | 'membershipEnded'
  | 'writeRetrying';
