export const media = { errors: {} } as const;
