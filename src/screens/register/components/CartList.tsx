import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useToast } from '../../../context/ToastContext';
import { useBazaar } from '../../../hooks/useBazaar';
import { useCartActions } from '../../../hooks/useCartActions';
import type { CartLine } from '../../../storage/types';
import { createStylesHook } from '../../../theme';
import { getLineTitle } from '../line.view';
import { CartRow, NewestLineCard } from './CartRow';
import { PriceSheet } from './PriceSheet';

interface CartListProps {
  /** Oldest first, and not empty. */
  lines: CartLine[];
  /** Shows the newest line at the height of a row. */
  isCompact: boolean;
}

/** Lists the newest line first. The handlers are stable, so that a scan renders no older row. */
export const CartList = memo(function CartList({ lines, isCompact }: CartListProps): ReactElement {
  const { t } = useTranslation('register');
  const styles = useStyles();
  const { allowPriceOverride } = useBazaar();
  const { removeLine, restoreRemovedLine, setLinePrice } = useCartActions();
  const { showToast } = useToast();
  const listRef = useRef<FlashListRef<CartLine>>(null);
  const [editedLine, setEditedLine] = useState<CartLine | null>(null);
  const [newestLine, ...olderLines] = [...lines].reverse();

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestLine.id]);

  const onRemove = useCallback(
    (line: CartLine) => {
      void removeLine(line.id);
      showToast({
        tone: 'info',
        message: t('line.removed', { title: getLineTitle(line) }),
        action: { label: t('line.restore'), onPress: () => void restoreRemovedLine() },
      });
    },
    [removeLine, restoreRemovedLine, showToast, t],
  );
  const handlers = { onRemove, onChangePrice: allowPriceOverride ? setEditedLine : undefined };

  return (
    <View testID="cart" style={styles.list}>
      <FlashList
        ref={listRef}
        data={olderLines}
        keyExtractor={(line) => line.id}
        renderItem={({ item: line }) => (
          <View style={styles.row}>
            <CartRow line={line} {...handlers} />
          </View>
        )}
        ListHeaderComponent={
          isCompact ? (
            <CartRow line={newestLine} isHighlighted {...handlers} />
          ) : (
            <NewestLineCard line={newestLine} {...handlers} />
          )
        }
        maintainVisibleContentPosition={{ disabled: true }}
        // The scanner field is always focused, so by default a tap would only dismiss it.
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.content}
      />
      {editedLine && (
        <PriceSheet
          line={editedLine}
          onSubmit={(priceCents) => void setLinePrice(editedLine.id, priceCents)}
          onClose={() => {
            setEditedLine(null);
          }}
        />
      )}
    </View>
  );
});

const useStyles = createStylesHook(({ spacing, sizes }) => ({
  list: { flex: 1, minHeight: sizes.mainControl, marginHorizontal: -spacing.page },
  content: { paddingHorizontal: spacing.page },
  row: { paddingTop: spacing.sm },
}));
