import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';

import { Toast, type ToastContent } from '../components/common/Toast';
import { getErrorMessage } from '../i18n/errorMessage';

const SHORT_TIMEOUT_MS = 3000;
const LONG_TIMEOUT_MS = 7000;

interface ToastActions {
  /** Replaces the visible toast. */
  showToast: (toast: ToastContent) => void;
  showError: (error: unknown) => void;
}

const ToastContext = createContext<ToastActions | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<(ToastContent & { sequence: number }) | null>(null);

  const actions = useMemo((): ToastActions => {
    function showToast(content: ToastContent): void {
      setToast((previous) => ({ ...content, sequence: (previous?.sequence ?? 0) + 1 }));
    }
    function showError(error: unknown): void {
      showToast({ tone: 'error', message: getErrorMessage(error) });
    }
    return { showToast, showError };
  }, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const hasShortTimeout = toast.tone === 'success' && !toast.action;
    const timer = setTimeout(
      () => {
        setToast(null);
      },
      hasShortTimeout ? SHORT_TIMEOUT_MS : LONG_TIMEOUT_MS,
    );
    return (): void => {
      clearTimeout(timer);
    };
  }, [toast]);

  return (
    <ToastContext value={actions}>
      {children}
      {toast && (
        <Toast
          key={toast.sequence}
          tone={toast.tone}
          message={toast.message}
          action={toast.action}
          onDismiss={() => {
            setToast(null);
          }}
        />
      )}
    </ToastContext>
  );
}

export function useToast(): ToastActions {
  const actions = useContext(ToastContext);
  if (!actions) {
    throw new Error('useToast requires a ToastProvider ancestor');
  }
  return actions;
}
