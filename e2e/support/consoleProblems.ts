import type {Page} from '@playwright/test';

const IGNORED_MESSAGES = [
  // Chromium reports each failed request, which tests of error states cause on purpose.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  // Reanimated announces the setting in development builds.
  /Reduced motion setting is enabled/,
];

// A screenshot resizes the viewport. Under an open sheet, the new safe area
// makes @gorhom/bottom-sheet read a shared value while it renders.
const IGNORED_SCREENSHOT_MESSAGES = [
  /Reading from `value` during component render/,
];

/** Returns a list that collects the page's uncaught exceptions, errors and warnings. */
export function collectConsoleProblems(
  page: Page,
  projectName: string,
): string[] {
  const ignoredMessages =
    projectName === 'screenshots'
      ? [...IGNORED_MESSAGES, ...IGNORED_SCREENSHOT_MESSAGES]
      : IGNORED_MESSAGES;
  const problems: string[] = [];
  page.on('pageerror', error => problems.push(error.stack ?? error.message));
  page.on('console', message => {
    const isProblem = ['error', 'warning'].includes(message.type());
    const text = message.text();
    if (isProblem && !ignoredMessages.some(pattern => pattern.test(text))) {
      problems.push(text);
    }
  });
  return problems;
}
