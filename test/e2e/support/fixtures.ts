import { test as baseTest, expect } from '@playwright/test';
import { startStack } from '../../support/stack';
import { startWebServer, storeSession } from '../../support/web-server';

export { expect };

export const test = baseTest.extend({
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provide) => {
      const stack = await startStack();
      await provide(stack);
      await stack.stop();
    },
    { scope: 'worker' },
  ],

  webUrl: [
    async ({ stack }, provide) => {
      const webServer = await startWebServer(stack);
      await provide(webServer.url);
      await webServer.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ webUrl }, provide) => provide(webUrl),

  /** Fails a test whose page logs an error or contacts another host. Links that it opens get an empty page. */
  page: async ({ page, context, stack }, provide) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      // Chromium itself logs every failed request, including those that a test provokes.
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
        problems.push(message.text());
    });
    const externalUrlPattern = /^https?:\/\/(?!127\.0\.0\.1:)/;
    page.on('request', (request) => externalUrlPattern.test(request.url()) && problems.push(request.url()));
    await context.route(externalUrlPattern, (route) => route.fulfill({ contentType: 'text/html', body: '' }));
    stack.setModel();
    await provide(page);
    expect(problems).toEqual([]);
  },

  /** Creates an account in `state`, signs the page in, and returns the account's API client. */
  signIn: ({ page, stack, webUrl }, provide) =>
    provide(async (state) => {
      const user = await stack.createUser(state);
      await storeSession(page, webUrl, user.session);
      return user;
    }),
});

/** Presses the button named `buttonName` and answers the file chooser with `file`. */
export async function pickFile(page, file, buttonName = 'Pick from library') {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles(file);
}
