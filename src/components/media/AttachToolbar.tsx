import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAttachmentSources } from '../../hooks/media/useAttachmentSources';
import { createStyles } from '../../theme';
import { IconButton } from '../common/IconButton';
import type { AttachControlProps } from './AttachButton';
import { VideoRecorder } from './recorder/VideoRecorder';

/** Offers each attachment source as a button of its own. */
export function AttachToolbar({ uploads, isDisabled }: AttachControlProps): ReactElement {
  const styles = useStyles();
  const { actions, recorder } = useAttachmentSources(uploads);
  return (
    <View style={styles.toolbar}>
      {actions.map((action) => (
        <IconButton key={action.label} {...action} color="primaryText" disabled={isDisabled} />
      ))}
      {recorder && <VideoRecorder {...recorder} />}
    </View>
  );
}

const useStyles = createStyles(() => ({ toolbar: { flexDirection: 'row' } }));
