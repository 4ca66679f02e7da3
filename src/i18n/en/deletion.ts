export const deletion = { errors: {} } as const;
