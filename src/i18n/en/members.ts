export const members = { errors: {} } as const;
