import type { Group } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppPressable } from '../../../components/common/AppPressable';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { GroupCover } from '../../../components/groups/GroupCover';
import { GroupJoinButton } from '../../../components/groups/GroupJoinButton';
import { useJoinOption } from '../../../hooks/groups/useJoinOption';
import { useSuggestedGroups } from '../../../hooks/groups/useSuggestedGroups';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { OwnRequestTag } from './GroupCard';
import { useStyles } from './styles';

const SUGGESTION_COUNT = 2;

function SuggestionCard({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { type } = useJoinOption(group);
  return (
    <Card isPadded={false} style={styles.suggestion}>
      <AppPressable onPress={() => navigation.navigate('Group', { groupId: group.id })}>
        <View style={styles.suggestionCover}>
          <GroupCover group={group} />
        </View>
        <View style={styles.suggestionTexts}>
          <AppText weight="semibold" numberOfLines={2}>
            {group.name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('groups.about.memberCount', { count: group.memberCount })}
          </AppText>
        </View>
      </AppPressable>
      <View style={styles.suggestionAction}>
        {type === 'join' || type === 'request' ? (
          <GroupJoinButton group={group} isCompact />
        ) : (
          <View style={styles.suggestionStatus}>
            <OwnRequestTag group={group} />
          </View>
        )}
      </View>
    </Card>
  );
}

export function SuggestedGroups({ onSeeAll }: { onSeeAll: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const groups = useSuggestedGroups().slice(0, SUGGESTION_COUNT);
  if (groups.length === 0) return null;
  return (
    <>
      <View style={styles.suggestionsHeading}>
        <SectionHeading title={t('groups.list.suggestions')} isPadded={false} />
        <Button variant="text" isCompact label={t('groups.list.seeAll')} onPress={onSeeAll} />
      </View>
      <View style={styles.suggestions}>
        {groups.map((group) => (
          <SuggestionCard key={group.id} group={group} />
        ))}
      </View>
    </>
  );
}
