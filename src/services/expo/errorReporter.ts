import * as Sentry from '@sentry/react-native';

import { noopErrorReporter } from '../noopErrorReporter';
import type { ErrorReporter } from '../types';

/** Keeps the user id as the only personal data. A device's name often contains its owner's. */
function removePersonalData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    ...event,
    user: { id: event.user?.id },
    contexts: { ...event.contexts, device: { ...event.contexts?.device, name: undefined } },
    breadcrumbs: undefined,
    extra: undefined,
    request: undefined,
  };
}

/** With a DSN, Sentry also reports unhandled errors and rejections. */
export function createErrorReporter(dsn: string | undefined): ErrorReporter {
  if (!dsn) {
    return noopErrorReporter;
  }
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold request URLs with search terms, and native crashes bypass `beforeSend`.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: removePersonalData,
  });
  return {
    reportError: (error, source): void => {
      Sentry.captureException(error, { tags: { source } });
    },
    setUserId: (userId): void => {
      Sentry.setUser(userId === null ? null : { id: userId });
    },
  };
}
