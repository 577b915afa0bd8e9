import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { KeypadKey } from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { getPriceLimits, parseCents } from '../../utils/amount';
import { getAmountErrorMessage } from '../../utils/fieldSchemas';
import { applyKey, PRICE_DIGITS, VENDOR_NUMBER_DIGITS } from './keypadText';

export interface ManualLine {
  vendorNumber: number;
  priceCents: number;
}

type FieldName = 'vendor' | 'price';

interface FormState extends Record<FieldName, string> {
  activeField: FieldName;
  /** Belongs to `activeField`. */
  errorMessage?: string;
}

export interface ManualLineForm extends FormState {
  isEmpty: boolean;
  selectField: (field: FieldName) => void;
  pressKey: (key: KeypadKey) => void;
  clearField: () => void;
  /** Resolves to whether the line was accepted. The form is then empty again. */
  submitLine: () => Promise<boolean>;
}

const FIELD_DIGITS = { vendor: VENDOR_NUMBER_DIGITS, price: PRICE_DIGITS };

function createFormState({ vendorNumber, priceCents }: Partial<ManualLine>): FormState {
  return {
    vendor: vendorNumber?.toString() ?? '',
    price: priceCents?.toString().padStart(3, '0').replace(/\d\d$/, '.$&') ?? '',
    activeField: vendorNumber === undefined ? 'vendor' : 'price',
  };
}

/** Holds a vendor number and a price that are typed on one keypad. */
export function useManualLineForm(
  onSubmit: (line: ManualLine) => Promise<boolean> | boolean,
  initialLine: Partial<ManualLine> = {},
): ManualLineForm {
  const { t } = useTranslation('register');
  const formatter = useFormatter();
  const isSubmittingRef = useRef(false);
  const [state, setState] = useState(() => createFormState(initialLine));

  function selectField(activeField: FieldName, errorMessage?: string): void {
    setState((previous) => ({ ...previous, activeField, errorMessage }));
  }

  function editField(getText: (text: string, field: FieldName) => string): void {
    setState(({ errorMessage: _, ...previous }) => {
      const field = previous.activeField;
      return { ...previous, [field]: getText(previous[field], field) };
    });
  }

  async function submitLine(): Promise<boolean> {
    const vendorNumber = Number(state.vendor);
    if (vendorNumber === 0) {
      selectField('vendor', t('manual.vendorMissing'));
      return false;
    }
    const priceError = getAmountErrorMessage(state.price, getPriceLimits(), formatter);
    if (priceError !== undefined) {
      selectField('price', priceError);
      return false;
    }
    // A manual line has no code by which the cart could refuse the second tap of a double tap.
    if (isSubmittingRef.current) {
      return false;
    }
    isSubmittingRef.current = true;
    const isAccepted = await onSubmit({ vendorNumber, priceCents: parseCents(state.price) });
    isSubmittingRef.current = false;
    if (isAccepted) {
      setState(createFormState({}));
    }
    return isAccepted;
  }

  return {
    ...state,
    isEmpty: state.vendor === '' && state.price === '',
    selectField,
    pressKey(key): void {
      editField((text, field) => applyKey(text, key, FIELD_DIGITS[field]));
    },
    clearField(): void {
      editField(() => '');
    },
    submitLine,
  };
}
