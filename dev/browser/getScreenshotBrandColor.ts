import { brandColorSchema } from '@clubroom/domain';
import { CommandError } from '../cli/CommandError';

/** Returns `SCREENSHOT_BRAND_COLOR` as `#RRGGBB`, or undefined if it is not set. */
export function getScreenshotBrandColor(): string | undefined {
  const color = process.env.SCREENSHOT_BRAND_COLOR;
  if (!color) return undefined;
  const result = brandColorSchema.safeParse(color);
  if (result.success) return result.data;
  throw new CommandError(
    `SCREENSHOT_BRAND_COLOR must be a hexadecimal colour such as 0B6B4F, received ${color}`,
  );
}
