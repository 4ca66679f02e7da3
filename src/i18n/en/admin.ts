export const admin = { errors: {} } as const;
