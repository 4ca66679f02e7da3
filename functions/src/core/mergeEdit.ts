import { DomainError, type EditBaseline } from '@clubroom/domain';
import { isEqual } from 'es-toolkit';

/**
 * A three-way merge: returns `edited`, with the `stored` value of each field that still equals its
 * `baseline`. Throws `edit_conflict` if both sides changed one field to different values.
 */
export function mergeEdit<TFields extends Record<string, unknown>>(
  edited: TFields,
  stored: NoInfer<TFields> | null,
  baseline: EditBaseline,
): TFields {
  if (stored === null || !baseline) return edited;
  const merged = { ...edited };
  for (const name of Object.keys(edited) as (keyof TFields & string)[]) {
    if (isEqual(edited[name], baseline[name])) {
      merged[name] = stored[name];
    } else if (!isEqual(stored[name], baseline[name]) && !isEqual(stored[name], edited[name])) {
      throw new DomainError('edit_conflict', `stored value differs from baseline: field=${name}`);
    }
  }
  return merged;
}
