import { test, type Page } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { VIEWPORTS } from '../../dev/browser/appPage';
import { expectAccessible } from './expectAccessible';

const MAX_FRAME_COUNT = 6;

/** The last variant restores the defaults, so that the test can continue. */
const VARIANTS = [
  { viewport: 'portrait', colorScheme: 'dark', shouldRunAxe: true },
  { viewport: 'landscape', colorScheme: 'dark', shouldRunAxe: false },
  { viewport: 'landscape', colorScheme: 'light', shouldRunAxe: true },
  { viewport: 'tablet', colorScheme: 'light', shouldRunAxe: false },
  { viewport: 'narrow', colorScheme: 'light', shouldRunAxe: false },
  { viewport: 'portrait', colorScheme: 'light', shouldRunAxe: true },
] as const;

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

/** Saves `screenshots/<area>/<name>.<viewport>-<scheme>.png` for each variant, and runs axe. */
export async function captureScreen(page: Page, name: string) {
  const outputDirectory = path.join('screenshots', path.basename(path.dirname(test.info().file)));
  await mkdir(outputDirectory, { recursive: true });
  for (const { viewport, colorScheme, shouldRunAxe } of VARIANTS) {
    await page.setViewportSize(VIEWPORTS[viewport]);
    await page.emulateMedia({ colorScheme });
    const fileName = `${name}.${viewport}-${colorScheme}.png`;
    await writeFile(path.join(outputDirectory, fileName), await captureStableFrame(page));
    if (shouldRunAxe) await expectAccessible(page, fileName);
  }
}
