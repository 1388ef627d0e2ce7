import { expect, test } from '@playwright/test';

import { findLayoutFaults } from './support/layoutFaults';

const FAULTY_PAGES = {
  'broken word': '<div dir="auto" style="width: 20px; overflow-wrap: break-word">Anchor</div>',
  'clipped text': '<div style="height: 5px; overflow: hidden"><div dir="auto">Anchor</div></div>',
  'target under 48 dp': '<div role="button" style="height: 40px">Anchor</div>',
  'unreachable control': `<div role="button" style="height: 48px">Anchor</div>
    <div style="position: fixed; inset: 0"></div>`,
};

for (const [fault, html] of Object.entries(FAULTY_PAGES)) {
  test(`the screen audit reports: ${fault}`, async ({ page }) => {
    await page.setContent(html);

    expect(await page.evaluate(findLayoutFaults)).toEqual([`${fault}: Anchor`]);
  });
}
