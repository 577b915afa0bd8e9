import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyState, ScreenFrame } from '../../components';
import { useServices } from '../../context/ServicesContext';

/** Lies below the store and the uploader, so the cart and the queue outlive a rendering error. */
export function AppErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  const { errorReporter } = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={RenderErrorScreen}
      onError={(error) => {
        errorReporter.reportError(error, 'render');
      }}
    >
      {children}
    </ErrorBoundary>
  );
}

function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <EmptyState
        icon={CircleAlert}
        tone="error"
        title={t('states.renderError.title')}
        message={t('states.renderError.message')}
        action={{ label: t('states.renderError.action'), onPress: resetErrorBoundary }}
      />
    </ScreenFrame>
  );
}
