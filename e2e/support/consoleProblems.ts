import type {Page} from '@playwright/test';

const IGNORED_MESSAGES = [
  // Chromium reports each failed request, which tests of error states cause on purpose.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  // Reanimated announces the setting in development builds.
  /Reduced motion setting is enabled/,
  // @gorhom/bottom-sheet does this when the safe area changes under an open sheet.
  /Reading from `value` during component render/,
  // react-native-web reports these React Native APIs, which are correct on a phone.
  /props\.pointerEvents is deprecated/,
  /style props are deprecated/,
  /`useNativeDriver` is not supported/,
  /BackHandler is not supported on web/,
  /^accessibility\w+ is deprecated/,
  /TouchableWithoutFeedback is deprecated/,
];

/** Returns a list that collects the page's uncaught exceptions, errors and warnings. */
export function collectConsoleProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on('pageerror', error => problems.push(error.stack ?? error.message));
  page.on('console', message => {
    const isProblem = ['error', 'warning'].includes(message.type());
    const text = message.text();
    if (isProblem && !IGNORED_MESSAGES.some(pattern => pattern.test(text))) {
      problems.push(text);
    }
  });
  return problems;
}
