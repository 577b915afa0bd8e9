import Banknote from 'lucide-react-native/icons/banknote';
import Barcode from 'lucide-react-native/icons/barcode';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup, Sheet } from '../../../components';
import { TypeCodeSheet } from '../../../components/scanning/TypeCodeSheet';
import { useToast } from '../../../context/ToastContext';
import { useFormatter } from '../../../hooks/useFormatter';
import { useFindItem } from '../../../hooks/useLocalCatalog';
import type { CartLine } from '../../../storage/types';
import { joinCaption } from '../../../utils/text';
import { ManualLineSheet } from '../../register/components/ManualLineSheet';
import { PriceSheet } from '../../register/components/PriceSheet';
import { getLineCaption, getLineTitle } from '../../register/line.view';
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
  const { t } = useTranslation(['sales', 'register']);
  const formatter = useFormatter();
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
    const { item } = await findItem(code);
    if (!item) {
      showToast({ tone: 'error', message: t('register:typeCode.unknown', { code }) });
    } else if (isItemAvailable(item, saleLines, { ...corrections, [line.id]: null })) {
      setCorrection({ ...currentLine, vendorNumber: item.vendorNumber, item });
    } else {
      showToast({
        tone: 'warning',
        message: t('correction.itemSold', { title: item.description }),
      });
    }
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
          onSubmit={(manualLine) => {
            setCorrection({ ...manualLine, id: line.id, item: null });
            return true;
          }}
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
