import { test, type Page } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { VIEWPORTS } from '../../dev/browser/appPage';
import { expectAccessible } from './expectAccessible';
import { expectTouchTargets } from './expectTouchTargets';

const MAX_FRAME_COUNT = 6;
const LARGE_FONT_SCALE = 2;

interface Variant {
  viewport: keyof typeof VIEWPORTS;
  colorScheme: 'light' | 'dark';
  hasLargeText?: boolean;
  shouldRunAxe?: boolean;
}

/** The last variant restores the defaults, so that the test can continue. */
const VARIANTS: Variant[] = [
  { viewport: 'portrait', colorScheme: 'dark', shouldRunAxe: true },
  { viewport: 'landscape', colorScheme: 'dark' },
  { viewport: 'landscape', colorScheme: 'light', shouldRunAxe: true },
  { viewport: 'tablet', colorScheme: 'light' },
  { viewport: 'narrow', colorScheme: 'light' },
  { viewport: 'tall', colorScheme: 'light', hasLargeText: true },
  { viewport: 'portrait', colorScheme: 'light', hasLargeText: true },
  { viewport: 'portrait', colorScheme: 'light', shouldRunAxe: true },
];

/** Sets the root font size, which the preview and the public pages follow. */
function setFontScale(page: Page, fontScale: number) {
  return page.evaluate((scale) => {
    document.documentElement.style.fontSize = `${scale * 100}%`;
    window.visualViewport?.dispatchEvent(new Event('resize'));
  }, fontScale);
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

/** Saves `screenshots/<area>/<name>.<variant>.png` for each variant, and checks accessibility. */
export async function captureScreen(page: Page, name: string) {
  const outputDirectory = path.join('screenshots', path.basename(path.dirname(test.info().file)));
  await mkdir(outputDirectory, { recursive: true });
  for (const { viewport, colorScheme, hasLargeText, shouldRunAxe } of VARIANTS) {
    await page.setViewportSize(VIEWPORTS[viewport]);
    await page.emulateMedia({ colorScheme });
    await setFontScale(page, hasLargeText ? LARGE_FONT_SCALE : 1);
    const fileName = `${name}.${viewport}-${hasLargeText ? 'large-text' : colorScheme}.png`;
    await writeFile(path.join(outputDirectory, fileName), await captureStableFrame(page));
    await expectTouchTargets(page, fileName);
    if (shouldRunAxe) await expectAccessible(page, fileName);
  }
}
