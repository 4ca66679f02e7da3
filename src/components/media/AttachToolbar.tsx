import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useAttachmentSources } from '../../hooks/media/useAttachmentSources';
import type { AttachmentUploads } from '../../hooks/media/useAttachmentUploads';
import { createStyles } from '../../theme';
import { IconButton } from '../common/IconButton';
import { VideoRecorder } from './recorder/VideoRecorder';

interface AttachToolbarProps {
  uploads: AttachmentUploads;
  isDisabled?: boolean;
  /** Further buttons. */
  children?: ReactNode;
}

/** Offers each attachment source as a button of its own. */
export function AttachToolbar({ uploads, isDisabled, children }: AttachToolbarProps): ReactElement {
  const styles = useStyles();
  const { actions, recorder } = useAttachmentSources(uploads);
  return (
    <View style={styles.toolbar}>
      {actions.map((action) => (
        <IconButton key={action.label} {...action} color="primaryText" disabled={isDisabled} />
      ))}
      {children}
      {recorder && <VideoRecorder {...recorder} />}
    </View>
  );
}

const useStyles = createStyles(() => ({ toolbar: { flexGrow: 1, flexDirection: 'row' } }));
