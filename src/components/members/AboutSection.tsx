import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { AsyncContent } from '../common/AsyncContent';
import { Card } from '../common/Card';
import { LinkedText } from '../common/LinkedText';
import { SectionHeading } from '../common/SectionHeading';
import { Skeleton } from '../common/Skeleton';
import { useMemberProfile } from '../../hooks/members/useMemberProfile';
import { useMemberId } from '../../hooks/useAccount';

export function AboutSection({ memberId }: { memberId: string }): ReactElement {
  const { t } = useTranslation();
  const profile = useMemberProfile(memberId);
  const isOwnProfile = useMemberId() === memberId;
  return (
    <View>
      <SectionHeading title={t('members.profile.about')} isPadded={false} />
      <AsyncContent result={profile} skeleton={<Skeleton variant="cards" count={1} />} isInline>
        {({ bio, displayName }) => (
          <Card>
            {bio === '' ? (
              <AppText color="textSecondary">
                {isOwnProfile
                  ? t('members.profile.noOwnBio')
                  : t('members.profile.noBio', { name: displayName })}
              </AppText>
            ) : (
              <LinkedText text={bio} selectable />
            )}
          </Card>
        )}
      </AsyncContent>
    </View>
  );
}
