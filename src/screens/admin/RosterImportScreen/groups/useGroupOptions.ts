import {
  importGroupOptionsSchema,
  type ImportGroup,
  type ImportGroupOptions,
  type RosterFile,
  type RosterPreview,
} from '@clubroom/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { xor } from 'es-toolkit/array/xor';
import { xorWith } from 'es-toolkit/array/xorWith';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useState } from 'react';
import { useController, useForm, type UseFormReturn } from 'react-hook-form';
import { rosterApi } from '../../../../api/roster.api';
import { useMemberId } from '../../../../hooks/useAccount';

export type ImportedPerson = ImportGroup['people'][number];

interface PreviewedFile {
  file: RosterFile;
  preview: RosterPreview;
}

interface GroupOptionsState {
  form: UseFormReturn<ImportGroupOptions>;
  /** The file with the submitted options, and its preview. */
  result: PreviewedFile | undefined;
  error: unknown;
  isLoading: boolean;
  submit: () => Promise<void>;
  clearResult: () => void;
}

export function useGroupOptions({ file, preview }: PreviewedFile): GroupOptionsState {
  const [result, setResult] = useState<PreviewedFile>();
  const [previewRosterImport, { error, isLoading }] = rosterApi.usePreviewRosterImportMutation();
  const skippedNames = preview.groups.filter(({ isSkipped }) => isSkipped).map(({ name }) => name);
  const form = useForm<ImportGroupOptions>({
    resolver: zodResolver(importGroupOptionsSchema),
    defaultValues: {
      visibility: 'request',
      adminIds: [useMemberId()],
      skippedNames,
      rowAdmins: [],
    },
  });
  const adminsError = form.formState.errors.adminIds;

  async function submitOptions(groupOptions: ImportGroupOptions): Promise<void> {
    const nextFile = { ...file, groupOptions };
    const isPreviewCurrent = xor(skippedNames, groupOptions.skippedNames).length === 0;
    const nextPreview = isPreviewCurrent ? preview : (await previewRosterImport(nextFile)).data;
    if (nextPreview) setResult({ file: nextFile, preview: nextPreview });
  }

  return {
    form,
    result,
    error: adminsError ? { code: adminsError.message } : error,
    isLoading,
    submit: () => form.handleSubmit(submitOptions)(),
    clearResult: () => setResult(undefined),
  };
}

/** The `rowAdmins` of `group`, in the form of the enclosing `FormProvider`. */
export function useRowAdmins({ name: groupName, people }: ImportGroup): {
  admins: ImportedPerson[];
  toggleAdmin: (person: ImportedPerson) => void;
} {
  const { field } = useController<ImportGroupOptions, 'rowAdmins'>({ name: 'rowAdmins' });
  return {
    admins: field.value
      .filter((admin) => admin.groupName === groupName)
      .flatMap((admin) => people.find(({ rowNumber }) => rowNumber === admin.rowNumber) ?? []),
    toggleAdmin: ({ rowNumber }) =>
      field.onChange(xorWith(field.value, [{ groupName, rowNumber }], isEqual)),
  };
}
