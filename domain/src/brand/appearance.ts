import { z } from 'zod';
import { editBaselineSchema, type CallableContracts } from '../callableContract';
import { parseMediaUrl } from '../media/mediaUrl';
import { createNameSchema, createTextSchema } from '../text';
import { DEFAULT_BRAND_COLOR } from './palette';

export const MAX_ORGANIZATION_NAME_LENGTH = 60;

/** Accepts `#RGB` and `#RRGGBB` in either case, with or without `#`, and returns `#RRGGBB`. */
export const brandColorSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^#?([\dA-F]{3}){1,2}$/, 'invalid_color')
  .transform((color) => {
    const digits = color.replace('#', '');
    return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
  });

/** The document is absent until an admin saves it. */
export const appearanceSchema = z.object({
  name: createNameSchema(MAX_ORGANIZATION_NAME_LENGTH),
  color: brandColorSchema,
  logoUrl: z
    .string()
    .refine((url) => parseMediaUrl(url)?.namespace === 'avatars')
    .nullable(),
  /** For members only, so not part of the `Brand`. */
  welcomeText: createTextSchema(),
});

/** The public part of the appearance. */
export const brandSchema = z.object({
  name: z.string(),
  color: brandColorSchema,
  /** On the link domain. Each logo has a path of its own, so that it can be cached. */
  logoPath: z.string().nullable(),
});

export type Appearance = z.infer<typeof appearanceSchema>;
export type Brand = z.infer<typeof brandSchema>;

export const LOGO_PATH_PREFIX = '/logo/';

export function createDefaultAppearance(organizationName: string): Appearance {
  return { name: organizationName, color: DEFAULT_BRAND_COLOR, logoUrl: null, welcomeText: '' };
}

export function toBrand({ name, color, logoUrl }: Appearance): Brand {
  return { name, color, logoPath: logoUrl && logoUrl.replace(/^.*\//, LOGO_PATH_PREFIX) };
}

export const brandCallables = {
  saveAppearance: {
    access: 'organizationAdmin',
    input: appearanceSchema.extend({ baseline: editBaselineSchema }),
    output: appearanceSchema,
  },
} satisfies CallableContracts;
