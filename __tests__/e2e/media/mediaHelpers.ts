import { expect, type Locator, type Page } from '@playwright/test';
import { getPermissionStorageKey } from '../../../dev/media/permissionStorageKey';
import type { SampleFile } from '../../../dev/media/samples/sampleFiles';
import type {
  PermissionKind,
  PermissionStatus,
} from '../../../src/services/media/PermissionService';

type SourceLabel =
  'Choose photos' | 'Take a photo' | 'Choose a video' | 'Record a video' | 'Choose files';

export async function openAttachmentSource(page: Page, label: SourceLabel) {
  await page.getByRole('button', { name: 'Add attachment' }).click();
  await page.getByRole('button', { name: label }).click();
}

export async function chooseFiles(
  page: Page,
  openPicker: () => Promise<void>,
  files: SampleFile[] | string[],
) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await chooser.setFiles(files);
}

/** Picks `files`, given as contents or paths. Send is enabled once they have uploaded. */
export function attachFiles(page: Page, label: SourceLabel, files: SampleFile[] | string[]) {
  return chooseFiles(page, () => openAttachmentSource(page, label), files);
}

export async function chooseProfilePhoto(page: Page, file: SampleFile) {
  await page.getByRole('button', { name: /^(Add|Change) photo$/ }).click();
  await chooseFiles(page, () => page.getByRole('button', { name: 'Choose a photo' }).click(), [
    file,
  ]);
}

/** Locates the Remove button of each attachment in the open draft. */
export function getDraftAttachments(page: Page) {
  return page.getByRole('group', { name: 'Attachments' }).getByRole('button', { name: /^Remove / });
}

/** Waits until the image inside `container` has been downloaded and decoded. */
export async function expectImageLoaded(container: Locator) {
  // A blurred placeholder is a data URL.
  const image = container.locator('img:not([src^="data:"])').last();
  await expect
    .poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth))
    .toBeGreaterThan(0);
}

export async function setPermission(page: Page, kind: PermissionKind, status: PermissionStatus) {
  const entry = { key: getPermissionStorageKey(kind), value: status };
  await page.evaluate(({ key, value }) => localStorage.setItem(key, value), entry);
}
