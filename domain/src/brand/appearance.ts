import { z } from 'zod';
import { editBaselineSchema, type CallableContracts } from '../callableContract';
import { parseMediaUrl } from '../media/mediaUrl';
import { createNameSchema, createTextSchema } from '../text';
import { DEFAULT_BRAND_COLOR } from './palette';

export const MAX_ORGANIZATION_NAME_LENGTH = 60;

export const PRESET_BRAND_COLORS = [
  { name: 'indigo', color: DEFAULT_BRAND_COLOR },
  { name: 'blue', color: '#1560C4' },
  { name: 'navy', color: '#1B3566' },
  { name: 'teal', color: '#00697A' },
  { name: 'green', color: '#0B6B4F' },
  { name: 'olive', color: '#5A6814' },
  { name: 'orange', color: '#AD4300' },
  { name: 'red', color: '#BE1E2D' },
  { name: 'burgundy', color: '#7D1637' },
  { name: 'pink', color: '#B5177A' },
  { name: 'purple', color: '#7A2BB5' },
  { name: 'slate', color: '#44505F' },
] as const;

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
