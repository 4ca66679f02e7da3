import type { DateOrder, RosterMapping } from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { rosterApi } from '../../../api/roster.api';
import { DateOrderStep } from './DateOrderStep';
import { ExistingMembersStep } from './ExistingMembersStep';
import { MappingStep } from './MappingStep';
import { ReviewSteps } from './ReviewSteps';
import type { RosterSource } from './useRosterFile';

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
