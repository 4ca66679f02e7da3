import type { RosterFile, RosterPreview } from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { ImportFooter } from './ImportFooter';
import { ImportProgressView, ImportResultView } from './ImportStatus';
import { PreviewList } from './PreviewList';
import { listDepartingEntries, useRosterImport } from './useRosterImport';
import { WizardStep } from './WizardStep';

interface ImportReviewProps {
  file: RosterFile;
  preview: RosterPreview;
  onBack: () => void;
}

export function ImportReview({ file, preview, onBack }: ImportReviewProps): ReactElement {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(
    new Set(preview.excludedEntryIds),
  );
  const { progress, counts, error, startImport } = useRosterImport();
  const selectedEntries = listDepartingEntries(preview, selectedIds);
  const isReviewing = !progress && !counts;

  return (
    <WizardStep
      step={counts ? 'invitations' : 'review'}
      onBack={isReviewing ? onBack : undefined}
      background={counts ? 'background' : 'surface'}
      footer={
        isReviewing && (
          <ImportFooter
            preview={preview}
            selectedEntries={selectedEntries}
            error={error}
            onImport={(successors) => startImport(file, selectedEntries, successors)}
          />
        )
      }
    >
      {isReviewing && (
        <PreviewList
          preview={preview}
          selectedIds={selectedIds}
          onSelectionChange={setSelectedIds}
        />
      )}
      {progress && <ImportProgressView {...progress} />}
      {counts && <ImportResultView counts={{ ...counts, skippedCount: preview.errors.length }} />}
    </WizardStep>
  );
}
