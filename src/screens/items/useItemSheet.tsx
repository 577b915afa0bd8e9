import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import type { ItemSummary } from '../../types/catalog';
import { ItemSheet } from './components/ItemSheet';

interface ItemSheetControl {
  itemSheet: ReactNode;
  openItemSheet: (itemId: string) => void;
}

/** The sheet reads its item from `items`, so it follows a sale on another device. */
export function useItemSheet(items: readonly ItemSummary[] | undefined): ItemSheetControl {
  const [itemId, setItemId] = useState<string>();
  const item = items?.find(({ id }) => id === itemId);

  if (itemId !== undefined && !item) {
    setItemId(undefined);
  }

  function openItemSheet(id: string): void {
    Keyboard.dismiss();
    setItemId(id);
  }

  function closeItemSheet(): void {
    setItemId(undefined);
  }

  return { itemSheet: item && <ItemSheet item={item} onClose={closeItemSheet} />, openItemSheet };
}
