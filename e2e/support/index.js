import { test as base, expect } from '@playwright/test';
import axe from 'axe-core';
import { startResort } from '../../server/test/support/startResort.js';
import { openPage, SIZES } from './pages.js';

export { expect };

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
      return {
        ...resort,
        async open(who, pageOptions) {
          pages.push(await openPage({ browser, resort, faults }, who, pageOptions));
          return pages.at(-1);
        },
      };
    });

    for (const [index, page] of pages.entries()) {
      if (testInfo.status !== 'passed' && !page.isClosed()) {
        await page.screenshot({ path: testInfo.outputPath(`page-${index + 1}.png`) });
      }
      await page.context().close();
    }
    await Promise.all(resorts.map((resort) => resort.stop()));
  },
});

/** Fails on any serious or critical finding of axe-core. */
export async function checkAccess(page) {
  await page.evaluate(axe.source);
  // react-native-web leaves a dialog that another one covers with no role; nobody can reach it.
  const { violations } = await page.evaluate(() =>
    window.axe.run({ exclude: '[aria-modal]:not([role])' }, { resultTypes: ['violations'] }),
  );
  const findings = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
  expect(findings).toEqual([]);
}

/** Saves the page as it is and, if it is a phone's, at the narrowest width too. */
export async function screenshot(page, name) {
  const own = page.viewportSize();
  for (const size of own.width === SIZES.phone.width ? [SIZES.small, own] : [own]) {
    await page.setViewportSize(size);
    await page.evaluate(async () => {
      await document.fonts.ready;
      await new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)));
    });
    const path = `test-results/screens/${name}-${size.width}.png`;
    await page.screenshot({ path, animations: 'disabled' });
  }
}
