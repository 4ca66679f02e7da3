import { dateOrderSchema, type RosterError } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { InlineError } from '../../../components/common/InlineError';
import { Notice } from '../../../components/common/Notice';
import { RadioGroup } from '../../../components/common/RadioGroup';
import { Skeleton } from '../../../components/common/Skeleton';
import { formatRosterError } from '../../../utils/admin/formatRosterFields';
import { FileCard } from './FileCard';
import type { RosterFileState } from './useRosterFile';

interface FileCheckProps {
  fileState: RosterFileState;
  /** An error that must be resolved before the preview can be shown. */
  blockingError: RosterError | undefined;
}

function FileCheckStatus({ fileState, blockingError }: FileCheckProps): ReactElement {
  const { t } = useTranslation();
  const { file, error, loadPreview } = fileState;
  if (error)
    return <InlineError error={error} onRetry={file && (() => loadPreview(file.dateOrder))} />;
  if (!blockingError) return <Skeleton />;

  const message = formatRosterError(blockingError);
  if (blockingError.code !== 'ambiguous_date') {
    return <Notice role="alert" tint="red" icon="alert-circle-outline" message={message} />;
  }
  return (
    <>
      <Notice tint="amber" icon="calendar-outline" message={message} />
      <RadioGroup
        label={t('admin.rosterImport.dateOrder.question')}
        options={dateOrderSchema.options.map((dateOrder) => ({
          value: dateOrder,
          label: t(`admin.rosterImport.dateOrder.${dateOrder}.label`),
          description: t(`admin.rosterImport.dateOrder.${dateOrder}.description`),
        }))}
        value={null}
        onChange={loadPreview}
      />
    </>
  );
}

/** The states between choosing a file and its preview: loading, an error, or the date question. */
export function FileCheck(props: FileCheckProps): ReactElement {
  return (
    <FormScrollView>
      <FileCard {...props.fileState} preview={undefined} />
      <FileCheckStatus {...props} />
    </FormScrollView>
  );
}
