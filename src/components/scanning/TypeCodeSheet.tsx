import { useRef, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { isItemForSale } from '../../utils/itemStatus';
import {
  AppButton,
  AppInput,
  AppText,
  Banner,
  Keypad,
  Row,
  Sheet,
  SkeletonRows,
  StatusBadge,
} from '..';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { getErrorMessage } from '../../i18n/errorMessage';
import { createStylesHook } from '../../theme';
import { parseFullCode, parseShortCode } from './itemCode';
import { getItemCaption, getUnknownCodeMessage } from './itemText';
import { useItemLookup } from './useItemLookup';

/** A code with its AIM identifier has 10 characters. A longer barcode must not be cut to a code. */
const MAX_TEXT_LENGTH = 16;

interface TypeCodeSheetProps {
  initialText?: string;
  submitLabel: string;
  onSubmit: (code: string) => void;
  onClose: () => void;
}

/** A code has no check digit, so the sheet shows the item before the code is submitted. */
export function TypeCodeSheet({ onClose, ...formProps }: TypeCodeSheetProps): ReactElement {
  const { t } = useTranslation('register');
  const inputRef = useRef<TextInput>(null);
  return (
    <Sheet
      isOpen
      title={t('typeCode.title')}
      // The sheet's last position is drawn one frame later. An earlier focus would scroll it.
      onOpened={() => requestAnimationFrame(() => inputRef.current?.focus())}
      onClose={onClose}
    >
      <TypeCodeForm inputRef={inputRef} {...formProps} />
    </Sheet>
  );
}

/** Its state lives inside the sheet's portal, which would delay a controlled input's updates. */
function TypeCodeForm({
  initialText = '',
  submitLabel,
  onSubmit,
  inputRef,
}: Omit<TypeCodeSheetProps, 'onClose'> & { inputRef: Ref<TextInput> }): ReactElement {
  const { t } = useTranslation('register');
  const styles = useStyles();
  const { formatAmount } = useFormatter();
  const [text, setText] = useState(initialText);
  const code = parseFullCode(text) ?? parseShortCode(text);
  const lookup = useItemLookup(code);
  const item = lookup.data?.item ?? null;
  useAnnouncement(item ? `${item.description}, ${formatAmount(item.priceCents)}` : undefined);

  function submitPreviewedCode(): void {
    if (code !== null && lookup.isSuccess) {
      onSubmit(code);
    }
  }

  /** A scanner submits its seven digits before they can be looked up. */
  function submitText(submittedText: string): void {
    const scannedCode = parseFullCode(submittedText);
    if (scannedCode !== null) {
      onSubmit(scannedCode);
    } else if (submittedText === text) {
      submitPreviewedCode();
    }
  }

  function renderPreview(): ReactElement {
    if (code === null) {
      return (
        <AppText color="secondary" align="center">
          {t('typeCode.hint')}
        </AppText>
      );
    }
    if (lookup.isPending) {
      return <SkeletonRows rowCount={1} />;
    }
    if (!item) {
      const title = lookup.isError
        ? getErrorMessage(lookup.error)
        : getUnknownCodeMessage(code, lookup.data.isServerChecked);
      return <Banner tone="warning" title={title} />;
    }
    const isUnavailable = !isItemForSale(item);
    return (
      <Row
        tileText={item.vendorNumber}
        title={item.description}
        caption={getItemCaption(item)}
        amount={formatAmount(item.priceCents)}
        badge={isUnavailable && <StatusBadge status={item.status} />}
        isHighlighted={!isUnavailable}
      />
    );
  }

  return (
    <>
      <AppInput
        ref={inputRef}
        label={t('typeCode.field')}
        placeholder={t('typeCode.placeholder')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={({ nativeEvent }) => {
          submitText(nativeEvent.text);
        }}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_TEXT_LENGTH}
        showSoftInputOnFocus={false}
        submitBehavior="submit"
        contentStyle={styles.input}
      />
      <View style={styles.preview}>{renderPreview()}</View>
      <Keypad
        extraKey="/"
        onKeyPress={(key) => {
          setText((previous) =>
            key === 'backspace'
              ? previous.slice(0, -1)
              : (previous + key).slice(0, MAX_TEXT_LENGTH),
          );
        }}
        onClear={() => {
          setText('');
        }}
      />
      <AppButton label={submitLabel} isDisabled={!lookup.isSuccess} onPress={submitPreviewedCode} />
    </>
  );
}

const useStyles = createStylesHook(({ typography, spacing, sizes }) => ({
  input: { ...typography.figureSmall, textAlign: 'center' },
  // As tall as a bordered row, so that the keys stay where they are when the item appears.
  preview: { justifyContent: 'center', minHeight: sizes.tile + 2 * (spacing.md + 1) },
}));
