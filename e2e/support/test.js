const { setTimeout: sleep } = require('node:timers/promises');
const { test: baseTest, expect } = require('@playwright/test');
const { getMsUntilMidnight } = require('./dates');
const { getPhone } = require('./preview');
const { signInToApi } = require('./server');

const MIDNIGHT_MARGIN_MS = 1000;

const test = baseTest.extend({
  /** Delays a test that could run past midnight in Asia/Kolkata, since the dates of its cases are relative to the day on which it starts. */
  sameDay: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide, { project }) => {
      const remainingMs = getMsUntilMidnight();
      if (remainingMs < project.timeout) await sleep(remainingMs + MIDNIGHT_MARGIN_MS);
      await provide();
    },
    { auto: true, timeout: 0 },
  ],

  /** The app inside the preview. An uncaught error in the page fails the test. */
  phone: async ({ page }, provide) => {
    const errorMessages = [];
    page.on('pageerror', (error) => errorMessages.push(error.message));
    await provide(getPhone(page));
    expect(errorMessages).toEqual([]);
  },

  /** A new account, signed in to the API. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  advocate: async ({}, provide) => provide(await signInToApi()),

  /** A page with its own storage: a second phone. */
  secondPage: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
});

module.exports = { expect, test };
