export const deletion = {
  errors: {
    deletion_started: 'This account is already being deleted, and that can’t be stopped.',
  },
} as const;
