import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useCartActions } from '../../hooks/useCartActions';
import { useFormatter } from '../../hooks/useFormatter';
import { useScanFeedback } from '../../hooks/useScanFeedback';
import type { AddLineResult } from '../../sync/types';
import { getLineTitle } from './line.view';
import type { Refusal } from './refusal.view';
import type { ManualLine } from './useManualLineForm';
import { useVendorConfirmation } from './useVendorConfirmation';

export interface CartInput {
  /** `sequence` tells two equal refusals apart, so that each one is announced. */
  refusal: (Refusal & { sequence: number }) | null;
  dismissRefusal: () => void;
  addCode: (code: string) => void;
  refuseUnreadableScan: () => void;
  /** Resolves to whether the line was added. An unknown vendor needs the user's confirmation. */
  addManualLine: (line: ManualLine) => Promise<boolean>;
}

/** Adds lines to the cart, and reports each result by sound, vibration and screen reader. */
export function useCartInput(onLineAdded?: () => void): CartInput {
  const { t } = useTranslation('register');
  const cartActions = useCartActions();
  const playFeedback = useScanFeedback();
  const confirmVendor = useVendorConfirmation();
  const { formatAmount } = useFormatter();
  const { errorReporter } = useServices();
  const { showError } = useToast();
  const [refusal, setRefusal] = useState<CartInput['refusal']>(null);

  function reportResult(result: AddLineResult | Refusal): boolean {
    if (result.outcome !== 'added') {
      playFeedback('refused');
      setRefusal((previous) => ({ ...result, sequence: (previous?.sequence ?? 0) + 1 }));
      return false;
    }
    const { line } = result;
    playFeedback('accepted');
    setRefusal(null);
    AccessibilityInfo.announceForAccessibility(
      t('line.added', { title: getLineTitle(line), amount: formatAmount(line.priceCents) }),
    );
    onLineAdded?.();
    return true;
  }

  function reportFailure(error: unknown): false {
    playFeedback('refused');
    showError(error);
    errorReporter.reportError(error, 'cartInput');
    return false;
  }

  async function addCode(code: string): Promise<void> {
    const result = await cartActions.addItem(code);
    reportResult(result.outcome === 'unknownCode' ? { ...result, code } : result);
  }

  async function addManualLine(line: ManualLine, isVendorConfirmed = false): Promise<boolean> {
    const result = await cartActions.addManualLine({ ...line, isVendorConfirmed });
    if (result.outcome !== 'unknownVendor') {
      return reportResult(result);
    }
    return (await confirmVendor(line)) && addManualLine(line, true);
  }

  return {
    refusal,
    dismissRefusal(): void {
      setRefusal(null);
    },
    addCode: (code) => void addCode(code).catch(reportFailure),
    refuseUnreadableScan: () => void reportResult({ outcome: 'unreadable' }),
    addManualLine: (line) => addManualLine(line).catch(reportFailure),
  };
}
