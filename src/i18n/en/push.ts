export const push = { errors: {} } as const;
