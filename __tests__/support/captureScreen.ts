import { expect, test, type Locator, type Page } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { VIEWPORTS } from '../../dev/browser/appPage';
import { getScreenshotBrandColor } from '../../dev/browser/getScreenshotBrandColor';
import { expectAccessible } from './expectAccessible';
import { expectTextContained } from './expectTextContained';
import { expectTouchTargets } from './expectTouchTargets';
import { setFontScale } from './setFontScale';

const MAX_FRAME_COUNT = 6;
const LARGE_FONT_SCALE = 2;

interface Variant {
  viewport: keyof typeof VIEWPORTS;
  colorScheme: 'light' | 'dark';
  hasLargeText?: boolean;
  shouldRunAxe?: boolean;
}

/** Large text comes last, because a change of font scale moves scrolled lists. */
const VARIANTS: Variant[] = [
  { viewport: 'portrait', colorScheme: 'dark', shouldRunAxe: true },
  { viewport: 'landscape', colorScheme: 'dark' },
  { viewport: 'landscape', colorScheme: 'light', shouldRunAxe: true },
  { viewport: 'tablet', colorScheme: 'light' },
  { viewport: 'narrow', colorScheme: 'light' },
  { viewport: 'portrait', colorScheme: 'light', shouldRunAxe: true },
  { viewport: 'portrait', colorScheme: 'light', hasLargeText: true },
  { viewport: 'tall', colorScheme: 'light', hasLargeText: true },
];

function getVariantName({ viewport, colorScheme, hasLargeText }: Variant) {
  return `${viewport}-${hasLargeText ? 'large-text' : colorScheme}`;
}

/** Returns the variants that the comma-separated `SCREENSHOT_VARIANTS` names, or all of them. */
function getSelectedVariants() {
  const selection = process.env.SCREENSHOT_VARIANTS;
  if (!selection) return VARIANTS;
  const selectedNames = selection.split(',').map((name) => name.trim());
  const knownNames = VARIANTS.map(getVariantName);
  if (!selectedNames.every((name) => knownNames.includes(name))) {
    throw new RangeError(
      `SCREENSHOT_VARIANTS must be a subset of ${knownNames.join()}, received ${selection}`,
    );
  }
  return VARIANTS.filter((variant) => selectedNames.includes(getVariantName(variant)));
}

const selectedVariants = getSelectedVariants();
const rootDirectory = path.join('screenshots', getScreenshotBrandColor()?.slice(1) ?? '');

async function applyVariant(page: Page, { viewport, colorScheme, hasLargeText }: Variant) {
  await page.emulateMedia({ colorScheme });
  // The app can miss a change of colour scheme in the same frame as a resize.
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(resolve)));
  await page.setViewportSize(VIEWPORTS[viewport]);
  await setFontScale(page, hasLargeText ? LARGE_FONT_SCALE : 1);
}

/** Returns the first frame that equals its predecessor. Live video never does, hence the bound. */
async function captureStableFrame(page: Page) {
  let frame = await page.screenshot({ animations: 'disabled' });
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount++) {
    const previousFrame = frame;
    frame = await page.screenshot({ animations: 'disabled' });
    if (frame.equals(previousFrame)) break;
  }
  return frame;
}

/** Saves `screenshots/<area>/<name>.png` as the page is now. */
export async function captureViewport(page: Page, name: string) {
  const areaDirectory = path.join(rootDirectory, path.basename(path.dirname(test.info().file)));
  await mkdir(areaDirectory, { recursive: true });
  await writeFile(path.join(areaDirectory, `${name}.png`), await captureStableFrame(page));
}

/**
 * Saves `screenshots/<area>/<name>.<variant>.png` for each variant, and checks accessibility. Each
 * capture waits for `expectedElement`, for a state that a change of layout interrupts.
 */
export async function captureScreen(page: Page, name: string, expectedElement?: Locator) {
  for (const variant of selectedVariants) {
    await applyVariant(page, variant);
    if (expectedElement) {
      await captureStableFrame(page);
      await expect(expectedElement).toBeVisible();
    }
    const fileName = `${name}.${getVariantName(variant)}`;
    await captureViewport(page, fileName);
    await expectTouchTargets(page, fileName);
    await expectTextContained(page, fileName);
    if (variant.shouldRunAxe) await expectAccessible(page, fileName);
  }
  await applyVariant(page, { viewport: 'portrait', colorScheme: 'light' });
  await captureStableFrame(page);
}
