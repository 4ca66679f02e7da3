import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGroupsInCommon } from '../../hooks/groups/useGroupsInCommon';
import { AppText } from '../common/AppText';
import { AsyncContent } from '../common/AsyncContent';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { SectionHeading } from '../common/SectionHeading';
import { Skeleton } from '../common/Skeleton';
import { GroupRow } from './GroupRow';

/** A heading and a card, for a padded column. */
export function GroupsInCommon({ memberId }: { memberId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <SectionHeading title={t('groups.inCommon.title')} isPadded={false} />
      <Card isPadded={false}>
        <AsyncContent
          result={useGroupsInCommon(memberId)}
          isInline
          skeleton={<Skeleton count={1} />}
          empty={
            <ListRow
              title={<AppText color="textSecondary">{t('groups.inCommon.empty')}</AppText>}
            />
          }
        >
          {(groups) => groups.map((group) => <GroupRow key={group.id} group={group} />)}
        </AsyncContent>
      </Card>
    </View>
  );
}
