import { zodResolver } from '@hookform/resolvers/zod';
import { cloneDeep } from 'es-toolkit/object/cloneDeep';
import { pickBy } from 'es-toolkit/object/pickBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';
import { useEffect, useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Mode,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { toAppError } from '../api/core/toAppError';
import type { AppError } from '../types/AppError';

interface EditFormOptions<TValues extends FieldValues, TOutput> {
  schema: z.ZodType<TOutput, TValues>;
  /** The live or cached document, or the initial values of a new one. */
  storedValues: TValues;
  mode?: Mode;
  /** Resolves with the values as saved, or with null if the member cancelled. */
  save: (output: TOutput, baseline: TValues) => Promise<TValues | null>;
}

export interface EditForm<TValues extends FieldValues, TOutput = TValues> {
  form: UseFormReturn<TValues, unknown, TOutput>;
  isDirty: boolean;
  error: AppError | null;
  /** Calls `onFinished` after the save, unless the member has edited the form in the meantime. */
  submit: (onFinished?: () => void) => Promise<void>;
}

/** Registering the input `parent.child` adds `child: undefined` to `parent`, which is no edit. */
function omitUndefinedProperties(value: unknown): unknown {
  return isPlainObject(value) ? pickBy(value, (property) => property !== undefined) : value;
}

/**
 * A form for a document that others may change. An unedited field follows `storedValues`. An edited
 * one keeps its text and its baseline, the value that the member saw before editing, by which the
 * server detects a conflict. After an `edit_conflict`, saving again overwrites the other change.
 */
export function useEditForm<TValues extends FieldValues, TOutput extends FieldValues>({
  schema,
  storedValues,
  mode,
  save,
}: EditFormOptions<TValues, TOutput>): EditForm<TValues, TOutput> {
  const form = useForm<TValues, unknown, TOutput>({
    resolver: zodResolver(schema),
    defaultValues: storedValues as DefaultValues<TValues>,
    mode,
  });
  const { dirtyFields, isSubmitting } = form.formState;
  const [error, setError] = useState<AppError | null>(null);
  const baseline = useRef(storedValues);
  // After a save, `storedValues` lags behind `baseline`. Only a value that is new here is applied.
  const appliedValues = useRef(storedValues);
  const isConflictReported = useRef(false);
  const fieldNames = Object.keys(storedValues) as Path<TValues>[];

  function rebaseField(name: Path<TValues>, values: TValues, shouldKeepValue: boolean): void {
    const value = form.getValues(name);
    baseline.current = { ...baseline.current, [name]: values[name] };
    form.resetField(name, { defaultValue: values[name], keepError: shouldKeepValue });
    if (!isEqual(form.getValues(name), values[name])) {
      // `resetField` ignores a field whose input has not mounted yet.
      form.setValue(name, values[name]);
      form.resetDefaultValues(baseline.current, { keepDirty: true });
    }
    if (shouldKeepValue) form.setValue(name, value, { shouldDirty: true });
  }

  useEffect(() => {
    if (isSubmitting) return;
    const canRebaseEdits = isConflictReported.current;
    for (const name of fieldNames) {
      const storedValue: unknown = storedValues[name];
      if (isEqual(storedValue, appliedValues.current[name])) continue;
      const value = omitUndefinedProperties(form.getValues(name));
      const baselineValue: unknown = baseline.current[name];
      const isEdited = !isEqual(value, baselineValue);
      if (isEdited && !isEqual(storedValue, baselineValue) && !isEqual(storedValue, value)) {
        if (!canRebaseEdits) continue;
        isConflictReported.current = false;
      }
      appliedValues.current = { ...appliedValues.current, [name]: storedValue };
      rebaseField(name, storedValues, isEdited);
    }
  });

  /** Returns true if everything that the form now holds is saved. */
  async function saveOutput(output: TOutput): Promise<boolean> {
    const submittedValues = cloneDeep(form.getValues());
    isConflictReported.current = false;
    setError(null);
    try {
      const savedValues = await save(output, baseline.current);
      if (savedValues === null) return false;
      const editedNames = fieldNames.filter(
        (name) => !isEqual(form.getValues(name), submittedValues[name]),
      );
      for (const name of fieldNames) rebaseField(name, savedValues, editedNames.includes(name));
      return editedNames.length === 0;
    } catch (saveError) {
      const appError = toAppError(saveError);
      isConflictReported.current = appError.code === 'edit_conflict';
      setError(appError);
      return false;
    }
  }

  return {
    form,
    isDirty: Object.keys(dirtyFields).length > 0,
    error,
    submit: (onFinished) =>
      form.handleSubmit(async (output) => {
        if (await saveOutput(output)) onFinished?.();
      })(),
  };
}
