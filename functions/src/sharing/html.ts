import { escape } from 'es-toolkit';

/** Markup that is safe to send. Only `html` creates it. */
export interface Html {
  readonly markup: string;
}

type Interpolation = Html | Html[] | string | false | null;

function toMarkup(value: Interpolation): string {
  if (typeof value === 'string') return escape(value);
  if (Array.isArray(value)) return value.map(toMarkup).join('');
  return value ? value.markup : '';
}

/** A template tag that escapes each interpolated string, and omits `false` and null. */
export function html(strings: TemplateStringsArray, ...values: Interpolation[]): Html {
  return { markup: String.raw({ raw: strings }, ...values.map(toMarkup)) };
}
