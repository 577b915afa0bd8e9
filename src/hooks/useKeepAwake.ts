import { useEffect, useId } from 'react';

import { useServices } from '../context/ServicesContext';

export function useKeepAwake(isActive: boolean): void {
  const { wakeLock, errorReporter } = useServices();
  const tag = useId();

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    function reportFailure(error: unknown): void {
      errorReporter.reportError(error, 'wakeLock');
    }
    wakeLock.acquireLock(tag).catch(reportFailure);
    return (): void => {
      wakeLock.releaseLock(tag).catch(reportFailure);
    };
  }, [isActive, wakeLock, errorReporter, tag]);
}
