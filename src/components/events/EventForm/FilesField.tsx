import {
  toAttachments,
  toDraftAttachments,
  type DraftAttachment,
  type EventFields,
} from '@clubroom/domain';
import { partition } from 'es-toolkit/array/partition';
import { unionBy } from 'es-toolkit/array/unionBy';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAttachmentSources } from '../../../hooks/media/useAttachmentSources';
import { useAttachmentUploads } from '../../../hooks/media/useAttachmentUploads';
import { Button } from '../../common/Button';
import { AttachmentTray } from '../../media/AttachmentTray';
import { useStyles } from './styles';

interface FilesFieldProps {
  control: Control<EventFields>;
  formKey: string;
  /** `isPending` is true while a file is being picked, is uploading or has failed. */
  onPendingChange: (isPending: boolean) => void;
}

/** The form holds a file once it is uploaded. */
export function FilesField({ control, formKey, onPendingChange }: FilesFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field } = useController({ control, name: 'attachments' });
  const [pendingFiles, setPendingFiles] = useState<DraftAttachment[]>([]);
  const uploads = useAttachmentUploads({
    draftKey: `files/${formKey}`,
    ownerType: 'event',
    attachments: useMemo(
      () => unionBy(toDraftAttachments(field.value), pendingFiles, ({ id }) => id),
      [field.value, pendingFiles],
    ),
    onChange: (attachments) => {
      const [pending, uploaded] = partition(attachments, ({ url }) => url === null);
      field.onChange(toAttachments(uploaded));
      setPendingFiles(pending);
    },
  });
  const { actions } = useAttachmentSources(uploads);
  const { isComplete } = uploads;
  useEffect(() => onPendingChange(!isComplete), [isComplete, onPendingChange]);

  return (
    <View style={styles.field}>
      <AttachmentTray uploads={uploads} />
      <View style={styles.row}>
        {actions.map(({ name, icon, onPress }) => (
          <Button
            key={name}
            label={t('events.form.addFiles')}
            icon={icon}
            variant="secondary"
            isCompact
            requiresConnection
            onPress={onPress}
          />
        ))}
      </View>
    </View>
  );
}
