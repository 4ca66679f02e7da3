export const events = { errors: {} } as const;
