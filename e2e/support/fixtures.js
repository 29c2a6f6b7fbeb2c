import { test as baseTest, expect } from '@playwright/test';

// Chromium logs every 4xx and 5xx response, including those that the app handles.
function isApiResponseLog(message) {
  return (
    message.text().startsWith('Failed to load resource') &&
    message.location().url.includes('/api/')
  );
}

// Reanimated's development build announces the setting that the tests turn on.
function isReducedMotionNotice(message) {
  return message.text().startsWith('[Reanimated] Reduced motion setting');
}

function collectConsoleProblems(context, problems) {
  context.on('weberror', webError => problems.push(webError.error().stack));
  context.on('console', message => {
    if (
      ['error', 'warning'].includes(message.type()) &&
      !isApiResponseLog(message) &&
      !isReducedMotionNotice(message)
    ) {
      problems.push(message.text());
    }
  });
}

export const test = baseTest.extend({
  /**
   * The warnings, errors and uncaught exceptions of the test's pages. Any that
   * remain at the end fail the test, so a test removes those that it expects.
   */
  consoleProblems: [
    async ({ context }, provideFixture) => {
      const problems = [];
      collectConsoleProblems(context, problems);
      await provideFixture(problems);
      expect(problems, 'console warnings and errors').toEqual([]);
    },
    { auto: true },
  ],

  /** A page with its own storage, which acts as a second device. */
  secondPage: async ({ browser, consoleProblems }, provideFixture) => {
    const context = await browser.newContext();
    collectConsoleProblems(context, consoleProblems);
    await provideFixture(await context.newPage());
    await context.close();
  },
});

export { expect };
