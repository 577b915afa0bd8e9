import type { BrowserContext } from '@playwright/test';

const IGNORED_MESSAGES = [
  // Chromium logs every error status and dropped connection, also those that the app handles.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  // A development build expects Metro, which a static export lacks.
  /^Failed to initialize devtools client/,
  // Only a phone has the native animation driver that react-native-paper requests.
  /^Animated: `useNativeDriver` is not supported/,
  // Only the bottom sheet's browser build logs this, for each BottomSheetTextInput.
  /^could not find scrollable ref!/,
  // The Playwright configuration turns this setting on.
  /^\[Reanimated\] Reduced motion setting is enabled/,
];

/** Appends each uncaught exception, console error and console warning to `problems`. */
export function collectConsoleProblems(context: BrowserContext, problems: string[]): void {
  context.on('weberror', (webError) => {
    problems.push(`uncaught: ${String(webError.error().stack)}`);
  });
  context.on('console', (message) => {
    const isProblem = message.type() === 'error' || message.type() === 'warning';
    if (isProblem && !IGNORED_MESSAGES.some((pattern) => pattern.test(message.text()))) {
      problems.push(`${message.type()}: ${message.text()}`);
    }
  });
}
