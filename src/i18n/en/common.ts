export const common = { errors: {} } as const;
