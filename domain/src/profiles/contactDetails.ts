import { z } from 'zod';
import { emailSchema } from '../email';
import { createLineSchema, toAsciiDigits } from '../text';
import { createWebUrlSchema } from '../webUrl';

const MAX_PHONE_LENGTH = 30;
const MAX_WEBSITE_LENGTH = 200;
/** From 5 digits to the 15 of E.164, with the usual separators. */
const PHONE_PATTERN = /^\(?\+?(?:[ ()./-]*\d){5,15}\)?$/;
/** A number that is copied from a phone's contacts has direction marks and non-breaking hyphens. */
const FORMAT_CHARACTER_PATTERN = /\p{Cf}/gu;
const DASH_PATTERN = /\p{Pd}/gu;

export const CONTACT_KINDS = ['phone', 'email', 'website'] as const;
export type ContactKind = (typeof CONTACT_KINDS)[number];

const contactValueSchemas = {
  phone: createLineSchema(MAX_PHONE_LENGTH).pipe(
    z
      .string()
      .overwrite((phone) =>
        toAsciiDigits(phone).replace(FORMAT_CHARACTER_PATTERN, '').replace(DASH_PATTERN, '-'),
      )
      .regex(PHONE_PATTERN, 'invalid_phone'),
  ),
  email: emailSchema,
  website: createWebUrlSchema(MAX_WEBSITE_LENGTH),
} satisfies Record<ContactKind, z.ZodType<string, string>>;

/** Null stops sharing a detail. */
export const contactsFormSchema = z.object({
  phone: contactValueSchemas.phone.nullable(),
  email: contactValueSchemas.email.nullable(),
  website: contactValueSchemas.website.nullable(),
});

/** A detail that is not shared is null: it is stored nowhere. */
export const contactDetailsSchema = z.object({
  phone: z.string().nullable().default(null),
  email: z.string().nullable().default(null),
  website: z.string().nullable().default(null),
});

export type ContactDetails = z.infer<typeof contactDetailsSchema>;

export const NO_CONTACT_DETAILS: ContactDetails = { phone: null, email: null, website: null };

/** Returns the URL that calls, writes to or opens `value`. */
export function getContactUrl(kind: ContactKind, value: string): string {
  if (kind === 'website') return value;
  // An address may contain `?` and `&`, which would add header fields to the mail.
  if (kind === 'email') return `mailto:${value.split('@').map(encodeURIComponent).join('@')}`;
  // The trunk prefix in "+44 (0)20" is not dialled.
  return `tel:${value.replace(/^(\+.*)\(0\)/, '$1').replace(/[^+\d]/g, '')}`;
}
