import punycode from 'punycode.js';
import isEmail from 'validator/lib/isEmail';
import { z } from 'zod';

const MAX_EMAIL_LENGTH = 254;
/** What smart punctuation and keyboards without an apostrophe produce in its place. */
const APOSTROPHE_PATTERN = /[‘’ʼ´]/g;
/** Many SMTP servers refuse a non-ASCII local part, and a quoted one would be a second spelling. */
const UNQUOTED_ASCII_PATTERN = /^[!#-~]+$/;

/** Returns the one stored spelling of a mailbox: lower case, with the domain in Punycode. */
export function normalizeEmail(email: string): string {
  const unicodeEmail = email
    .replace(APOSTROPHE_PATTERN, "'")
    .replace(/\p{Cf}/gu, '')
    .normalize('NFKC')
    .trim()
    // In a domain, Σ maps to σ also where `toLowerCase` would choose the final form.
    .replace(/Σ/g, 'σ')
    .toLowerCase();
  // The time of the encoding grows quadratically with the length.
  if (unicodeEmail.length > MAX_EMAIL_LENGTH) return unicodeEmail;
  return unicodeEmail.replace(/@[^\s@]+$/, punycode.toASCII);
}

/** Returns the stored `email` with its domain in the script that its owner writes. */
export function formatEmail(email: string): string {
  if (!email.includes('xn--')) return email;
  try {
    const unicodeEmail = punycode.toUnicode(email);
    return normalizeEmail(unicodeEmail) === email ? unicodeEmail : email;
  } catch {
    // A label can start with `xn--` and not be Punycode.
    return email;
  }
}

export const emailSchema = z
  .string()
  .overwrite(normalizeEmail)
  .max(MAX_EMAIL_LENGTH, { error: 'too_long', abort: true })
  .refine((email) => UNQUOTED_ASCII_PATTERN.test(email) && isEmail(email), 'invalid_email');
