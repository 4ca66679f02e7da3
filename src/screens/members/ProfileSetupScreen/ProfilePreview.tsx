import type { FilledField, ProfileFormOutput } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { Card } from '../../../components/common/Card';
import { MediaImage } from '../../../components/media/MediaImage';
import { useStyles } from './styles';

interface ProfilePreviewProps {
  memberId: string;
  profile: ProfileFormOutput;
  joinDate: string;
  filledFields: FilledField[];
}

/** An unpublished profile, as other members will see it. */
export function ProfilePreview({
  memberId,
  profile: { displayName, photoUrl, bio },
  joinDate,
  filledFields,
}: ProfilePreviewProps): ReactElement {
  const styles = useStyles();
  return (
    <Card isPadded={false}>
      <View style={styles.previewHeader}>
        <Avatar id={memberId} name={displayName} size="lg">
          {photoUrl !== null && <MediaImage url={photoUrl} style={StyleSheet.absoluteFill} />}
        </Avatar>
        <AppText variant="title" isCentered>
          {displayName}
        </AppText>
        {joinDate !== '' && (
          <AppText variant="small" color="textSecondary" isCentered>
            {joinDate}
          </AppText>
        )}
        {bio !== '' && <AppText isCentered>{bio}</AppText>}
      </View>
      {filledFields.map(({ field, labels }) => (
        <View key={field.id} accessible style={styles.previewField}>
          <AppText variant="small" color="textSecondary" style={styles.previewText}>
            {field.label}
          </AppText>
          <AppText weight="semibold" style={styles.previewText}>
            {labels.join(', ')}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
