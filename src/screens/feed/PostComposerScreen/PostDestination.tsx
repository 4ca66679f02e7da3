import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MailSwitchRow } from '../../../components/admin/MailSwitchRow';
import { GroupAvatar } from '../../../components/groups/GroupAvatar';
import { Card } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { RowIcon } from '../../../components/common/RowIcon';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { GroupPickerSheet } from './GroupPickerSheet';
import { useStyles } from './styles';
import type { PostComposer } from './usePostComposer';

/** Chooses between news and a group. A published post cannot move. */
export function PostDestination({ composer }: { composer: PostComposer }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { draft, updateDraft, group, isEdit, canPublishNews } = composer;

  return (
    <Card isPadded={false}>
      {!draft.isNews && (
        <ListRow
          leading={<GroupAvatar group={group ?? { id: '', name: '' }} />}
          title={group?.name ?? t('feed.composer.chooseGroup')}
          subtitle={t(`feed.composer.audience.${group?.visibility ?? 'none'}`)}
          hasChevron={!isEdit}
          onPress={isEdit ? undefined : () => setIsPickerVisible(true)}
        />
      )}
      {(draft.isNews || (canPublishNews && !isEdit)) && (
        <SwitchRow
          leading={<RowIcon name="megaphone" />}
          label={t('feed.composer.publishAsNews')}
          description={t('feed.composer.audience.news')}
          value={draft.isNews}
          disabled={isEdit}
          onValueChange={(isNews) =>
            updateDraft({
              isNews,
              isOfficialNotice: false,
              isPublicPreviewEnabled: false,
              publishAt: null,
            })
          }
        />
      )}
      {draft.isNews && !isEdit && (
        <SwitchRow
          leading={<RowIcon name="mail-open" />}
          label={t('notices.label')}
          description={t('notices.composer.hint')}
          value={draft.isOfficialNotice}
          onValueChange={(isOfficialNotice) => updateDraft({ isOfficialNotice })}
        />
      )}
      {composer.isMailRequired && canPublishNews && (
        <>
          <Notice
            tint="amber"
            message={t('notices.composer.mailRequired')}
            style={styles.mailNotice}
          />
          <MailSwitchRow />
        </>
      )}
      <GroupPickerSheet
        isVisible={isPickerVisible}
        selectedGroupId={group?.id}
        onClose={() => setIsPickerVisible(false)}
        onSelect={(groupId) => updateDraft({ groupId, isPublicPreviewEnabled: false })}
      />
    </Card>
  );
}
