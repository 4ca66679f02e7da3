import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMemberProfile } from '../../hooks/members/useMemberProfile';
import { useMemberId } from '../../hooks/useAccount';
import { createStyles } from '../../theme';
import { AppText } from '../common/AppText';
import { AsyncContent } from '../common/AsyncContent';
import { Card } from '../common/Card';
import { LinkedText } from '../common/LinkedText';
import { Skeleton } from '../common/Skeleton';
import { FieldList, type FieldListProps } from './FieldList';

/** The bio and the profile fields. */
export function AboutSection({
  memberId,
  ...listProps
}: FieldListProps & { memberId: string }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const profile = useMemberProfile(memberId);
  const hasFields = listProps.filledFields.length > 0;
  // The own profile suggests what to add instead.
  if (useMemberId() === memberId && profile.value?.bio === '' && !hasFields) return null;

  return (
    <Card isPadded={false}>
      <AsyncContent
        result={profile}
        skeleton={<Skeleton count={1} />}
        isEmpty={({ bio }) => bio === '' && hasFields}
        isInline
      >
        {({ bio, displayName }) => (
          <View style={styles.bio}>
            {bio === '' ? (
              <AppText color="textSecondary">
                {t('members.profile.noBio', { name: displayName })}
              </AppText>
            ) : (
              <LinkedText text={bio} selectable />
            )}
          </View>
        )}
      </AsyncContent>
      <FieldList {...listProps} />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({ bio: { padding: spacing.lg } }));
