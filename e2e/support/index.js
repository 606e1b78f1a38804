import { test as base, expect } from '@playwright/test';
import { backUpDaily } from '../../server/controllers/operations/backups.js';
import { withResort } from '../../server/controllers/resort.js';
import { startResort } from '../../server/test/support/startResort.js';
import { openPage } from './pages.js';

export { expect };
export * from './locators.js';
export { checkAccess, look, lookAtWords } from './look.js';

export const test = base.extend({
  /** Uncaught errors, crashes and requests to anywhere else. Any left at the end fail the test. */
  // eslint-disable-next-line no-empty-pattern
  async faults({}, use) {
    const faults = [];
    await use(faults);
    expect(faults).toEqual([]);
  },

  async startResort({ browser, faults }, use, testInfo) {
    const resorts = [];
    const pages = [];

    await use(async (...options) => {
      const resort = await startResort(...options);
      resorts.push(resort);
      // As `serve` does at its start; an admin would otherwise be warned.
      await backUpDaily(await withResort(resort.ctx));
      return {
        ...resort,
        async open(who, pageOptions) {
          pages.push(await openPage({ browser, resort, faults }, who, pageOptions));
          return pages.at(-1);
        },
      };
    });

    const contexts = pages.map((page) => page.context());
    if (testInfo.status !== 'passed') {
      for (const [index, page] of contexts.flatMap((context) => context.pages()).entries())
        await page.screenshot({ path: testInfo.outputPath(`page-${index + 1}.png`) });
    }
    for (const context of contexts) await context.close();
    await Promise.all(resorts.map((resort) => resort.stop()));
  },
});
