import { contactsFormSchema, getContactUrl } from '@clubroom/domain';

it.each([
  ['phone', '\u202A+1 (555) 010\u20110199\u202C', '+1 (555) 010-0199', 'tel:+15550100199'],
  ['phone', '+44 (0)20 7946 0123', '+44 (0)20 7946 0123', 'tel:+442079460123'],
  ['phone', '٠٢٠ ٧٩٤٦', '020 7946', 'tel:0207946'],
  ['email', ' A?bcc=b@Example.org', 'a?bcc=b@example.org', 'mailto:a%3Fbcc%3Db@example.org'],
  ['website', 'bücher.example/a', 'https://bücher.example/a', 'https://bücher.example/a'],
  ['website', 'HTTP://example.org', 'http://example.org', 'http://example.org'],
] as const)('accepts the %s %j', (kind, input, expectedValue, expectedUrl) => {
  expect(contactsFormSchema.shape[kind].parse(input)).toBe(expectedValue);
  expect(getContactUrl(kind, expectedValue)).toBe(expectedUrl);
});

it.each([
  ['phone', '', 'invalid_phone'],
  ['phone', '*21*0123456#', 'invalid_phone'],
  ['phone', '1'.repeat(16), 'invalid_phone'],
  ['email', 'ada', 'invalid_email'],
  ['website', '', 'invalid_website'],
  ['website', 'javascript:alert(1)', 'invalid_website'],
  ['website', 'https://example.org@example.net', 'invalid_website'],
  ['website', `example.org/${'x'.repeat(200)}`, 'too_long'],
] as const)('rejects the %s %j', (kind, input, code) => {
  expect(contactsFormSchema.shape[kind].safeParse(input).error?.issues[0].message).toBe(code);
});
