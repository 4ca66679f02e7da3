import { isRosterFileError } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/common/Screen';
import { FileCheck } from './FileCheck';
import { ImportIntro } from './ImportIntro';
import { ImportReview } from './ImportReview';
import { FileCard } from './FileCard';
import { useRosterFile } from './useRosterFile';

export function RosterImportScreen(): ReactElement {
  const { t } = useTranslation();
  const fileState = useRosterFile();
  const { fileName, file, preview } = fileState;
  const blockingError = preview?.errors.find(
    (error) => isRosterFileError(error) || error.code === 'ambiguous_date',
  );

  if (file && preview && !blockingError) {
    return <ImportReview file={file} preview={preview} header={<FileCard {...fileState} />} />;
  }
  return (
    <Screen title={t('admin.rosterImport.title')} background="surface">
      {fileName === null ? (
        <ImportIntro {...fileState} />
      ) : (
        <FileCheck fileState={fileState} blockingError={blockingError} />
      )}
    </Screen>
  );
}
