import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useMemberSummaries } from '../../hooks/members/useMemberSummary';
import { createStyles } from '../../theme';
import { formatNameList } from '../../utils/groups/formatNameList';
import { Notice } from '../common/Notice';

/** Names the members who could not be added to a chat, above the picker. */
export function RefusalNotice({
  memberIds,
}: {
  memberIds: readonly string[];
}): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const names = formatNameList(useMemberSummaries(memberIds).map(({ displayName }) => displayName));
  if (memberIds.length === 0) return null;
  return (
    <ScrollView alwaysBounceVertical={false} tabIndex={0} style={styles.frame}>
      <Notice role="alert" tint="amber" message={t('multiChats.refusal', { names })} />
    </ScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  frame: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '35%',
    marginHorizontal: spacing.lg,
    marginTop: spacing.md,
  },
}));
