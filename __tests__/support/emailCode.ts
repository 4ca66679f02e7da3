import { readMails } from './devServer';
import { waitUntil } from './waitUntil';

/** Returns the code in the newest mail to `email`. */
export function readEmailCode(email: string) {
  return waitUntil(
    async () => (await readMails(email)).at(-1)?.text.match(/\b\d{8}\b/)?.[0] ?? null,
  );
}

/** Returns the link in the newest mail to `email`. */
export function readEmailLink(email: string) {
  return waitUntil(
    async () => (await readMails(email)).at(-1)?.text.match(/https?:\S+/)?.[0] ?? null,
  );
}
