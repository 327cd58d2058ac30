import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { PHONE_VIEWPORT } from '../../support/chromium';

const MIN_TARGET_SIZE_PX = 44;
const SCREENSHOT_SETTLE_MS = 700;
const EXTRA_VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 1280, height: 800 },
];

function findSmallControls(minSizePx) {
  const roles = ['button', 'link', 'checkbox', 'radio', 'tab', 'slider', 'menuitem'];
  const selector = ['input', 'textarea', ...roles.map((role) => `[role=${role}]`)].join();
  return [...document.querySelectorAll(selector)]
    .filter((element) => element.offsetWidth > 0 && !element.closest('[aria-hidden=true]'))
    .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSizePx)
    .map(
      (element) =>
        `${element.ariaLabel ?? element.textContent}: ${element.offsetWidth}x${element.offsetHeight}`,
    );
}

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function saveScreenshots(page, name) {
  const viewports = process.env.SCREENSHOT_ALL_WIDTHS
    ? [...EXTRA_VIEWPORTS, PHONE_VIEWPORT]
    : [PHONE_VIEWPORT];
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(SCREENSHOT_SETTLE_MS);
    await page.screenshot({ path: `${process.env.SCREENSHOT_DIR}/${viewport.width}/${name}.png` });
  }
}

/** Checks the current screen's accessibility and target sizes. With SCREENSHOT_DIR set, also saves it. */
export async function auditScreen(page, name) {
  if (process.env.SCREENSHOT_DIR) await saveScreenshots(page, name);
  // Polling lets a fade finish, during which axe would measure a blended text colour.
  await expect.poll(() => findSeriousViolations(page), { message: name, timeout: 15_000 }).toEqual([]);
  expect(await page.evaluate(findSmallControls, MIN_TARGET_SIZE_PX), name).toEqual([]);
}
