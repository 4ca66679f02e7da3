export const auth = { errors: {} } as const;
