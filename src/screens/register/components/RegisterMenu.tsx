import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Coins from 'lucide-react-native/icons/coins';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import History from 'lucide-react-native/icons/history';
import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Row, RowGroup, Sheet } from '../../../components';
import { useConfirmation } from '../../../context/ConfirmationContext';
import { useBazaar } from '../../../hooks/useBazaar';
import { useCart } from '../../../hooks/useCart';
import { useCartActions } from '../../../hooks/useCartActions';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useFormatter } from '../../../hooks/useFormatter';
import { useRegister } from '../../../hooks/useRegister';
import type { Tone } from '../../../theme';
import { getLineTitle } from '../line.view';
import { ClosingCountSheet } from './ClosingCountSheet';
import { FloatSheet } from './FloatSheet';

interface RegisterMenuProps {
  onShowSales: () => void;
  onOpenCamera: () => void;
  onRename: () => void;
}

interface MenuEntry {
  icon: LucideIcon;
  title: string;
  caption?: string;
  amount?: string;
  tone?: Tone;
  onSelect: () => unknown;
}

export function RegisterMenu({
  onShowSales,
  onOpenCamera,
  onRename,
}: RegisterMenuProps): ReactElement {
  const { t } = useTranslation(['register', 'common']);
  const { scanMode } = useBazaar();
  const { registerName, floatCents } = useRegister();
  const { lines, totalCents, removedLine } = useCart();
  const { clearCart, restoreRemovedLine } = useCartActions();
  const { formatAmount } = useFormatter();
  const requestConfirmation = useConfirmation();
  const menu = useDisclosure();
  const floatSheet = useDisclosure();
  const closingSheet = useDisclosure();

  async function confirmClearCart(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('clearCart.title'),
      message: t('clearCart.message', { count: lines.length, amount: formatAmount(totalCents) }),
      confirmLabel: t('clearCart.confirm'),
      cancelLabel: t('clearCart.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await clearCart();
    }
  }

  function renderEntry({ onSelect, ...rowProps }: MenuEntry): ReactElement {
    return (
      <Row
        {...rowProps}
        onPress={() => {
          menu.onClose();
          onSelect();
        }}
      />
    );
  }

  return (
    <>
      <IconButton icon={EllipsisVertical} label={t('menu')} onPress={menu.onOpen} />
      <Sheet title={t('menu')} subtitle={registerName} isOpen={menu.isOpen} onClose={menu.onClose}>
        {(removedLine !== null || lines.length > 0) && (
          <RowGroup>
            {removedLine &&
              renderEntry({
                icon: Undo2,
                title: t('line.restore'),
                caption: getLineTitle(removedLine),
                onSelect: restoreRemovedLine,
              })}
            {lines.length > 0 &&
              renderEntry({
                icon: Trash,
                tone: 'error',
                title: t('clearCart.confirm'),
                onSelect: confirmClearCart,
              })}
          </RowGroup>
        )}
        <RowGroup>
          {renderEntry({
            icon: History,
            title: t('common:destinations.Sales'),
            onSelect: onShowSales,
          })}
          {scanMode === 'laser' &&
            renderEntry({ icon: Camera, title: t('camera.useInstead'), onSelect: onOpenCamera })}
          {renderEntry({ icon: Smartphone, title: t('name.title'), onSelect: onRename })}
          {renderEntry({
            icon: Coins,
            title: t('float.title'),
            amount: floatCents === null ? undefined : formatAmount(floatCents),
            onSelect: floatSheet.onOpen,
          })}
          {renderEntry({
            icon: Lock,
            tone: 'warning',
            title: t('closing.title'),
            caption: t('closing.caption'),
            onSelect: closingSheet.onOpen,
          })}
        </RowGroup>
      </Sheet>
      {floatSheet.isOpen && <FloatSheet onClose={floatSheet.onClose} />}
      {closingSheet.isOpen && <ClosingCountSheet onClose={closingSheet.onClose} />}
    </>
  );
}
