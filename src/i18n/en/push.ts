export const push = {
  androidChannelName: 'Messages and updates',
  errors: {},
} as const;
