import type { Item } from '../api/generated';

export function isItemForSale({ status }: Pick<Item, 'status'>): boolean {
  return status === 'registered' || status === 'labeled';
}
