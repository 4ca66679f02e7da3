import type { DirectoryEntry } from '@clubroom/domain';
import { createSelector } from '@reduxjs/toolkit';
import { sortBy } from 'es-toolkit/array/sortBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppPressable } from '../../../components/common/AppPressable';
import { AppText } from '../../../components/common/AppText';
import { MemberAvatar } from '../../../components/members/MemberAvatar';
import { useNewMembers } from '../../../hooks/members/useNewMembers';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppSelector } from '../../../hooks/useAppStore';
import { isMemberListed, selectUnsortedMembers } from '../../../store/members/directorySelectors';
import { OverviewSection, type SectionProps } from './OverviewSection';
import { useStyles } from './styles';

const MEMBERS_PER_CARD_WIDTH = 2;

const selectAdmins = createSelector([selectUnsortedMembers], (members) =>
  sortBy(
    members.filter((member) => isMemberListed(member) && member.badges.includes('admin')),
    ['displayName'],
  ),
);

interface MemberSectionProps extends SectionProps {
  title: string;
  items: DirectoryEntry[];
}

function MemberSection({ columnCount, ...props }: MemberSectionProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <OverviewSection
      {...props}
      columnCount={columnCount * MEMBERS_PER_CARD_WIDTH}
      renderItem={({ id: memberId, displayName }) => (
        <AppPressable
          onPress={() => navigation.navigate('MemberProfile', { memberId })}
          style={styles.member}
        >
          <MemberAvatar memberId={memberId} size="lg" />
          <AppText variant="small" isCentered numberOfLines={2}>
            {displayName}
          </AppText>
        </AppPressable>
      )}
    />
  );
}

export function NewMembers(props: SectionProps): ReactElement {
  const { t } = useTranslation();
  return <MemberSection {...props} title={t('directory.strip.title')} items={useNewMembers()} />;
}

export function Admins(props: SectionProps): ReactElement {
  const { t } = useTranslation();
  const admins = useAppSelector(selectAdmins);
  return <MemberSection {...props} title={t('common.whoToAsk')} items={admins} />;
}
