/** A failed check of an outside service, with what the operator has to change. */
export class SettingError extends Error {
  constructor(settingName: string, problem: string, remedy: string) {
    super(`${settingName}: ${problem} ${remedy}`);
    this.name = 'SettingError';
  }
}

/** Includes the cause, because `fetch` reports every network error as "fetch failed". */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}: ${describeError(error.cause)}` : error.message;
}
