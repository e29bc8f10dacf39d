import fs from 'node:fs';
import path from 'node:path';
import { test as baseTest, expect } from '@playwright/test';

import { loadApp } from './app';
import { connectToSeededWorkspace, createEmptyWorkspace } from './workspaces';

export const test = baseTest.extend({
  isWorkspaceSeeded: [false, { option: true }],
  textScalePercent: [100, { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
  async stack({}, provide) {
    await provide(JSON.parse(process.env.E2E_STACK));
  },

  async workspace({ playwright, stack, isWorkspaceSeeded }, provide) {
    const requestContext = await playwright.request.newContext({ baseURL: stack.apiUrl });
    const getWorkspace = isWorkspaceSeeded ? connectToSeededWorkspace : createEmptyWorkspace;
    await provide(await getWorkspace(requestContext));
    await requestContext.dispose();
  },

  /** Each call is a separate device. A page error or console error on any of them fails the test. */
  async openApp({ browser, stack, workspace }, provide) {
    const contexts = [];
    const browserErrors = [];
    await provide(async (role, { preferences, prepareContext, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      await prepareContext?.(context);
      const signIn = role ? await workspace.signIn(role) : null;
      return loadApp(context, { stack, signIn, preferences, browserErrors });
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(browserErrors, 'Page errors and console errors').toEqual([]);
  },

  /** Returns what the fake gateway of `channel` ("email" or "sms") has received for `recipient`. */
  async readMessages({ stack }, provide) {
    await provide((channel, recipient) => {
      const content = fs.readFileSync(path.join(stack.dataDirectory, `${channel}.jsonl`), 'utf8');
      // The text after the last newline is empty, or a record that is still being written.
      const messages = content
        .split('\n')
        .slice(0, -1)
        .map((line) => JSON.parse(line));
      return messages.filter((message) => message.to === recipient);
    });
  },
});
