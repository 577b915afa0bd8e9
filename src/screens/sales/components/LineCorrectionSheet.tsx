import Banknote from 'lucide-react-native/icons/banknote';
import Barcode from 'lucide-react-native/icons/barcode';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup, Sheet } from '../../../components';
import { getUnknownCodeMessage } from '../../../components/scanning/itemText';
import { TypeCodeSheet } from '../../../components/scanning/TypeCodeSheet';
import { useDevice } from '../../../context/DeviceContext';
import { useToast } from '../../../context/ToastContext';
import { useBazaarId } from '../../../hooks/useBazaar';
import { useFormatter } from '../../../hooks/useFormatter';
import { useFindItem } from '../../../hooks/useLocalCatalog';
import { hasVendor } from '../../../storage/catalogReads';
import type { CartLine } from '../../../storage/types';
import { joinCaption } from '../../../utils/text';
import { ManualLineSheet } from '../../register/components/ManualLineSheet';
import { PriceSheet } from '../../register/components/PriceSheet';
import { getLineCaption, getLineTitle } from '../../register/line.view';
import type { ManualLine } from '../../register/useManualLineForm';
import { useVendorConfirmation } from '../../register/useVendorConfirmation';
import { isItemAvailable, type LineCorrections } from '../correction.model';

const editors = [
  { name: 'item', icon: Barcode },
  { name: 'vendor', icon: User },
  { name: 'price', icon: Banknote },
] as const;

interface LineCorrectionSheetProps {
  /** One of `saleLines`. */
  line: CartLine;
  saleLines: CartLine[];
  corrections: LineCorrections;
  /** Whether the line may stay as it was sold, which a disputed line may not. */
  canKeep: boolean;
  onChange: (corrections: LineCorrections) => void;
  onClose: () => void;
}

/** Edits the correction of one line. Nothing is sent until the sale is voided with it. */
export function LineCorrectionSheet({
  line,
  saleLines,
  corrections,
  canKeep,
  onChange,
  onClose,
}: LineCorrectionSheetProps): ReactElement {
  const { t } = useTranslation('sales');
  const formatter = useFormatter();
  const { database } = useDevice();
  const bazaarId = useBazaarId();
  const confirmVendor = useVendorConfirmation();
  const findItem = useFindItem();
  const { showToast, showError } = useToast();
  const [editor, setEditor] = useState<(typeof editors)[number]['name'] | null>(null);
  const correction = corrections[line.id];
  const currentLine = correction ?? line;

  function setCorrection(correctedLine: CartLine | null | undefined): void {
    onChange({ ...corrections, [line.id]: correctedLine });
    onClose();
  }

  /** The price stays, because it is what the customer paid. */
  async function replaceItem(code: string): Promise<void> {
    const { item, isServerChecked } = await findItem(code);
    if (!item) {
      showToast({ tone: 'error', message: getUnknownCodeMessage(code, isServerChecked) });
    } else if (isItemAvailable(item, saleLines, { ...corrections, [line.id]: null })) {
      setCorrection({ ...currentLine, vendorNumber: item.vendorNumber, item });
    } else {
      showToast({
        tone: 'warning',
        message: t('correction.itemSold', { title: item.description }),
      });
    }
  }

  async function replaceVendor(manualLine: ManualLine): Promise<boolean> {
    // A failed catalog read counts as an unknown vendor.
    const isKnownVendor = await hasVendor(database, bazaarId, manualLine.vendorNumber).catch(
      () => false,
    );
    const isAccepted = isKnownVendor || (await confirmVendor(manualLine));
    if (isAccepted) {
      setCorrection({ ...manualLine, id: line.id, item: null });
    }
    return isAccepted;
  }

  switch (editor) {
    case 'item':
      return (
        <TypeCodeSheet
          submitLabel={t('correction.useItem')}
          onSubmit={(code) => void replaceItem(code).catch(showError)}
          onClose={onClose}
        />
      );
    case 'vendor':
      return (
        <ManualLineSheet
          title={t('correction.vendor')}
          submitLabel={t('correction.useVendor')}
          initialLine={{ priceCents: currentLine.priceCents }}
          onSubmit={replaceVendor}
          onClose={onClose}
        />
      );
    case 'price':
      return (
        <PriceSheet
          line={currentLine}
          onSubmit={(priceCents) => {
            setCorrection({ ...currentLine, priceCents });
          }}
          onClose={onClose}
        />
      );
    case null:
      return (
        <Sheet
          isOpen
          title={getLineTitle(currentLine)}
          subtitle={joinCaption(
            getLineCaption(currentLine, formatter),
            formatter.formatAmount(currentLine.priceCents),
          )}
          onClose={onClose}
        >
          <RowGroup>
            {canKeep && correction !== undefined && (
              <Row
                icon={Undo2}
                title={t('correction.keep')}
                onPress={() => {
                  setCorrection(undefined);
                }}
              />
            )}
            {correction !== null && (
              <Row
                icon={Trash}
                tone="error"
                title={t('correction.remove')}
                caption={t('correction.removeCaption')}
                onPress={() => {
                  setCorrection(null);
                }}
              />
            )}
            {editors.map(({ name, icon }) => (
              <Row
                key={name}
                icon={icon}
                title={t(`correction.${name}`)}
                hasChevron
                onPress={() => {
                  setEditor(name);
                }}
              />
            ))}
          </RowGroup>
        </Sheet>
      );
  }
}
