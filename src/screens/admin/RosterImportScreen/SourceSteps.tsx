import type { DateOrder, RosterMapping } from '@clubroom/domain';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { rosterApi } from '../../../api/roster.api';
import { DateOrderStep } from './DateOrderStep';
import { ExistingMembersStep } from './ExistingMembersStep';
import { GroupsStep } from './groups/GroupsStep';
import { useGroupOptions } from './groups/useGroupOptions';
import { ImportReview } from './ImportReview';
import { MappingStep } from './MappingStep';
import type { RosterSource } from './useRosterFile';

/** The review of an import, after the choices for its groups if the file names any. */
function ReviewSteps(props: ComponentProps<typeof ImportReview>): ReactElement {
  const { groups } = props.preview;
  const { result, submit, clearResult, ...formState } = useGroupOptions(props);
  if (groups.length === 0) return <ImportReview {...props} />;
  if (result) return <ImportReview {...result} onBack={clearResult} />;
  return <GroupsStep {...formState} groups={groups} onContinue={submit} onBack={props.onBack} />;
}

interface SourceStepsProps {
  source: RosterSource;
  onBack: () => void;
}

/** The steps that follow the choice of a file. */
export function SourceSteps({ source, onBack }: SourceStepsProps): ReactElement {
  const [mapping, setMapping] = useState(source.mapping);
  const [areExistingMembers, setAreExistingMembers] = useState<boolean | null>(null);
  const [previewRosterImport, { data: preview, originalArgs: file, error, isLoading, reset }] =
    rosterApi.usePreviewRosterImportMutation();
  const ambiguousDate = preview?.errors.find(({ code }) => code === 'ambiguous_date');

  function loadPreview(dateOrder: DateOrder | null): void {
    void previewRosterImport({ text: source.text, mapping, dateOrder });
  }

  /** Also discards a pending preview, which is of the previous mapping. */
  function changeMapping(nextMapping: RosterMapping): void {
    reset();
    setMapping(nextMapping);
  }

  if (ambiguousDate || (isLoading && file?.dateOrder)) {
    return <DateOrderStep ambiguousDate={ambiguousDate} onSelect={loadPreview} onBack={reset} />;
  }
  if (!preview || !file) {
    return (
      <MappingStep
        {...source}
        mapping={mapping}
        error={error}
        isLoading={isLoading}
        onChange={changeMapping}
        onContinue={() => loadPreview(null)}
        onBack={onBack}
      />
    );
  }
  const undatedCount = preview.additions.filter(({ after }) => after.memberSince === null).length;
  if (undatedCount > 0 && areExistingMembers === null) {
    return (
      <ExistingMembersStep count={undatedCount} onSelect={setAreExistingMembers} onBack={reset} />
    );
  }
  return (
    <ReviewSteps
      file={{ ...file, areExistingMembers }}
      preview={preview}
      onBack={undatedCount > 0 ? () => setAreExistingMembers(null) : reset}
    />
  );
}
