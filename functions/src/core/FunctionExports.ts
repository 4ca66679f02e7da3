/** Cloud Functions by their deployed name. */
export type FunctionExports = Record<string, { __endpoint: unknown }>;
