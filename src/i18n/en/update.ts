export const update = {
  title: 'Please update the app',
  message: '{{organizationName}} now needs a newer version of this app.',
  unsentWork: 'Your drafts and unsent messages are safe. They will be here after the update.',
  openStore: 'Update the app',
  storeHint: 'Open your phone’s app store and install the update there.',
} as const;
