/** The sample organization of development and tests. */
export const ORGANIZATION = {
  organizationName: 'Example Society',
  supportEmail: 'support@example.org',
  termsUrl: 'https://example.org/terms',
  privacyUrl: 'https://example.org/privacy',
};
