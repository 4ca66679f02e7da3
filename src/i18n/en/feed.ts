export const feed = { errors: {} } as const;
