import type {BrowserContext} from '@playwright/test';

const THIRD_PARTY_MESSAGE_PATTERNS = [
  // Chromium logs every failed request, including those that the app handles.
  /^Failed to load resource/,
  // Paper asks for the native animation driver, which a browser lacks.
  /^Animated: `useNativeDriver` is not supported/,
];

/** Returns an array that receives each uncaught error, console error and console warning. */
export function collectPageErrors(context: BrowserContext): string[] {
  const errors: string[] = [];

  context.on('weberror', webError => {
    errors.push(webError.error().stack || webError.error().message);
  });
  context.on('console', message => {
    const isThirdParty = THIRD_PARTY_MESSAGE_PATTERNS.some(pattern =>
      pattern.test(message.text()),
    );
    if (['error', 'warning'].includes(message.type()) && !isThirdParty) {
      errors.push(message.text());
    }
  });
  return errors;
}
