export const groups = { errors: {} } as const;
