import { test as base, expect } from '@playwright/test';

export { expect };

/**
 * Every browser test fails if the app asks any origin but its own for anything, tries to, or throws.
 * `newDevice()` gives a page in a second browser context, under the same watch.
 */
export const test = base.extend({
  watch: async ({ baseURL }, provide) => {
    const faults = [];
    await provide((context) => {
      context.on('request', (request) => {
        const { protocol, origin } = new URL(request.url());
        if (!['data:', 'blob:'].includes(protocol) && origin !== baseURL) faults.push(`Request to ${origin}`);
      });
      // What the Content-Security-Policy stops never becomes a request.
      context.on(
        'console',
        (message) => /Content.Security.Policy/i.test(message.text()) && faults.push(message.text()),
      );
      context.on('weberror', (error) => faults.push(String(error.error())));
      return context;
    });
    expect(faults).toEqual([]);
  },

  context: async ({ context, watch }, provide) => provide(watch(context)),

  newDevice: async ({ browser, watch }, provide) => {
    const contexts = [];
    await provide(async (options) => {
      contexts.push(watch(await browser.newContext(options)));
      return contexts.at(-1).newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
