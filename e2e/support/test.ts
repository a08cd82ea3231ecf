import { test as base, expect } from '@playwright/test';

import { drive } from './drive';
import { serveSite } from './serveSite';

export { expect };

/** Tests run on the dev entry's build, and fail on any error that the page logs or throws. */
export const test = base.extend({
  site: [
    async ({}, provide) => {
      const site = await serveSite('dist/dev');
      await provide(site.url);
      site.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ site }, provide) => provide(site),
  async app({ page }, provide) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    page.on('console', (entry) => {
      if (entry.type() === 'error' && !entry.text().startsWith('Failed to load resource'))
        errors.push(entry.text());
    });
    await provide(drive(page));
    expect(errors).toEqual([]);
  },
});
