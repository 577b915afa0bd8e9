import type { ErrorReporter } from './types';

export const noopErrorReporter: ErrorReporter = {
  reportError: () => undefined,
  setUserId: () => undefined,
};
