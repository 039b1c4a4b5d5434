import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { openScreenState, SCREEN_STATES } from './states';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
/** A phone scrolls by touch and by screen-reader gestures, without keyboard focus. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

for (const state of SCREEN_STATES) {
  test(`acceptance check 11: ${state.name} makes no external request and logs no error`, async ({
    page,
    baseURL,
  }) => {
    const externalUrls: string[] = [];
    const errors: string[] = [];
    await page.route(
      (url) => url.origin !== baseURL,
      (route) => {
        externalUrls.push(route.request().url());
        return route.abort();
      },
    );
    page.on('websocket', (socket) => externalUrls.push(socket.url()));
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });

    await openScreenState(page, state);

    expect(externalUrls).toEqual([]);
    expect(errors).toEqual(state.logsError ? [expect.stringContaining('Simulated')] : []);
  });

  test(`${state.name} has no axe violations`, async ({ page }) => {
    await openScreenState(page, state);
    await page.evaluate(() =>
      Promise.allSettled(
        document
          .getAnimations()
          .filter(({ effect }) => effect?.getTiming().iterations === 1)
          .map(({ finished }) => finished),
      ),
    );

    const { violations } = await new AxeBuilder({ page })
      .withTags(WCAG_TAGS)
      .disableRules(BROWSER_ONLY_RULES)
      .analyze();

    expect(
      violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
    ).toEqual([]);
  });
}
