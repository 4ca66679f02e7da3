import { isGroupMember, type GroupPreview } from '@clubroom/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { admissionApi } from '../../../api/admission.api';
import { ActionBar } from '../../../components/common/ActionBar';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { InlineError } from '../../../components/common/InlineError';
import { LinkedText } from '../../../components/common/LinkedText';
import { GroupCover } from '../../../components/groups/GroupCover';
import { GroupRules } from '../../../components/groups/GroupRules';
import { useAccount } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsCompactHeight } from '../../../hooks/useIsCompactHeight';
import { createStyles } from '../../../theme';
import { formatGroupSummary } from '../../../utils/groups/groupTexts';
import { showToast } from '../../../utils/toast';

interface InvitationPreviewProps {
  group: GroupPreview;
  secret: string;
  /** The preview may be outdated: the rules can change, and the invitation can end. */
  onError: () => void;
}

/** The group's page replaces this screen once the member is in `group`. */
export function InvitationPreview({
  group,
  secret,
  onError,
}: InvitationPreviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const isCompactHeight = useIsCompactHeight();
  const [sendAcceptance, acceptance] = admissionApi.useAcceptGroupInvitationMutation();
  const { id: groupId, name, description, rules } = group;
  const isMember = isGroupMember(useAccount(), groupId);

  useEffect(() => {
    if (isMember && isFocused) navigation.replace('Group', { groupId });
  }, [groupId, isFocused, isMember, navigation]);

  async function acceptInvitation(): Promise<void> {
    const { error } = await sendAcceptance({ secret, acceptedRules: rules });
    if (error) onError();
    else showToast(t('groups.join.joined', { name }));
  }

  return (
    <>
      <FormScrollView>
        <Card isPadded={false}>
          {!isCompactHeight && (
            <View style={styles.cover}>
              <GroupCover group={group} isFullSize />
            </View>
          )}
          <View style={styles.texts}>
            <AppText variant="small" weight="semibold" color="primaryText">
              {t('groups.admission.invitation.heading')}
            </AppText>
            <AppText role="heading" aria-level={2} variant="title">
              {name}
            </AppText>
            <AppText variant="small" color="textSecondary">
              {formatGroupSummary(group)}
            </AppText>
            {description !== '' && <LinkedText text={description} style={styles.description} />}
          </View>
        </Card>
        <GroupRules rules={rules} />
      </FormScrollView>
      <ActionBar>
        <InlineError error={acceptance.error} />
        <Button
          label={t('groups.join.submit.join', { context: rules.length > 0 ? 'rules' : undefined })}
          isLoading={acceptance.isLoading || acceptance.isSuccess}
          onPress={acceptInvitation}
        />
      </ActionBar>
    </>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  cover: { height: sizes.cover },
  texts: { gap: spacing.xxs, padding: spacing.lg },
  description: { marginTop: spacing.sm },
}));
