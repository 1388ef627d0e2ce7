import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { findLayoutFaults } from './layoutFaults';
import { expect, test, type PhoneDriver } from './phoneDriver';
import { setTextScale } from './textScale';

const THEMES = ['night', 'dark', 'day'];

/** React Native's headings have no levels. */
const INAPPLICABLE_AXE_RULES = ['page-has-heading-one'];

const LAYOUTS = [
  { name: 'tablet', width: 820, height: 1180, textScale: 1 },
  { name: 'small', width: 320, height: 568, textScale: 1 },
  { name: 'small-text-200', width: 320, height: 568, textScale: 2 },
  { name: 'text-200', width: 390, height: 844, textScale: 2 },
];

/** `onLayout` handlers run a frame after a resize, and can cause further layout passes. */
const LAYOUT_FRAME_COUNT = 4;
const LAYOUT_TIMEOUT_MS = 3000;

async function waitForLayout(page: Page) {
  for (let index = 0; index < LAYOUT_FRAME_COUNT; index += 1) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

async function applyLayout(page: Page, { width, height, textScale }) {
  await page.setViewportSize({ width, height });
  await waitForLayout(page);
  await page.evaluate(setTextScale, textScale);
  await waitForLayout(page);
}

async function applyTheme(page: Page, theme: string) {
  await page.evaluate(
    (name) => window.ridingLight.services.settings.update({ theme: name }),
    theme,
  );
  await waitForLayout(page);
}

async function findAxeViolations(page: Page): Promise<string[]> {
  // Legacy mode runs in the page itself. The default opens a second page for cross-origin frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .disableRules(INAPPLICABLE_AXE_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}

async function saveScreenshot(page: Page, name: string) {
  const outputDirectory = process.env.SCREENSHOT_DIRECTORY;
  if (!outputDirectory) return;
  const fileName = `${name.toLowerCase().replace(/\W+/g, '-')}.png`;
  await page.screenshot({ path: path.join(outputDirectory, fileName) });
}

/**
 * Checks the open screen with axe in each theme, and for layout faults at each size and text scale.
 * Failures are soft, so one run reports all of them. The viewport is restored, in the day theme.
 * When SCREENSHOT_DIRECTORY is set, each variant is saved there under `screenName`.
 */
export async function auditScreen({ page }: PhoneDriver, screenName = test.info().title) {
  const initialViewport = page.viewportSize();
  for (const theme of THEMES) {
    const variantName = `${screenName}, ${theme}`;
    await applyTheme(page, theme);
    expect.soft(await findAxeViolations(page), variantName).toEqual([]);
    await saveScreenshot(page, variantName);
  }
  for (const layout of LAYOUTS) {
    const variantName = `${screenName}, ${layout.name}`;
    await applyLayout(page, layout);
    await expect
      .configure({ soft: true, timeout: LAYOUT_TIMEOUT_MS })
      .poll(() => page.evaluate(findLayoutFaults), variantName)
      .toEqual([]);
    await saveScreenshot(page, variantName);
  }
  await applyLayout(page, { ...initialViewport, textScale: 1 });
}
