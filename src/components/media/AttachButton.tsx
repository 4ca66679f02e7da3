import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../context/DialogContext';
import type { AttachmentSources } from '../../hooks/media/useAttachmentSources';
import { useDialogs } from '../../hooks/useDialogs';
import { IconButton } from '../common/IconButton';
import { VideoRecorder } from './recorder/VideoRecorder';

interface AttachButtonProps {
  sources: AttachmentSources;
  extraActions?: readonly SheetAction[];
  isDisabled?: boolean;
  isLabelVisible?: boolean;
}

/** Offers the attachment sources in a sheet. */
export function AttachButton({
  sources,
  extraActions = [],
  isDisabled,
  isLabelVisible,
}: AttachButtonProps): ReactElement {
  const { t } = useTranslation();
  const { showActionSheet } = useDialogs();
  const { recorder } = sources;
  const actions = [...sources.actions, ...extraActions];
  return (
    <>
      <IconButton
        icon="add-circle-outline"
        size="xl"
        label={t('media.attach')}
        color="primaryText"
        disabled={isDisabled}
        isLabelVisible={isLabelVisible}
        onPress={() => showActionSheet({ title: t('media.attach'), actions })}
      />
      {recorder && <VideoRecorder {...recorder} />}
    </>
  );
}
