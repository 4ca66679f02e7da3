import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEntryActions } from '../../hooks/outbox/useEntryActions';
import type { OutboxEntry } from '../../reducers/outbox.reducer';
import { createStyles } from '../../theme';
import { Button } from '../common/Button';
import { Tag } from '../common/Tag';

interface FailedEntryActionsProps {
  entry: OutboxEntry;
  leading: ReactNode;
}

/** Retry and Discard for a failed `entry`. */
export function FailedEntryActions({ entry, leading }: FailedEntryActionsProps): ReactElement {
  const styles = useStyles();
  const { retry, discard } = useEntryActions()(entry);
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.buttons}>
        <Button isCompact variant="text" label={retry.label} onPress={retry.onPress} />
        <Button isCompact variant="dangerText" label={discard.label} onPress={discard.onPress} />
      </View>
    </View>
  );
}

/** The state of a post or comment whose creation or edit the server has not accepted. */
export function OutboxStatus({ entry }: { entry: OutboxEntry | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (entry === undefined || entry.status === 'sent') return null;
  if (entry.status === 'pending') {
    return (
      <View style={styles.row}>
        <Tag icon="time-outline" label={t('outbox.pending')} />
      </View>
    );
  }
  const label = t(
    entry.operation.type === 'editContent' ? 'outbox.editNotSaved' : 'outbox.notSent',
  );
  return (
    <FailedEntryActions
      entry={entry}
      leading={<Tag tint="red" icon="alert-circle" label={label} />}
    />
  );
}

const useStyles = createStyles(({ sizes }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    minHeight: sizes.touchTarget,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, marginLeft: 'auto' },
}));
