import type { RosterFile, RosterPreview } from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/common/Screen';
import { ImportFooter } from './ImportFooter';
import { ImportProgressView, ImportResultView } from './ImportStatus';
import { PreviewList } from './PreviewList';
import { useRosterImport } from './useRosterImport';

interface ImportReviewProps {
  file: RosterFile;
  preview: RosterPreview;
  header: ReactElement;
}

export function ImportReview({ file, preview, header }: ImportReviewProps): ReactElement {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const { progress, counts, error, startImport } = useRosterImport();
  const selectedEntries = preview.absentEntries.filter(({ id }) => selectedIds.has(id));
  const isReviewing = !progress && !counts;

  return (
    <Screen
      title={t('admin.rosterImport.title')}
      background="surface"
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
          header={header}
          selectedIds={selectedIds}
          onSelectionChange={setSelectedIds}
        />
      )}
      {progress && <ImportProgressView {...progress} />}
      {counts && <ImportResultView counts={{ ...counts, skippedCount: preview.errors.length }} />}
    </Screen>
  );
}
