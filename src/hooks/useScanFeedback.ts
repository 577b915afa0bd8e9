import { useCallback } from 'react';

import { useServices } from '../context/ServicesContext';
import type { ScanOutcome } from '../services/types';
import { useAppSelector } from './useAppSelector';

export function useScanFeedback(): (outcome: ScanOutcome) => void {
  const { scanFeedback, errorReporter } = useServices();
  const isSoundEnabled = useAppSelector((state) => state.settings.isScanSoundEnabled);
  return useCallback(
    (outcome) => {
      Promise.all([
        scanFeedback.playVibration(outcome),
        isSoundEnabled ? scanFeedback.playSound(outcome) : Promise.resolve(),
      ]).catch((error: unknown) => {
        errorReporter.reportError(error, 'scanFeedback');
      });
    },
    [scanFeedback, errorReporter, isSoundEnabled],
  );
}
